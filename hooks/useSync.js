import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import useSWR, { useSWRConfig } from 'swr';
import { KEYS } from '../utils/cacheKeys';
import { useToday } from './useClock';
import { useStores, useWorkspace } from './useStores';

/** Runs the write queue, live updates and prefetching while the caller is mounted. */
export function useSync() {
  const { session } = useStores();
  const { sync, queue } = useWorkspace();
  const { mutate } = useSWRConfig();
  const today = useToday();
  const fetchDayRef = useRef(today);

  useSWR(KEYS.me, { onSuccess: session.updateUser });
  useEffect(() => sync.start(mutate), [sync, mutate]);

  // The range of KEYS.upcoming starts today, so it is stale once the day ends.
  useEffect(() => {
    if (fetchDayRef.current !== today) sync.revalidateAll();
    fetchDayRef.current = today;
  }, [sync, today]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.resync();
      else queue.flush();
    });
    return () => subscription.remove();
  }, [sync, queue]);
}
