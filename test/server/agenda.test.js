import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { setUpMeeting } from '../support/meetings.js';

/** Extends `setUpMeeting` with helpers that identify an agenda item by its date and title. */
async function setUpAgenda(t, options) {
  const fixture = await setUpMeeting(t, options);
  const { organiser, meeting, getDetail, getOccurrenceId } = fixture;
  const agendaPath = `/meetings/${meeting.id}/agenda`;
  const getItem = async (date, title) =>
    (await getDetail(date)).agenda.find((item) => item.title === title);

  async function putRecord(date, title, recordName, body) {
    const { id } = await getItem(date, title);
    const occurrenceId = await getOccurrenceId(date);
    return organiser.put(`/occurrences/${occurrenceId}/agenda/${id}/${recordName}`, body);
  }

  return {
    ...fixture,
    agendaPath,
    getItem,
    getTitles: async (date) => (await getDetail(date)).agenda.map(({ title }) => title),
    setDone: (date, title, done) => putRecord(date, title, 'done', { done }),
    setOutcome: (date, title, text) => putRecord(date, title, 'outcome', { text }),
    deleteItem: async (date, title) =>
      organiser.delete(`${agendaPath}/${(await getItem(date, title)).id}`),
    carryOver: async (date) =>
      organiser.post(`/occurrences/${await getOccurrenceId(date)}/carry-over`),

    /** A title that is not on the agenda is sent as an unknown id. */
    async reorderItems(date, titles) {
      const { id: occurrenceId, agenda } = await getDetail(date);
      const getId = (title) => agenda.find((item) => item.title === title)?.id ?? randomUUID();
      await organiser.put(`${agendaPath}/order`, { occurrenceId, itemIds: titles.map(getId) });
    },
  };
}

describe('adding items', () => {
  test('an own item is on one occurrence, and a repeating item on all', async (t) => {
    const { addItems, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['Own']);
    await addItems(null, ['Repeating']);
    assert.deepEqual(await getTitles('03-09'), ['Own', 'Repeating']);
    assert.deepEqual(await getTitles('03-16'), ['Repeating']);
  });

  test('the response has only the added items, with their positions', async (t) => {
    const { addItems } = await setUpAgenda(t);
    await addItems(null, ['A']);
    const items = await addItems('03-09', ['B']);
    const expected = { title: 'B', position: 1, done: false, repeats: false, outcome: '' };
    assert.deepEqual(items, [{ id: items[0].id, ...expected, carriedTo: null }]);
  });

  test('P2 a repeated request adds the items once', async (t) => {
    const { organiser, meeting, agendaPath, getTitles } = await setUpAgenda(t);
    const body = { occurrenceId: meeting.occurrenceId, items: [{ id: randomUUID(), title: 'A' }] };
    const firstResponse = await organiser.post(agendaPath, body);
    assert.deepEqual(await organiser.post(agendaPath, body), firstResponse);
    assert.deepEqual(await getTitles('03-02'), ['A']);
  });

  test('the id of an item on another agenda is rejected', async (t) => {
    const { organiser, meeting, agendaPath, addItems } = await setUpAgenda(t);
    const [{ id }] = await addItems('03-09', ['A']);
    const body = { occurrenceId: meeting.occurrenceId, items: [{ id, title: 'B' }] };
    assert.equal((await organiser.send('POST', agendaPath, body)).status, 409);
  });

  test('a repeating item is rejected if any occurrence is at the limit', async (t) => {
    const { organiser, agendaPath, addItems, getTitles } = await setUpAgenda(t);
    await addItems('03-09', Array(200).fill('Item'));
    const body = { occurrenceId: null, items: [{ title: 'One more' }] };
    assert.equal((await organiser.send('POST', agendaPath, body)).status, 400);
    assert.deepEqual(await getTitles('03-16'), []);
  });
});

test('renaming a repeating item applies to every occurrence', async (t) => {
  const { organiser, agendaPath, addItems, getTitles } = await setUpAgenda(t);
  const [{ id }] = await addItems(null, ['Prayer']);
  await organiser.patch(`${agendaPath}/${id}`, { title: 'Opening prayer' });
  assert.deepEqual(await getTitles('03-16'), ['Opening prayer']);
});

