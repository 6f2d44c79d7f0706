import { setStringAsync } from 'expo-clipboard';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { CHANGE_TYPES, getTargetKey, isValidChange } from '../../context/changeTypes';
import { formatCount } from '../../domain/text';
import { useFeedback, useStores, useWorkspace } from '../../hooks/useStores';
import { OFFLINE_MESSAGE } from '../../utils/apiError';
import { joinDetails } from '../../utils/labels';
import { Notice } from './Notice';

function OfflineNotice() {
  const { queue } = useWorkspace();
  const isOffline = useStore(useStores().connection, (state) => state.isOffline);
  const waitingCount = useStore(queue, ({ pending, isRetrying }) =>
    isOffline || isRetrying ? pending.length : 0,
  );
  if (!isOffline && waitingCount === 0) return null;

  return (
    <Notice
      icon="cloud-offline-outline"
      message={joinDetails(
        isOffline ? OFFLINE_MESSAGE : 'The server has a problem',
        waitingCount > 0 && `${formatCount(waitingCount, 'change')} waiting`,
      )}
      action={isOffline ? null : { label: 'Retry', onPress: queue.flush }}
      className="mb-2.5"
    />
  );
}

function UnsentChangeNotice({ change }) {
  const { queue } = useWorkspace();
  const { feedback } = useStores();
  const { getLabel, getText } = CHANGE_TYPES[change.type];

  async function copyText() {
    if (await setStringAsync(getText(change))) feedback.showToast('Copied');
  }

  async function dismissChange() {
    const isConfirmed =
      !getText ||
      (await feedback.confirmAction({
        title: 'Discard this text?',
        message: getText(change),
        label: 'Discard',
      }));
    if (isConfirmed) queue.removeChange(change);
  }

  return (
    <Notice
      icon="alert-circle-outline"
      isError={Boolean(change.error)}
      message={`${getLabel(change)} was not saved. ${change.error ?? 'It is too long.'}`}
      action={getText && { label: 'Copy text', onPress: copyText }}
      onDismiss={dismissChange}
      className="mb-2.5"
    />
  );
}

const selectInvalidChanges = ({ pending }) => pending.filter((change) => !isValidChange(change));

/** Shows the connection state, the changes that cannot be sent or stored, and an available update. */
export function SyncStatus() {
  const { queue } = useWorkspace();
  const feedback = useFeedback();
  const rejectedChanges = useStore(
    queue,
    useShallow((state) => state.rejected),
  );
  const invalidChanges = useStore(queue, useShallow(selectInvalidChanges));
  const isStorageFull = useStore(feedback, (state) => state.isStorageFull);
  const applyUpdate = useStore(feedback, (state) => state.applyUpdate);
  return (
    <>
      <OfflineNotice />
      {[...rejectedChanges, ...invalidChanges].map((change) => (
        <UnsentChangeNotice key={change.error ? change.id : getTargetKey(change)} change={change} />
      ))}
      {isStorageFull && (
        <Notice
          isError
          message="This device is out of storage. Keep Vestry open until your changes are sent."
          onDismiss={() => feedback.setStorageFull(false)}
          className="mb-2.5"
        />
      )}
      {applyUpdate && (
        <Notice
          icon="sparkles-outline"
          message="A new version of Vestry is ready"
          action={{ label: 'Reload', onPress: applyUpdate }}
          className="mb-2.5"
        />
      )}
    </>
  );
}
