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

  const swrConfig = {
    provider: () => cache,
    fetcher: sync.fetchKey,
    // useSync revalidates on resume and reconnect, on native platforms as well as the web.
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    shouldRetryOnError: (error) => error.isTransient,
    onError(error) {
      if (error.isTransient && !error.isOffline) {
        feedback.showError(error.message, sync.revalidateAll);
      }
    },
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
