import { randomUUID } from 'node:crypto';
import { FAULTS } from '../support/fakeBackend';
import { startClient } from '../support/headlessClient';
import { AGENDA_TITLES, createScenario, getDoneTitles } from '../support/scenario';
import { advanceTime, RETRY_WINDOW_MS } from '../support/time';

const isRead = ({ method }) => method === 'get';
const isWrite = (request) => !isRead(request);

let scenario;
let client;

beforeEach(async () => {
  scenario = await createScenario();
  client = await startClient(scenario);
  await advanceTime(1000);
});

test('changes that depend on each other are sent in order after an offline restart', async () => {
  const item = { id: randomUUID(), title: 'Flowers' };
  client.network.setOnline(false);
  await client.addChange({ type: 'agendaItems', repeats: false, items: [item] });
  await client.addChange({ type: 'tick', itemId: item.id, title: item.title, done: true });
  await client.restart();

  client.network.setOnline(true);
  await advanceTime(100);
  expect(await scenario.fetchDoneTitles()).toEqual(['Flowers']);
});

test('the later change wins even if the device clock is set back in between', async () => {
  client.network.setOnline(false);
  await client.tick('Budget', false);
  jest.setSystemTime(Date.now() - 3_600_000);
  await client.tick('Budget', true);

  client.network.setOnline(true);
  await advanceTime(100);
  expect(await scenario.fetchDoneTitles()).toEqual(['Budget']);
});

test('an untick made while the tick is in flight is also sent', async () => {
  client.network.setFaults(() => ({ delayMs: 2000 }));
  await client.tick('Budget', true);
  await advanceTime(500);
  await client.tick('Budget', false);

  await advanceTime(5000);
  expect(await scenario.fetchDoneTitles()).toEqual([]);
});

test('a waiting tick changes the open item count in the meeting list', async () => {
  client.network.setOnline(false);
  await client.tick('Budget');
  expect(client.getScreen().upcoming[0].openAgendaCount).toBe(2);
});

test('N5: a tick on a deleted item is set aside, and the next two arrive', async () => {
  client.network.setOnline(false);
  for (const title of AGENDA_TITLES) await client.tick(title);
  await scenario.ruth.api.deleteAgendaItem(scenario.seriesId, scenario.itemIds.Prayer);

  client.network.setOnline(true);
  await advanceTime(100);

  expect(await scenario.fetchDoneTitles()).toEqual(['Budget', 'Roof']);
  expect(client.getQueueState()).toMatchObject({
    pending: [],
    rejected: [{ title: 'Prayer', error: expect.any(String) }],
  });
});

test('N8: a read that started before a tick never shows the item unticked', async () => {
  client.network.setFaults((request) => isRead(request) && { delayMs: 100 });
  await scenario.ruth.api.renameAgendaItem(scenario.seriesId, scenario.itemIds.Roof, 'Gutters');
  await advanceTime(10);
  const renderCount = client.renderedDetails.length;

  await client.tick('Budget');
  await advanceTime(2000);

  const renderedStates = client.renderedDetails.slice(renderCount).map(getDoneTitles).map(String);
  expect(new Set(renderedStates)).toEqual(new Set(['Budget']));
});

describe.each([
  ['N9: the server is down', FAULTS.dropRequest],
  ['N9: a captive portal answers 200 with HTML', FAULTS.captivePortal],
  ['a proxy answers 502', FAULTS.badGateway],
  ['the server answers 500', FAULTS.serverError],
  ['the server answers 429', FAULTS.rateLimit],
  ['requests time out', { ...FAULTS.dropRequest, delayMs: Infinity }],
])('%s for 10 minutes', (description, fault) => {
  beforeEach(async () => {
    client.network.setFaults(() => fault);
    await client.tick('Budget');
    client = await client.restart();
    await advanceTime(600_000);
  });

  test('the cached meeting stays, with the change waiting', () => {
    expect(getDoneTitles(client.getScreen().detail)).toEqual(['Budget']);
    expect(client.getQueueState().pending).toHaveLength(1);
  });

  test('retries back off', () => {
    const requests = client.network.requests.filter(({ path }) => path !== '/health');
    expect(requests.length).toBeLessThan(100);
  });

  test('the change arrives afterwards', async () => {
    client.network.clearFaults();
    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchDoneTitles()).toEqual(['Budget']);
  });
});

test('a write that a proxy blocks while reads succeed is not retried in a tight loop', async () => {
  client.network.setFaults((request) => (isWrite(request) ? FAULTS.badGateway : { delayMs: 20 }));
  await client.tick('Budget');
  await advanceTime(60_000);
  expect(client.network.requests.filter(isWrite).length).toBeLessThan(60);
});

describe('with two tabs', () => {
  const openTab = (options) =>
    startClient(scenario, { hardware: client.hardware, network: client.network, ...options });

  test('N7: both ticks arrive although one offline tab is closed', async () => {
    const otherTab = await openTab();
    client.network.setOnline(false);
    await client.tick('Prayer');
    await otherTab.tick('Roof');
    otherTab.kill();

    client.network.setOnline(true);
    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchDoneTitles()).toEqual(['Prayer', 'Roof']);
  });

  test('an offline note typed in one tab is continued in the other', async () => {
    const otherTab = await openTab();
    client.network.setOnline(false);
    await client.typeNote('Hymns');
    await advanceTime(2000);
    await otherTab.typeNote(`${otherTab.getScreen().note.body}\nFlowers`);

    client.network.setOnline(true);
    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchNote()).toBe('Hymns\nFlowers');
  });

  test('a tab that loads during typing does not resend an old keystroke', async () => {
    await client.typeNote('Call A');
    await openTab({
      async beforeRender() {
        await advanceTime(10);
        await client.typeNote('Call Ann');
        await advanceTime(2000);
      },
    });

    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchNote()).toBe('Call Ann');
  });
});
