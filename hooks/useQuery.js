import useSWR from 'swr';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { applyChanges } from '../context/applyChanges';
import { useWorkspace } from './useStores';

// useNote reads note changes itself, so that a keystroke re-renders only the note field.
const selectNonNoteChanges = ({ pending }) => pending.filter(({ type }) => type !== 'note');

/** Reads `key` (see utils/cacheKeys.js) cache first, with the queued changes applied. */
export function useQuery(key, swrOptions) {
  const { queue, cache, userId } = useWorkspace();
  const { data, error, mutate } = useSWR(key, swrOptions);
  const changes = useStore(queue, useShallow(selectNonNoteChanges));
  return {
    // With `keepPreviousData`, swr returns the previous key's data even for a null `key`.
    data: key ? applyChanges(key, data, changes, { cache, userId }) : undefined,
    error,
    refetch: () => mutate(),
  };
}
