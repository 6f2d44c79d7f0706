/** Two devices of one user edit the same meeting while requests fail and the apps crash. */
import fc from 'fast-check';
import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';
import { FAULTS } from '../support/fakeBackend';
import { createSignedInHardware, startClient } from '../support/headlessClient';
import { createScenario, getDoneTitles } from '../support/scenario';
import { advanceTime, RETRY_WINDOW_MS } from '../support/time';

/** Set SIMULATION_SEEDS to a range such as 100-400 for a longer search. */
const [FIRST_SEED, LAST_SEED] = (process.env.SIMULATION_SEEDS ?? '1-24').split('-').map(Number);
const STEP_COUNT = 30;
const WRITE_DELAY_MS = 5;
/** Each item is ticked on one device only, so that its expected state is unambiguous. */
const ITEM_TITLES_BY_DEVICE = [['Prayer', 'Budget'], ['Roof']];

const faultArbitrary = fc
  .tuple(
    fc.constantFrom({}, {}, {}, FAULTS.dropRequest, FAULTS.loseResponse, FAULTS.serverError),
    fc.constantFrom(1, 30, 400, 3000, 20_000),
  )
  .map(([fault, delayMs]) => ({ ...fault, delayMs }));

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'insertLine',
    'insertLine',
    'insertLine',
    'extendLine',
    'extendLine',
    'deleteLine',
    'toggleItem',
    'restart',
    'setOnline',
  ),
  choice: fc.nat(999),
  // The short pauses let the next step, such as a restart, interrupt a storage write.
  pauseMs: fc.constantFrom(0, 3, 33, 500, 1002, 1008, 1037, 5000),
});

const splitLines = (body) => (body === '' ? [] : body.split('\n'));

/** Types the result of `editLines(lines)` into the note field. */
const editNote = ({ client }, editLines) =>
  client.typeNote(editLines(splitLines(client.getScreen().note.body)).join('\n'));

/** A device rewrites only the lines that it typed, so that the expected note is unambiguous. */
async function replaceOwnLine(device, choice, getReplacements) {
  const { typedLines } = device;
  if (typedLines.length === 0) return;
  const [oldLine] = typedLines.splice(choice % typedLines.length, 1);
  const newLines = getReplacements(oldLine);
  typedLines.push(...newLines);
  await editNote(device, (lines) => lines.flatMap((line) => (line === oldLine ? newLines : line)));
}

const ACTIONS = {
  insertLine(device, choice) {
    const line = uniqueId('Line ');
    device.typedLines.push(line);
    return editNote(device, (lines) => lines.toSpliced(choice % (lines.length + 1), 0, line));
  },
  extendLine: (device, choice) => replaceOwnLine(device, choice, (line) => [`${line}+`]),
  deleteLine: (device, choice) => replaceOwnLine(device, choice, () => []),
  toggleItem({ client, itemTitles, doneTitles }, choice) {
    const title = itemTitles[choice % itemTitles.length];
    const done = !doneTitles.delete(title);
    if (done) doneTitles.add(title);
    return client.tick(title, done);
  },
  async restart(device) {
    device.client = await device.client.restart();
  },
  setOnline: (device, choice) => device.client.network.setOnline(choice % 3 > 0),
};

async function startDevice(scenario, itemTitles, faults) {
  const hardware = createSignedInHardware(scenario, { writeDelayMs: WRITE_DELAY_MS });
  const client = await startClient(scenario, { hardware });
  const { requests } = client.network;
  client.network.setFaults(() => faults[requests.length % faults.length]);
  return { client, itemTitles, typedLines: [], doneTitles: new Set() };
}

const seeds = range(FIRST_SEED, LAST_SEED + 1);

test.each(seeds)('seed %i: every tick and typed line arrives exactly once', async (seed) => {
  const scenario = await createScenario();
  const faults = fc.sample(faultArbitrary, { seed, numRuns: 200, unbiased: true });
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  const devices = [];
  for (const itemTitles of ITEM_TITLES_BY_DEVICE) {
    devices.push(await startDevice(scenario, itemTitles, faults));
  }

  for (const { deviceIndex, action, choice, pauseMs } of steps) {
    await ACTIONS[action](devices[deviceIndex], choice);
    await advanceTime(pauseMs);
  }
  for (const { client } of devices) {
    client.network.clearFaults();
    client.network.setOnline(true);
  }
  await advanceTime(RETRY_WINDOW_MS);

  const detail = await scenario.fetchDetail();
  const expectedLines = devices.flatMap(({ typedLines }) => typedLines);
  const expectedTitles = devices.flatMap(({ doneTitles }) => [...doneTitles]);
  expect(splitLines(detail.note.body).sort()).toEqual(expectedLines.sort());
  expect(getDoneTitles(detail).sort()).toEqual(expectedTitles.sort());
  for (const { client } of devices) {
    expect(client.getScreen().detail).toEqual(detail);
    expect(client.getQueueState()).toMatchObject({ pending: [], rejected: [] });
  }
});
