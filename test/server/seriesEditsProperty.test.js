import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { MONTHLY_BY, RECURRENCES } from '../../domain/limits.js';
import { DAY_MS, HOUR_MS, toIso } from '../../server/time.js';
import { createInMemoryServer } from '../support/inMemoryServer.js';
import { DEFAULT_MEETING } from '../support/meetings.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 2027);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const LISTED_YEARS = [2026, 2027, 2028, 2029, 2030];

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const commandArbitrary = fc.record({
  type: fc.constantFrom('note', 'editThis', 'move', 'editAll', 'cancel', 'restore', 'following'),
  elapsedHours: fc.nat(72),
  targetIndex: fc.nat(9),
  shiftHours: fc.oneof(
    fc.integer({ min: -240, max: 240 }),
    fc.constantFrom(-168, -24, -1, 1, 24, 168),
  ),
  includesStart: fc.boolean(),
  durationMin: makeOptional(fc.constantFrom(30, 60, 720)),
  recurrence: makeOptional(fc.constantFrom(...RECURRENCES)),
  monthlyBy: makeOptional(fc.constantFrom(...MONTHLY_BY)),
  endDateOffsetDays: makeOptional(fc.integer({ min: -10, max: 90 })),
});

const scenarioArbitrary = fc.record({
  recurrence: fc.constantFrom('daily', 'weekly', 'biweekly', 'monthly'),
  recurrenceUntil: fc.constantFrom('2027-04-15', '2027-07-31', null),
  commands: fc.array(commandArbitrary, { minLength: 12, maxLength: 12 }),
});

function buildRequest(command, target) {
  const { type, durationMin, recurrence, monthlyBy, endDateOffsetDays } = command;
  const offsetStart = (offsetMs) => toIso(Date.parse(target.startAt) + offsetMs);
  const startAt = offsetStart(command.shiftHours * HOUR_MS);
  const path = `/occurrences/${target.id}`;
  const buildEdit = (scope, changes) => ({
    method: 'PUT',
    path: `/meetings/${target.seriesId}`,
    body: { scope, occurrenceId: target.id, ...changes },
  });

  const requests = {
    note: { method: 'PUT', path: `${path}/note`, body: { body: target.id, baseVersion: 0 } },
    cancel: { method: 'DELETE', path },
    restore: { method: 'POST', path: `${path}/restore` },
    following: { method: 'DELETE', path, query: { following: true } },
    editThis: buildEdit('this', { startAt, durationMin }),
    move: buildEdit('all', { startAt }),
    editAll: buildEdit('all', {
      startAt: command.includesStart ? startAt : undefined,
      durationMin,
      recurrence,
      monthlyBy,
      recurrenceUntil:
        endDateOffsetDays === undefined
          ? undefined
          : offsetStart(endDateOffsetDays * DAY_MS).slice(0, 10),
    }),
  };
  return requests[type];
}

/** Runs a scenario's commands on a new series. Returns what was observed around each command. */
function runScenario({ commands, ...fields }) {
  const server = createInMemoryServer();
  const { token } = server.signIn('ruth@stmarks.example');
  const send = (request) => server.handleRequest({ ...request, token });
  const get = (path, query) => send({ method: 'GET', path, query }).body;
  const listAll = () =>
    LISTED_YEARS.flatMap((year) => {
      const range = { from: `${year}-01-01T00:00:00Z`, to: `${year + 1}-01-01T00:00:00Z` };
      return get('/occurrences', { ...range, includeCancelled: true }).occurrences;
    });
  send({ method: 'POST', path: '/meetings', body: { ...DEFAULT_MEETING, ...fields } });

  const noteIds = new Set();
  // The organiser set the time of these occurrences directly, so they may coincide with another.
  const individuallyScheduledIds = new Set();

  const steps = commands.map((command) => {
    server.clock.advance(command.elapsedHours * HOUR_MS);
    const listBefore = listAll();
    const target = listBefore[command.targetIndex % listBefore.length];
    const hadEndDate = get(`/meetings/${target.seriesId}`).recurrenceUntil !== null;
    const request = buildRequest(command, target);
    const { status } = send(request);
    const listAfter = listAll();
    send(request);

    const { scope, recurrence } = request.body ?? {};
    const isSingleEdit =
      scope === 'this' || (scope === 'all' && [target.recurrence, recurrence].includes('none'));
    if (isSingleEdit || command.type === 'restore') individuallyScheduledIds.add(target.id);
    if (command.type === 'note') noteIds.add(target.id);

    return {
      type: command.type,
      now: toIso(server.clock.now()),
      request,
      status,
      target,
      isSingleEdit,
      hadEndDate,
      listBefore,
      listAfter,
      listAfterRetry: listAll(),
      notes: [...noteIds].map((id) => ({ id, body: get(`/occurrences/${id}`).note?.body })),
      individuallyScheduledIds: new Set(individuallyScheduledIds),
    };
  });
  server.db.close();
  return steps;
}

