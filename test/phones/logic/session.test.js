import { startClient } from '../support/headlessClient';
import { createScenario } from '../support/scenario';
import { advanceTime, RETRY_WINDOW_MS } from '../support/time';

const NOTE = 'Visit Mrs Okafor';
const DRAFT = { title: 'Lent planning' };

let scenario;
let client;

const listStoredNamespaces = () =>
  [...new Set([...client.hardware.values.keys()].map((key) => key.split(':')[0]))].sort();

beforeEach(async () => {
  scenario = await createScenario();
  client = await startClient(scenario);
  client.network.setOnline(false);
  await client.typeNote(NOTE);
  await client.runAction(() => client.getWorkspace().drafts.setValue('newMeeting', DRAFT));
});

describe('N6: when the session expires with a note waiting', () => {
  beforeEach(async () => {
    await scenario.ruth.api.deleteSession({ everywhere: true });
    client.network.setOnline(true);
    await advanceTime(2000);
  });

  test('the cache and the token are cleared, and the queue and drafts stay', () => {
    expect(client.stores.session.getState()).toMatchObject({ user: null, endReason: 'expired' });
    expect(listStoredNamespaces()).toEqual(['draft', 'queue']);
  });

  test('nothing is retried until someone signs in', async () => {
    const requestCount = client.network.requests.length;
    await advanceTime(RETRY_WINDOW_MS);
    expect(client.network.requests).toHaveLength(requestCount);
  });

  test('another user sees none of it', async () => {
    await client.signIn(scenario.sam.user);
    expect(client.getScreen().note.body).toBe('');
    expect(client.getWorkspace().drafts.getState()).toEqual({});
  });

  test('nothing is sent as another user', async () => {
    await client.signIn(scenario.sam.user);
    await advanceTime(RETRY_WINDOW_MS);
    expect(scenario.backend.db.all('SELECT * FROM notes')).toEqual([]);
  });

  test('it is sent when its owner returns', async () => {
    await client.signIn(scenario.sam.user);
    await client.runAction(() => client.stores.session.signOut({ discardChanges: true }));
    await client.signIn(scenario.ruth.user);
    expect(scenario.backend.db.all('SELECT ownerId, body FROM notes')).toEqual([
      { ownerId: scenario.ruth.user.id, body: NOTE },
    ]);
  });
});

describe('signing out', () => {
  async function signOut(options) {
    await client.runAction(() => client.stores.session.signOut(options));
    await advanceTime(RETRY_WINDOW_MS);
  }

  test('with "keep" leaves only the waiting changes on the device', async () => {
    await signOut({ discardChanges: false });
    expect(listStoredNamespaces()).toEqual(['queue']);
  });

  test('with "discard" leaves nothing on the device', async () => {
    await signOut({ discardChanges: true });
    expect(listStoredNamespaces()).toEqual([]);
  });

  test('stops responses in flight from being stored', async () => {
    client.network.setFaults(() => ({ delayMs: 5000 }));
    client.network.setOnline(true);
    await advanceTime(1500);
    await signOut({ discardChanges: true });
    expect(listStoredNamespaces()).toEqual([]);
  });

  test('also signs out another tab', async () => {
    const otherTab = await startClient(scenario, { hardware: client.hardware });
    await signOut({ discardChanges: false });
    expect(otherTab.stores.session.getState().user).toBeNull();
  });
});
