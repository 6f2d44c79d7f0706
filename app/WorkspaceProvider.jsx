import { useRef } from 'react';
import { SWRConfig } from 'swr';
import { WorkspaceContext } from '../context/stores';
import { useFeedback } from '../hooks/useStores';
import { useSync } from '../hooks/useSync';

function SyncRunner() {
  useSync();
  return null;
}

/** Provides `workspace` and its swr cache, and keeps them in sync with the server. */
export function WorkspaceProvider({ workspace, children }) {
  const feedback = useFeedback();
  const { cache, sync } = workspace;
  const failedKeyRef = useRef(null);

  // The banner of a failed write is never replaced, because its Retry repeats that write.
  function showReadError(error, key) {
    if (!error.isTransient || error.isOffline || feedback.getState().error) return;
    failedKeyRef.current = key;
    feedback.showError(error.message, sync.revalidateAll);
  }

  async function fetchKey(key) {
    const data = await sync.fetchKey(key);
    const showsReadError = feedback.getState().error?.retry === sync.revalidateAll;
    if (showsReadError && key === failedKeyRef.current) feedback.dismissError();
    return data;
  }

  const swrConfig = {
    provider: () => cache,
    fetcher: fetchKey,
    // useSync revalidates on resume and reconnect, on native platforms as well as the web.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    shouldRetryOnError: (error) => error.isTransient,
    onError: showReadError,
  };

  return (
    <WorkspaceContext value={workspace}>
      <SWRConfig value={swrConfig}>
        <SyncRunner />
        {children}
      </SWRConfig>
    </WorkspaceContext>
  );
}
