import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../../server/time.js';
import { assertError, assertFieldError } from '../support/assertions.js';
import { createMeeting } from '../support/meetings.js';
import { startServerWithMeeting } from '../support/teamFixture.js';

/** `createItem` assigns an item to the participant on the first occurrence, unless overridden. */
async function startServer(t) {
  const server = await startServerWithMeeting(t);
  const { organiser, participant, occurrenceId } = server;
  const defaults = { occurrenceId, title: 'Book the hall', assigneeId: participant.id };
  const createItem = (overrides) => organiser.post('/action-items', { ...defaults, ...overrides });
  return { ...server, defaults, createItem };
}

const getTitles = (actionItems) => actionItems.map(({ title }) => title);

const listOwnTitles = async (client, status = 'open') =>
  getTitles((await client.get(`/action-items?assignee=me&status=${status}`)).actionItems);

const updateItem = (client, { id }, changes) => client.patch(`/action-items/${id}`, changes);

describe('creating', () => {
  test('returns the ActionItem', async (t) => {
    const { participant, meeting, occurrenceId, createItem } = await startServer(t);
    const id = randomUUID();
    assert.deepEqual(await createItem({ id, dueDate: '2027-03-15' }), {
      id,
      seriesId: meeting.id,
      occurrenceId,
      meetingTitle: 'Staff meeting',
      meetingStartAt: '2027-03-02T15:00:00.000Z',
      title: 'Book the hall',
      assignee: { id: participant.id, displayName: 'Sam', email: participant.email },
      formerParticipant: false,
      dueDate: '2027-03-15',
      status: 'open',
      completedAt: null,
    });
  });

  test('a retry with the same id creates nothing', async (t) => {
    const { participant, createItem } = await startServer(t);
    const { id } = await createItem();
    await createItem({ id, title: 'Changed' });
    assert.deepEqual(await listOwnTitles(participant), ['Book the hall']);
  });

  test('the id of an item in another meeting is rejected', async (t) => {
    const { participant, defaults, createItem } = await startServer(t);
    const { id } = await createItem();
    const { occurrenceId } = await createMeeting(participant);
    const body = { ...defaults, id, occurrenceId };
    assertError(await participant.send('POST', '/action-items', body), 409);
  });

  test('the assignee must be a participant', async (t) => {
    const { organiser, defaults, createUser } = await startServer(t);
    const body = { ...defaults, assigneeId: (await createUser('Tess')).id };
    assertFieldError(await organiser.send('POST', '/action-items', body), 'assigneeId');
  });

  test('the due date must be a real date', async (t) => {
    const { organiser, defaults } = await startServer(t);
    const body = { ...defaults, dueDate: '2027-02-29' };
    assertFieldError(await organiser.send('POST', '/action-items', body), 'dueDate');
  });
});

describe('updating', () => {
  test('omitted fields keep their values', async (t) => {
    const { organiser, createItem } = await startServer(t);
    const item = await createItem({ dueDate: '2027-03-15' });
    const changes = { title: 'Book the church' };
    assert.deepEqual(await updateItem(organiser, item, changes), { ...item, ...changes });
  });

  test('null clears the due date', async (t) => {
    const { organiser, createItem } = await startServer(t);
    const item = await createItem({ dueDate: '2027-03-15' });
    assert.equal((await updateItem(organiser, item, { dueDate: null })).dueDate, null);
  });

  test('reassigning moves the item between lists', async (t) => {
    const { organiser, participant, createItem } = await startServer(t);
    await updateItem(organiser, await createItem(), { assigneeId: organiser.id });
    assert.deepEqual(await listOwnTitles(participant), []);
    assert.deepEqual(await listOwnTitles(organiser), ['Book the hall']);
  });

  test('a new assignee must be a participant', async (t) => {
    const { organiser, createItem, createUser } = await startServer(t);
    const { id } = await createItem();
    const changes = { assigneeId: (await createUser('Tess')).id };
    assertFieldError(await organiser.send('PATCH', `/action-items/${id}`, changes), 'assigneeId');
  });

  test('the assignee cannot change a field other than the status', async (t) => {
    const { organiser, participant, createItem } = await startServer(t);
    const { id } = await createItem();
    for (const changes of [{ title: 'Other' }, { dueDate: null }, { assigneeId: organiser.id }]) {
      const body = { status: 'done', ...changes };
      assertError(await participant.send('PATCH', `/action-items/${id}`, body), 403);
    }
  });

  test('completing twice keeps the first completedAt', async (t) => {
    const { participant, clock, createItem } = await startServer(t);
    const item = await createItem();
    await updateItem(participant, item, { status: 'done' });
    clock.advance(MINUTE_MS);
    const { completedAt } = await updateItem(participant, item, { status: 'done' });
    assert.equal(completedAt, '2027-03-01T12:00:00.000Z');
  });

  test('reopening clears completedAt', async (t) => {
    const { participant, createItem } = await startServer(t);
    const item = await createItem();
    await updateItem(participant, item, { status: 'done' });
    assert.deepEqual(await updateItem(participant, item, { status: 'open' }), item);
  });
});

