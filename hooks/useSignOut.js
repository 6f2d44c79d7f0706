import { formatCount } from '../domain/text';
import { resetPageUrl } from '../utils/page';
import { useMutation } from './useMutation';
import { useStores, useWorkspace } from './useStores';

/** A slow connection must not keep the session open after the user has left the device. */
const FLUSH_TIMEOUT_MS = 1000;

/** Returns the sign-out mutation. It first asks what to do with any unsent changes. */
export function useSignOut() {
  const { session, feedback } = useStores();
  const { queue } = useWorkspace();

  async function signOut(api, { everywhere }) {
    const timeout = new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS));
    await Promise.race([queue.flush(), timeout]);
    const { pending, rejected } = queue.getState();
    const unsentCount = pending.length + rejected.length;
    let choice = { discardChanges: false };
    if (unsentCount > 0) {
      choice = await feedback.showDialog({
        icon: 'cloud-offline-outline',
        title: `${formatCount(unsentCount, 'change')} not sent yet`,
        message: 'This device can keep your changes, and send them when you next sign in here.',
        choices: [
          { label: 'Keep and sign out', discardChanges: false },
          { label: 'Discard and sign out', variant: 'danger', discardChanges: true },
        ],
      });
    }
    if (!choice) return;
    await session.signOut({ everywhere, discardChanges: choice.discardChanges });
    resetPageUrl();
  }

  return useMutation(signOut, { waitsForQueue: false });
}
