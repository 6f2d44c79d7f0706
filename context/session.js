import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { reportCrash } from '../utils/crashReports';
import { openWorkspace } from './workspace';

const STORAGE_KEY = 'session';
export const IDLE_TIMEOUT_MINUTES = 15;

/**
 * Holds the signed-in `user` and their `workspace`, or nulls. `endReason` is why the last session
 * ended: 'signOut', 'expired' or 'idle'.
 */
export function createSessionStore({ device, createApi, connection, feedback }) {
  const store = createStore(() => ({
    isRestored: false,
    user: null,
    workspace: null,
    endReason: null,
  }));
  let currentSession = null;
  let stopWatchingIdle = noop;

  const saveSession = (session) =>
    device.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));

  async function openSession(session) {
    const { token, user, isSharedDevice, signedInAt } = session;
    const onUnauthorized = () => currentSession?.token === token && endSession('expired');
    const api = createApi({ token, onUnauthorized });
    const workspace = await openWorkspace({ userId: user.id, api, device, connection, feedback });
    currentSession = session;
    store.setState({ user, workspace });
    if (isSharedDevice) {
      const timeout = { startedAt: signedInAt, timeoutMs: IDLE_TIMEOUT_MINUTES * 60_000 };
      stopWatchingIdle = device.watchIdle(timeout, endIdleSession);
    }
  }

  function closeSession(endReason) {
    const { workspace } = store.getState();
    currentSession = null;
    stopWatchingIdle();
    feedback.clear();
    store.setState({ user: null, workspace: null, endReason });
    return workspace?.close();
  }

  /** Pending changes and drafts stay on the device until the same user signs in again. */
  const endSession = (endReason) =>
    Promise.all([closeSession(endReason), device.secureStorage.removeItem(STORAGE_KEY)]);

  // Offline this fails, but the token is already deleted and the session expires by itself.
  const revokeToken = (api) => api.deleteSession().catch(noop);

  /** Clears the screen before flushing the queue, because the flush may be slow. */
  async function endIdleSession() {
    const { api, queue } = store.getState().workspace;
    await endSession('idle');
    await queue.flush();
    revokeToken(api);
  }

  async function restoreSession(json) {
    const session = JSON.parse(json);
    if (session?.token === currentSession?.token) return;
    await closeSession(null);
    if (session) await openSession(session);
  }

  device.watchOtherTabs((key, json) => key === STORAGE_KEY && restoreSession(json));
  device.secureStorage
    .getItem(STORAGE_KEY)
    .then(restoreSession)
    .catch(reportCrash)
    .finally(() => store.setState({ isRestored: true }));

  return {
    ...store,
    requestCode: (email) => createApi().requestCode(email),

    async signIn({ email, code, isSharedDevice }) {
      const { token, user } = await createApi().createSession(email, code);
      const session = { token, user, isSharedDevice, signedInAt: Date.now() };
      await saveSession(session);
      await openSession(session);
    },

    updateUser(user) {
      if (currentSession?.user.id !== user.id || isEqual(currentSession.user, user)) return;
      currentSession = { ...currentSession, user };
      store.setState({ user });
      saveSession(currentSession);
    },

    async signOut({ discardChanges, everywhere }) {
      const { api, queue, drafts } = store.getState().workspace;
      if (everywhere) await api.deleteSession({ everywhere });
      await Promise.all([endSession('signOut'), drafts.clear(), discardChanges && queue.clear()]);
      if (!everywhere) revokeToken(api);
    },
  };
}