describe('listing', () => {
  test('open items are sorted by due date, with undated ones last', async (t) => {
    const { participant, createItem } = await startServer(t);
    await createItem({ title: 'Undated' });
    await createItem({ title: 'April', dueDate: '2027-04-01' });
    await createItem({ title: 'February', dueDate: '2027-02-01' });
    assert.deepEqual(await listOwnTitles(participant), ['February', 'April', 'Undated']);
  });

  test('completed items are listed separately, newest first', async (t) => {
    const { participant, clock, createItem } = await startServer(t);
    for (const title of ['Older', 'Newer']) {
      await updateItem(participant, await createItem({ title }), { status: 'done' });
      clock.advance(MINUTE_MS);
    }
    assert.deepEqual(await listOwnTitles(participant, 'open'), []);
    assert.deepEqual(await listOwnTitles(participant, 'done'), ['Newer', 'Older']);
  });

  test('pages of 100 omit and repeat nothing when completedAt is equal', async (t) => {
    const { participant, createItem } = await startServer(t);
    for (let index = 0; index < 102; index++) {
      await updateItem(participant, await createItem({ title: `${index}` }), { status: 'done' });
    }
    const path = '/action-items?assignee=me&status=done';
    const first = await participant.get(path);
    const second = await participant.get(`${path}&cursor=${first.nextCursor}`);
    assert.deepEqual([first.actionItems.length, second.actionItems.length], [100, 2]);
    assert.equal(new Set(getTitles([...first.actionItems, ...second.actionItems])).size, 102);
    assert.equal(second.nextCursor, null);
  });

  test('a deleted item is not listed', async (t) => {
    const { organiser, participant, createItem } = await startServer(t);
    await organiser.delete(`/action-items/${(await createItem()).id}`);
    assert.deepEqual(await listOwnTitles(participant), []);
  });

  test('the items of a series are hidden while it is deleted', async (t) => {
    const { organiser, participant, meeting, createItem } = await startServer(t);
    await createItem();
    await organiser.delete(`/meetings/${meeting.id}`);
    assert.deepEqual(await listOwnTitles(participant), []);
    await organiser.post(`/meetings/${meeting.id}/restore`);
    assert.deepEqual(await listOwnTitles(participant), ['Book the hall']);
  });

  test('the items of a cancelled occurrence stay listed', async (t) => {
    const { organiser, participant, occurrenceId, createItem } = await startServer(t);
    await createItem();
    await organiser.delete(`/occurrences/${occurrenceId}`);
    assert.deepEqual(await listOwnTitles(participant), ['Book the hall']);
  });

  test('a detail lists its own items and the open ones of earlier occurrences', async (t) => {
    const { organiser, occurrenceId, createItem } = await startServer(t);
    const { nextId: secondId } = await organiser.get(`/occurrences/${occurrenceId}`);
    const { nextId: thirdId } = await organiser.get(`/occurrences/${secondId}`);
    await createItem({ title: 'Earlier, open' });
    await updateItem(organiser, await createItem({ title: 'Earlier, done' }), { status: 'done' });
    await createItem({ title: 'Own', occurrenceId: secondId });
    await createItem({ title: 'Later', occurrenceId: thirdId });

    const detail = await organiser.get(`/occurrences/${secondId}`);

    assert.deepEqual(getTitles(detail.actionItems), ['Own']);
    assert.deepEqual(getTitles(detail.earlierActionItems), ['Earlier, open']);
  });
});

describe('an item of a former participant', () => {
  async function startServerWithFormerAssignee(t) {
    const { organiser, participant, meeting, createItem } = await startServer(t);
    const item = await createItem();
    await organiser.delete(`/meetings/${meeting.id}/participants/${participant.id}`);
    return { organiser, assignee: participant, item };
  }

  test('stays in their list, with formerParticipant set', async (t) => {
    const { assignee, item } = await startServerWithFormerAssignee(t);
    const { actionItems } = await assignee.get('/action-items?assignee=me');
    assert.deepEqual(actionItems, [{ ...item, formerParticipant: true }]);
  });

  test('can be completed by them', async (t) => {
    const { assignee, item } = await startServerWithFormerAssignee(t);
    assert.equal((await updateItem(assignee, item, { status: 'done' })).status, 'done');
  });

  test('can be edited without being reassigned', async (t) => {
    const { organiser, assignee, item } = await startServerWithFormerAssignee(t);
    const changes = { title: 'Return the keys', assigneeId: assignee.id };
    assert.equal((await updateItem(organiser, item, changes)).title, 'Return the keys');
  });
});