const getIds = (occurrences) => occurrences.map(({ id }) => id);
const assertUnique = (values) => assert.deepEqual(values, [...new Set(values)]);

describe(`random series edits (seed ${SEED})`, () => {
  let runs;
  before(() => {
    runs = fc.sample(scenarioArbitrary, { seed: SEED, numRuns: RUN_COUNT }).map(runScenario);
  });

  /** Calls `assertStep` for every step. A failure reports the requests that led to it. */
  function assertEveryStep(assertStep) {
    for (const steps of runs) {
      const history = [];
      for (const step of steps) {
        history.push(`${step.now} ${step.target.startAt} ${JSON.stringify(step.request)}`);
        assert.doesNotThrow(() => assertStep(step), history.join('\n'));
      }
    }
  }

  test('a request either succeeds, or returns 400 and changes nothing', () => {
    assertEveryStep(({ status, listBefore, listAfter }) => {
      if (status === 200) return;
      assert.equal(status, 400);
      assert.deepEqual(listAfter, listBefore);
    });
  });

  test('every note stays reachable, by its id and from the list', () => {
    assertEveryStep(({ notes, listAfter }) => {
      for (const { id, body } of notes) {
        assert.equal(body, id);
        assert.ok(getIds(listAfter).includes(id), `${id} is not listed`);
      }
    });
  });

  test('a series edit never changes, adds or removes a past occurrence', () => {
    assertEveryStep(({ type, now, target, isSingleEdit, listBefore, listAfter }) => {
      const isExplicitlyChanged = ({ id, startAt }) =>
        (isSingleEdit && id === target.id) || (type === 'following' && startAt >= target.startAt);
      const getPastTimes = (occurrences) =>
        occurrences
          .filter((occurrence) => occurrence.startAt <= now && !isExplicitlyChanged(occurrence))
          .map(({ id, startAt, durationMin }) => ({ id, startAt, durationMin }));
      assert.deepEqual(getPastTimes(listAfter), getPastTimes(listBefore));
    });
  });

  test('no meeting is listed twice, by id or by start', () => {
    assertEveryStep(({ listAfter, individuallyScheduledIds }) => {
      assertUnique(getIds(listAfter));
      const generated = listAfter.filter(
        ({ id, cancelled }) => !cancelled && !individuallyScheduledIds.has(id),
      );
      assertUnique(generated.map(({ startAt }) => startAt));
    });
  });

  test('a move of a finite series adds and drops no occurrence', () => {
    assertEveryStep(({ type, hadEndDate, listBefore, listAfter }) => {
      if (type !== 'move' || !hadEndDate) return;
      assert.deepEqual(getIds(listAfter).sort(), getIds(listBefore).sort());
    });
  });

  test('a repeated request changes nothing more', () => {
    assertEveryStep(({ listAfter, listAfterRetry }) => assert.deepEqual(listAfterRetry, listAfter));
  });
});
