import { LIMITS } from '../../../domain/limits';
import { FAULTS } from '../support/fakeBackend';
import { startClient } from '../support/headlessClient';
import { createScenario } from '../support/scenario';
import { advanceTime, RETRY_WINDOW_MS } from '../support/time';

const isNoteSave = ({ path }) => path.endsWith('/note');

let scenario;
let client;

beforeEach(async () => {
  scenario = await createScenario();
  client = await startClient(scenario);
});

test('a note is sent once, 1 s after typing stops', async () => {
  await client.typeNote('Call');
  await advanceTime(900);
  await client.typeNote('Call Ann');
  await advanceTime(900);
  expect(client.network.requests.filter(isNoteSave)).toEqual([]);

  await advanceTime(200);
  expect(client.network.requests.filter(isNoteSave)).toHaveLength(1);
  expect(await scenario.fetchNote()).toBe('Call Ann');
});

test('N1: a slow response never replaces newer typing', async () => {
  client.network.setFaults(() => ({ delayMs: 3000 }));
  let expected = '';
  for (const character of 'Visit Mrs Okafor') {
    expected += character;
    await client.typeNote(client.getScreen().note.body + character);
    await advanceTime(1100);
    expect(client.getScreen().note.body).toBe(expected);
  }

  await advanceTime(10_000);
  expect(await scenario.fetchNote()).toBe('Visit Mrs Okafor');
});

test('N2: a note typed just before a crash is sent after the restart', async () => {
  await client.typeNote('Call Ann');
  await client.restart();
  expect(await scenario.fetchNote()).toBe('Call Ann');
});

test('N3: edits on an offline phone and on a laptop end up on both', async () => {
  await scenario.saveNote('Hymns\n\nFlowers');
  const laptop = await startClient(scenario);
  await advanceTime(1000);
  client.network.setOnline(false);
  await client.typeNote('Hymns: ask Ann\n\nFlowers');
  await laptop.typeNote('Hymns\n\nFlowers: lilies');
  await advanceTime(2000);

  client.network.setOnline(true);
  await advanceTime(2000);

  const expected = 'Hymns: ask Ann\n\nFlowers: lilies';
  expect(client.getScreen().note).toMatchObject({ body: expected, status: 'Saved' });
  expect(laptop.getScreen().note).toMatchObject({ body: expected, status: 'Saved' });
  expect(client.getFeedback().toast).toBeNull();
});

test('two edits of the same line are both kept, with a message', async () => {
  client.network.setOnline(false);
  await client.typeNote('From the phone');
  await scenario.saveNote('From the laptop');

  client.network.setOnline(true);
  await advanceTime(2000);

  expect(await scenario.fetchNote()).toBe('From the laptop\nFrom the phone');
  expect(client.getFeedback().toast.message).toMatch('Both texts are kept');
});

describe("after another device's line is merged into the field", () => {
  beforeEach(async () => {
    await client.typeNote('Call A');
    await scenario.saveNote('Order candles');
    await advanceTime(1010);
    expect(client.getScreen().note.body).toBe('Order candles\nCall A');
  });

  test('keystrokes that the native input made on the old text do not delete it', async () => {
    await client.typeNote('Call An');
    await client.typeNote('Call Ann');
    await advanceTime(2000);
    expect(await scenario.fetchNote()).toBe('Order candles\nCall Ann');
  });

  test('an immediate keystroke on that line does not double it', async () => {
    await client.typeNote('Order candles!\nCall A');
    await advanceTime(2000);
    expect(await scenario.fetchNote()).toBe('Order candles!\nCall A');
  });

  test('the user can delete it', async () => {
    await advanceTime(1000);
    await client.typeNote('Call A');
    await advanceTime(2000);
    expect(await scenario.fetchNote()).toBe('Call A');
  });
});

describe('N4: after a save whose response is lost', () => {
  beforeEach(async () => {
    client.network.setFaults((request) => isNoteSave(request) && FAULTS.loseResponse);
    await client.typeNote('Call A');
    await advanceTime(1100);
    expect(await scenario.fetchNote()).toBe('Call A');
  });

  test('further typing is saved once, with no conflict', async () => {
    await client.typeNote('Call Ann');
    client.network.clearFaults();
    await advanceTime(RETRY_WINDOW_MS);

    expect(await scenario.fetchNote()).toBe('Call Ann');
    expect(client.getFeedback().toast).toBeNull();
  });

  test('further typing is saved once after a restart', async () => {
    await client.typeNote('Call Ann');
    client.network.clearFaults();
    await client.restart();
    expect(await scenario.fetchNote()).toBe('Call Ann');
  });

  test('a line that another device appends does not bring the partial text back', async () => {
    await client.typeNote('Call Ann');
    await scenario.saveNote('Call A\nOrder candles');
    client.network.clearFaults();
    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchNote()).toBe('Call Ann\nOrder candles');
  });

  test('deleting the text deletes it on the server', async () => {
    await client.typeNote('');
    client.network.clearFaults();
    await advanceTime(RETRY_WINDOW_MS);
    expect(await scenario.fetchNote()).toBe('');
  });
});

test('an edit keeps the lines that a server restored from a backup has lost', async () => {
  await scenario.saveNote('Hymns');
  await scenario.saveNote('Hymns\nFlowers');
  await advanceTime(1000);
  await client.typeNote('Candles\nHymns\nFlowers');
  scenario.backend.db.run(`UPDATE notes SET body = 'Hymns', version = 1`);

  await advanceTime(2000);
  expect(await scenario.fetchNote()).toBe('Candles\nHymns\nFlowers');
});

test('a rejected note keeps its latest text across a restart', async () => {
  await client.typeNote('Call');
  await client.typeNote('Call Ann');
  await scenario.ruth.api.deleteMeeting(scenario.seriesId);
  await advanceTime(2000);

  const restarted = await client.restart();
  expect(restarted.getQueueState()).toMatchObject({
    pending: [],
    rejected: [{ body: 'Call Ann' }],
  });
});

describe('a note over the length limit', () => {
  const longBody = 'a'.repeat(LIMITS.noteLength + 1);

  beforeEach(async () => {
    await client.typeNote(longBody);
    await advanceTime(2000);
  });

  test('stays whole on the device, with a message', async () => {
    const { note } = (await client.restart()).getScreen();
    expect(note).toMatchObject({ body: longBody, status: 'Waiting' });
    expect(note.error).toMatch('1 too many');
  });

  test('does not block later changes', async () => {
    await client.tick('Budget');
    await advanceTime(100);
    expect(await scenario.fetchDoneTitles()).toEqual(['Budget']);
  });

  test('is sent once it is shortened', async () => {
    await client.typeNote(longBody.slice(1));
    await advanceTime(2000);
    expect(await scenario.fetchNote()).toHaveLength(LIMITS.noteLength);
  });
});
