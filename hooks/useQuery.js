import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { applyChanges } from '../context/applyChanges';
import { useWorkspace } from './useStores';

// useNote reads note changes itself, so that a keystroke re-renders only the note field.
const selectNonNoteChanges = ({ pending }) => pending.filter(({ type }) => type !== 'note');

/** An unfocused screen stays mounted. Its `value` is deferred, so it never delays the focused one. */
function useDeferredWhileUnfocused(value) {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}

/** Reads `key` (see utils/cacheKeys.js) cache first, with the queued changes applied. */
export function useQuery(key, swrOptions) {
  const { queue, cache, userId } = useWorkspace();
  const { data: cachedData, error, mutate } = useSWR(key, swrOptions);
  const changes = useStore(queue, useShallow(selectNonNoteChanges));
  // With `keepPreviousData`, swr returns the previous key's data even for a null `key`.
  const data = key ? applyChanges(key, cachedData, changes, { cache, userId }) : undefined;
  return { data: useDeferredWhileUnfocused(data), error, refetch: () => mutate() };
}
