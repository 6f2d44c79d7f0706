import { useEffect } from 'react';
import { AppState } from 'react-native';
import useSWR, { useSWRConfig } from 'swr';
import { KEYS } from '../utils/cacheKeys';
import { useStores, useWorkspace } from './useStores';

/** Runs the write queue, live updates and prefetching while the caller is mounted. */
export function useSync() {
  const { session } = useStores();
  const { sync, queue } = useWorkspace();
  const { mutate } = useSWRConfig();

  useSWR(KEYS.me, { onSuccess: session.updateUser });
  useEffect(() => sync.start(mutate), [sync, mutate]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sync.resync();
      else queue.flush();
    });
    return () => subscription.remove();
  }, [sync, queue]);
}
