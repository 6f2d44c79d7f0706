import { createStore } from 'zustand/vanilla';
import { openWorkspace } from './workspace';

const KEY = 'session';
export const IDLE_MINUTES = 15;

/**
 * Who is signed in. `workspace` is theirs, or null. `endedBy` says why the last session ended:
 * 'choice', 'expiry' or 'idle'.
 */
export function createSession({ device, connect, connection, feedback }) {
  const store = createStore(() => ({ restored: false, workspace: null, endedBy: null }));
  let current = null;
  let stopWatchingIdle = null;

  const save = (session) => device.secrets.setItem(KEY, JSON.stringify(session));

  async function open(session) {
    const { token, user, isShared, signedInAt } = session;
    const onUnauthorized = () => current?.token === token && end('expiry');
    const api = connect({ token, onUnauthorized });
    const workspace = await openWorkspace({ user, api, device, connection, feedback });
    current = session;
    store.setState({ workspace });
    if (isShared) {
      const limit = { since: signedInAt, limitMs: IDLE_MINUTES * 60_000 };
      stopWatchingIdle = device.watchIdle(limit, endIdle);
    }
  }

  function close(endedBy) {
    const { workspace } = store.getState();
    current = null;
    stopWatchingIdle?.();
    feedback.clear();
    store.setState({ workspace: null, endedBy });
    return workspace?.cache.close();
  }

  /** Waiting changes and drafts stay on the device, for this person's return. */
  const end = (endedBy) => Promise.all([close(endedBy), device.secrets.removeItem(KEY)]);

  /** The screen is cleared first, since sending what waits may take a while. */
  async function endIdle() {
    const { api, queue } = store.getState().workspace;
    await end('idle');
    await queue.sendNow();
    endOnServer(api);
  }

  // With no connection the session lapses by itself, and nobody holds its token any more.
  const endOnServer = (api) => api.signOut().catch(() => {});

  async function follow(json) {
    const session = JSON.parse(json);
    if (session?.token === current?.token) return;
    await close(null);
    if (session) await open(session);
  }

  device.watchOtherTabs((key, json) => key === KEY && follow(json));
  device.secrets
    .getItem(KEY)
    .then(follow)
    .finally(() => store.setState({ restored: true }));

  return {
    ...store,
    requestCode: (email) => connect({}).requestCode(email),

    async signIn({ email, code, isShared }) {
      const { token, user } = await connect({}).signIn(email, code);
      const session = { token, user, isShared, signedInAt: Date.now() };
      await save(session);
      await open(session);
    },

    updateUser(user) {
      if (current?.user.id !== user.id) return;
      current = { ...current, user };
      store.setState(({ workspace }) => ({ workspace: { ...workspace, user } }));
      save(current);
    },

    async signOut({ discardChanges, everywhere }) {
      const { api, queue, drafts } = store.getState().workspace;
      if (everywhere) await api.signOut({ everywhere });
      await Promise.all([end('choice'), drafts.clear(), discardChanges && queue.discardAll()]);
      if (!everywhere) endOnServer(api);
    },
  };
}
