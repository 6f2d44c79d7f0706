/** Two devices of one user edit the same meeting while requests fail and the apps crash. */
import fc from 'fast-check';
import { FAULTS } from '../support/fakeBackend';
import { createSignedInHardware, startClient } from '../support/headlessClient';
import { createScenario, getDoneTitles } from '../support/scenario';
import { advanceTime, RETRY_WINDOW_MS } from '../support/time';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 24);
const STEP_COUNT = 40;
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
  action: fc.constantFrom('typeLine', 'typeLine', 'toggleItem', 'restart', 'setOnline'),
  choice: fc.nat(999),
  // The short pauses let the next step, such as a restart, interrupt a storage write.
  pauseMs: fc.constantFrom(0, 3, 33, 500, 1002, 1008, 1037, 5000),
});

const splitLines = (body) => (body === '' ? [] : body.split('\n'));

const ACTIONS = {
  /** Inserts a unique line at a random position. */
  async typeLine(device, choice, expected) {
    const line = `Line ${expected.lines.length}`;
    const lines = splitLines(device.client.getScreen().note.body);
    lines.splice(choice % (lines.length + 1), 0, line);
    await device.client.typeNote(lines.join('\n'));
    expected.lines.push(line);
  },
  async toggleItem(device, choice, expected) {
    const title = device.itemTitles[choice % device.itemTitles.length];
    const done = !expected.doneTitles.delete(title);
    if (done) expected.doneTitles.add(title);
    await device.client.tick(title, done);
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
  return { client, itemTitles };
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(seeds)('seed %i: every tick and typed line arrives exactly once', async (seed) => {
  const scenario = await createScenario();
  const faults = fc.sample(faultArbitrary, { seed, numRuns: 200, unbiased: true });
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  const expected = { lines: [], doneTitles: new Set() };
  const devices = [];
  for (const itemTitles of ITEM_TITLES_BY_DEVICE) {
    devices.push(await startDevice(scenario, itemTitles, faults));
  }

  for (const { deviceIndex, action, choice, pauseMs } of steps) {
    await ACTIONS[action](devices[deviceIndex], choice, expected);
    await advanceTime(pauseMs);
  }
  for (const { client } of devices) {
    client.network.clearFaults();
    client.network.setOnline(true);
  }
  await advanceTime(RETRY_WINDOW_MS);

  const detail = await scenario.fetchDetail();
  expect(splitLines(detail.note.body).sort()).toEqual(expected.lines.sort());
  expect(new Set(getDoneTitles(detail))).toEqual(expected.doneTitles);
  for (const { client } of devices) {
    expect(client.getScreen().detail).toEqual(detail);
    expect(client.getQueueState()).toMatchObject({ pending: [], rejected: [] });
  }
});