describe('reordering', () => {
  test('sets the order, with positions from 0', async (t) => {
    const { addItems, reorderItems, getDetail } = await setUpAgenda(t);
    await addItems('03-09', ['A', 'B', 'C']);
    await reorderItems('03-09', ['C', 'A', 'B']);
    const { agenda } = await getDetail('03-09');
    const actual = agenda.map(({ position, title }) => `${position} ${title}`);
    assert.deepEqual(actual, ['0 C', '1 A', '2 B']);
  });

  test('of repeating items applies to every occurrence', async (t) => {
    const { addItems, reorderItems, getTitles } = await setUpAgenda(t);
    await addItems(null, ['A', 'B', 'C']);
    await reorderItems('03-09', ['C', 'A', 'B']);
    assert.deepEqual(await getTitles('03-16'), ['C', 'A', 'B']);
  });

  test('of own items does not affect another occurrence', async (t) => {
    const { addItems, reorderItems, getTitles } = await setUpAgenda(t);
    await addItems(null, ['Open', 'Close']);
    await addItems('03-16', ['X', 'Y']);
    await reorderItems('03-16', ['Open', 'X', 'Close', 'Y']);
    await addItems('03-09', ['A', 'B', 'C']);

    await reorderItems('03-09', ['C', 'B', 'Open', 'A', 'Close']);

    assert.deepEqual(await getTitles('03-09'), ['C', 'B', 'Open', 'A', 'Close']);
    assert.deepEqual(await getTitles('03-16'), ['Open', 'X', 'Close', 'Y']);
  });

  test('ignores unknown ids and puts unlisted items last', async (t) => {
    const { addItems, reorderItems, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['A', 'B', 'C']);
    await reorderItems('03-09', ['Deleted', 'C']);
    assert.deepEqual(await getTitles('03-09'), ['C', 'A', 'B']);
  });

  test('leaves new items to be appended last', async (t) => {
    const { addItems, reorderItems, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['A', 'B']);
    await addItems(null, ['Repeating']);
    await reorderItems('03-09', ['Repeating', 'B', 'A']);
    await addItems(null, ['New']);
    assert.deepEqual(await getTitles('03-09'), ['Repeating', 'B', 'A', 'New']);
  });
});

describe('done state and outcome', () => {
  test('a repeating item is done on one occurrence only', async (t) => {
    const { addItems, setDone, getItem } = await setUpAgenda(t);
    await addItems(null, ['A']);
    await setDone('03-09', 'A', true);
    assert.equal((await getItem('03-09', 'A')).done, true);
    assert.equal((await getItem('03-16', 'A')).done, false);
  });

  test('an outcome belongs to one occurrence and keeps its line breaks', async (t) => {
    const { addItems, setOutcome, getItem } = await setUpAgenda(t);
    await addItems(null, ['A']);
    const { outcome } = await setOutcome('03-09', 'A', 'Agreed.\nPaul to call.');
    assert.equal(outcome, 'Agreed.\nPaul to call.');
    assert.equal((await getItem('03-16', 'A')).outcome, '');
  });

  test('clearing the done state keeps the outcome', async (t) => {
    const { addItems, setDone, setOutcome } = await setUpAgenda(t);
    await addItems('03-09', ['A']);
    await setDone('03-09', 'A', true);
    await setOutcome('03-09', 'A', 'Agreed');
    const { done, outcome } = await setDone('03-09', 'A', false);
    assert.deepEqual({ done, outcome }, { done: false, outcome: 'Agreed' });
  });

  test('an item of another occurrence returns 404', async (t) => {
    const { organiser, meeting, addItems } = await setUpAgenda(t);
    const [{ id }] = await addItems('03-09', ['A']);
    const path = `/occurrences/${meeting.occurrenceId}/agenda/${id}/done`;
    assert.equal((await organiser.send('PUT', path, { done: true })).status, 404);
  });
});

