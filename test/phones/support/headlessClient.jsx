/** The app without its screens: the real stores, sync and hooks, with one meeting open. */
import { act, renderHook } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { useStore } from 'zustand';
import { WorkspaceProvider } from '../../../app/WorkspaceProvider';
import { createStores, StoresContext } from '../../../context/stores';
import { useDetail } from '../../../hooks/useDetail';
import { useNote } from '../../../hooks/useNote';
import { useQuery } from '../../../hooks/useQuery';
import { KEYS } from '../../../utils/cacheKeys';
import { createFakeDevice, createFakeHardware } from './fakeDevice';
import { advanceTime } from './time';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const STARTUP_MS = 50;
const UNLOADED_NOTE = { body: '', version: 0 };

function Providers({ stores, children }) {
  const { workspace } = useStore(stores.session);
  if (!workspace) return null;
  return (
    <StoresContext value={stores}>
      <WorkspaceProvider key={workspace.id} workspace={workspace}>
        {children}
      </WorkspaceProvider>
    </StoresContext>
  );
}

function useMeetingScreen(occurrenceId, onRender) {
  const upcoming = useQuery(KEYS.upcoming).data;
  const detail = useDetail(occurrenceId).data;
  onRender(detail);
  return { upcoming, detail, note: useNote(occurrenceId, detail?.note ?? UNLOADED_NOTE) };
}

/** Returns hardware on which Ruth has a session of its own. */
export function createSignedInHardware({ backend }, options) {
  const { token, user } = backend.createAccount('Ruth Adeyemi');
  return createFakeHardware({ entries: { session: JSON.stringify({ token, user }) }, ...options });
}

/** Starts one app instance. Two instances on the same `hardware` are two browser tabs. */
export async function startClient(scenario, options = {}) {
  const { seriesId, occurrenceId, itemIds, backend } = scenario;
  const { hardware = createSignedInHardware(scenario), network = backend.createNetwork() } =
    options;
  const device = createFakeDevice(hardware);
  const renderedDetails = [];
  let isKilled = false;

  const blockWhenKilled =
    (call) =>
    (...args) =>
      isKilled ? new Promise(() => {}) : call(...args);
  const createApi = (apiOptions) => mapValues(network.createApi(apiOptions), blockWhenKilled);
  const stores = createStores({ device, createApi });
  await options.beforeRender?.();
  const { result, unmount } = renderHook(
    () => useMeetingScreen(occurrenceId, (detail) => renderedDetails.push(detail)),
    { wrapper: ({ children }) => <Providers stores={stores}>{children}</Providers> },
  );
  await advanceTime(STARTUP_MS);

  const getWorkspace = () => stores.session.getState().workspace;

  /** Runs a user's action, and waits only until the device has stored it. */
  async function runAction(action) {
    act(() => void action());
    await advanceTime(hardware.writeDelayMs);
  }

  const addChange = (change) =>
    runAction(() => getWorkspace().queue.addChange({ seriesId, occurrenceId, ...change }));

  /** Ends the instance as a crash would: it writes and sends nothing more. */
  function kill() {
    isKilled = true;
    device.kill();
    unmount();
  }

  return {
    stores,
    hardware,
    network,
    /** The Detail of every render so far. */
    renderedDetails,
    getWorkspace,
    getScreen: () => result.current,
    getQueueState: () => getWorkspace().queue.getState(),
    getFeedback: () => stores.feedback.getState(),
    runAction,
    addChange,
    tick: (title, done = true) => addChange({ type: 'tick', itemId: itemIds[title], title, done }),
    typeNote: (body) => runAction(() => result.current.note.setBody(body)),
    kill,
    restart() {
      kill();
      return startClient(scenario, { hardware, network });
    },
    async signIn({ email }) {
      await act(() => stores.session.requestCode(email));
      await runAction(() => stores.session.signIn({ email, code: backend.getLastCode() }));
      await advanceTime(STARTUP_MS);
    },
  };
}
