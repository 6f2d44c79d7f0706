import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getTextError, TEXT_RULES } from '../domain/text';
import { useStores, useWorkspace } from './useStores';

/** The state of the note field: the queued edit if there is one, otherwise `serverNote`. */
export function useNote(occurrenceId, serverNote) {
  const { queue } = useWorkspace();
  const isOffline = useStore(useStores().connection, (state) => state.isOffline);
  const isRetrying = useStore(queue, (state) => state.isRetrying);
  const change = useStore(queue, ({ pending }) =>
    pending.find((other) => other.type === 'note' && other.occurrenceId === occurrenceId),
  );

  useEffect(() => () => void queue.flush(), [queue]);

  const { body } = change ?? serverNote;
  const error = getTextError(TEXT_RULES.note, body);

  function getStatus() {
    if (!change) return serverNote.version > 0 ? 'Saved' : '';
    return isOffline || isRetrying || error ? 'Waiting' : 'Saving';
  }

  return {
    body,
    error,
    status: getStatus(),
    setBody: (newBody) => queue.editNote(occurrenceId, newBody, serverNote),
    flush: () => queue.flush(),
  };
}