describe('deleting a repeating item', () => {
  async function setUpRepeatingItems(t) {
    const fixture = await setUpAgenda(t);
    await fixture.addItems(null, ['A', 'B', 'C']);
    return fixture;
  }

  test('keeps it as an own item where it is done', async (t) => {
    const { setDone, deleteItem, getItem, getTitles } = await setUpRepeatingItems(t);
    await setDone('03-09', 'B', true);
    await deleteItem('03-16', 'B');

    const { position, done, repeats } = await getItem('03-09', 'B');
    assert.deepEqual({ position, done, repeats }, { position: 1, done: true, repeats: false });
    assert.deepEqual(await getTitles('03-16'), ['A', 'C']);
  });

  test('keeps it where it has an outcome', async (t) => {
    const { setOutcome, deleteItem, getItem } = await setUpRepeatingItems(t);
    await setOutcome('03-09', 'B', 'Agreed');
    await deleteItem('03-16', 'B');
    assert.equal((await getItem('03-09', 'B')).outcome, 'Agreed');
  });

  test('removes it where the done state was cleared', async (t) => {
    const { setDone, deleteItem, getTitles } = await setUpRepeatingItems(t);
    await setDone('03-09', 'B', true);
    await setDone('03-09', 'B', false);
    await deleteItem('03-16', 'B');
    assert.deepEqual(await getTitles('03-09'), ['A', 'C']);
  });

  test('leaves own copies that can be deleted independently', async (t) => {
    const { setDone, deleteItem, getTitles } = await setUpRepeatingItems(t);
    await setDone('03-02', 'B', true);
    await setDone('03-09', 'B', true);
    await deleteItem('03-16', 'B');
    await deleteItem('03-09', 'B');
    assert.deepEqual(await getTitles('03-02'), ['A', 'B', 'C']);
    assert.deepEqual(await getTitles('03-09'), ['A', 'C']);
  });
});

describe('carry-over', () => {
  test('copies the open own items to the next occurrence, in order', async (t) => {
    const { addItems, setDone, carryOver, getTitles } = await setUpAgenda(t);
    await addItems(null, ['Repeating']);
    await addItems('03-09', ['A', 'B', 'C']);
    await setDone('03-09', 'B', true);
    assert.equal((await carryOver('03-09')).count, 2);
    assert.deepEqual(await getTitles('03-16'), ['Repeating', 'A', 'C']);
  });

  test('marks each original with its target', async (t) => {
    const { addItems, carryOver, getItem, getDetail } = await setUpAgenda(t);
    await addItems('03-09', ['A']);
    await carryOver('03-09');
    const { id: occurrenceId, startAt } = await getDetail('03-16');
    assert.deepEqual((await getItem('03-09', 'A')).carriedTo, { occurrenceId, startAt });
  });

  test('adds nothing the second time', async (t) => {
    const { addItems, carryOver, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['A']);
    await carryOver('03-09');
    await carryOver('03-09');
    assert.deepEqual(await getTitles('03-16'), ['A']);
  });

  test('M2 skips a cancelled occurrence', async (t) => {
    const { addItems, cancelOccurrence, carryOver, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['A']);
    await cancelOccurrence('03-16');
    await carryOver('03-09');
    assert.deepEqual(await getTitles('03-16'), []);
    assert.deepEqual(await getTitles('03-23'), ['A']);
  });

  test('copies again after its target is cancelled', async (t) => {
    const { addItems, cancelOccurrence, carryOver, getTitles } = await setUpAgenda(t);
    await addItems('03-09', ['A']);
    await carryOver('03-09');
    await cancelOccurrence('03-16');
    await carryOver('03-09');
    assert.deepEqual(await getTitles('03-23'), ['A']);
  });

  test('returns 409 if there is no later occurrence', async (t) => {
    const { organiser, meeting } = await setUpAgenda(t, { recurrence: 'none' });
    const path = `/occurrences/${meeting.occurrenceId}/carry-over`;
    assert.equal((await organiser.send('POST', path)).status, 409);
  });
});
