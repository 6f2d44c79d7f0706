import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { applyChanges } from '../context/applyChanges';
import { useWorkspace } from './useStores';

// useNote reads note changes itself, so that a keystroke re-renders only the note field.
const selectNonNoteChanges = ({ pending }) => pending.filter(({ type }) => type !== 'note');

/** An unfocused screen stays mounted. It keeps its last `data`, so it never delays the focused one. */
function useFrozenWhileUnfocused(data) {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState(null);
  if (isFocused && snapshot) setSnapshot(null);
  if (!isFocused && !snapshot) setSnapshot({ data });
  return snapshot?.data ?? data;
}

/** Reads `key` (see utils/cacheKeys.js) cache first, with the queued changes applied. */
export function useQuery(key, swrOptions) {
  const { queue, cache, userId } = useWorkspace();
  const { data: cachedData, error, mutate } = useSWR(key, swrOptions);
  const changes = useStore(queue, useShallow(selectNonNoteChanges));
  // With `keepPreviousData`, swr returns the previous key's data even for a null `key`.
  const data = key ? applyChanges(key, cachedData, changes, { cache, userId }) : undefined;
  return { data: useFrozenWhileUnfocused(data), error, refetch: () => mutate() };
}
