import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { addAgendaItems, createMeeting, listOccurrences } from '../support/meetings.js';
import { startTestServer } from '../support/testServer.js';

function parseEvents(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

async function setUpFeed(t, meetingOverrides) {
  const app = await startTestServer(t);
  const ruth = await app.createUser('Ruth');
  const meeting = await createMeeting(ruth, meetingOverrides);
  const { url: feedUrl } = await ruth.post('/me/calendar-feed');
  const fetchFeed = (url = feedUrl) =>
    app.anonymousClient.send('GET', url.replace(`${app.settings.publicUrl}/api`, ''));
  const fetchEvents = async () => parseEvents((await fetchFeed()).text);
  return { app, ruth, meeting, fetchFeed, fetchEvents };
}

test('ical.js reads the occurrences that the API lists from 90 days back to a year ahead', async (t) => {
  const { ruth, fetchEvents } = await setUpFeed(t, { startAt: '2026-06-02T09:00:00-05:00' });
  await createMeeting(ruth, {
    startAt: '2027-01-31T19:30:00Z',
    timeZone: 'Europe/London',
    recurrence: 'monthly',
    durationMin: 90,
    location: 'Library',
  });
  const occurrences = [
    ...(await listOccurrences(ruth, '2026-12-01', '2027-03-01')),
    ...(await listOccurrences(ruth, '2027-03-01', '2028-02-29')),
  ];

  const actual = (await fetchEvents()).map((event) => ({
    id: event.uid,
    title: event.summary,
    location: event.location,
    startAt: event.startDate.toJSDate().toISOString(),
    durationMin: event.duration.toSeconds() / 60,
  }));
  const expected = occurrences.map(({ id, title, location, startAt, durationMin }) => ({
    id,
    title,
    location,
    startAt,
    durationMin,
  }));
  assert.notEqual(expected.length, 0);
  assert.deepEqual(actual, expected);
});

test('M3: moves and cancellations keep every UID, without duplicates', async (t) => {
  const { ruth, meeting, fetchEvents } = await setUpFeed(t, { recurrenceUntil: '2027-03-30' });
  const fetchUids = async () => (await fetchEvents()).map(({ uid }) => uid).sort();
  const expectedUids = await fetchUids();
  const [first, second, third] = await listOccurrences(ruth, '2027-03-01', '2027-04-01');

  const route = `/meetings/${meeting.id}`;
  await ruth.put(route, {
    scope: 'this',
    occurrenceId: second.id,
    startAt: '2027-03-12T15:00:00Z',
  });
  await ruth.delete(`/occurrences/${third.id}`);
  await ruth.put(route, { scope: 'all', occurrenceId: first.id, startAt: '2027-03-04T16:00:00Z' });

  assert.deepEqual(await fetchUids(), expectedUids);
});

test('M3: the feed is a text/calendar document with no METHOD and no RRULE', async (t) => {
  const { fetchFeed } = await setUpFeed(t);
  const response = await fetchFeed();
  assert.equal(response.type, 'text/calendar');
  assert.doesNotMatch(response.text, /^(METHOD|RRULE)/m);
});

test('a cancelled occurrence has STATUS:CANCELLED', async (t) => {
  const { ruth, meeting, fetchEvents } = await setUpFeed(t);
  await ruth.delete(`/occurrences/${meeting.occurrenceId}`);
  const [event] = await fetchEvents();
  assert.equal(event.component.getFirstPropertyValue('status'), 'CANCELLED');
});

test('M1: markup and iCalendar delimiters in a title and location round-trip', async (t) => {
  const input = '<b>Q&A</b>, café; a\\b\nEND:VEVENT';
  const { fetchEvents } = await setUpFeed(t, { title: input, location: input });
  const [event] = await fetchEvents();
  assert.equal(event.summary, '<b>Q&A</b>, café; a\\b END:VEVENT');
  assert.equal(event.location, event.summary);
});

test('an event links to its occurrence', async (t) => {
  const { app, meeting, fetchEvents } = await setUpFeed(t);
  const [event] = await fetchEvents();
  const expectedUrl = `${app.settings.publicUrl}/meetings/${meeting.occurrenceId}`;
  assert.equal(event.component.getFirstPropertyValue('url'), expectedUrl);
});

test('the feed excludes notes, agendas and the meetings of other users', async (t) => {
  const { app, ruth, meeting, fetchFeed } = await setUpFeed(t);
  const expectedText = (await fetchFeed()).text;
  await ruth.put(`/occurrences/${meeting.occurrenceId}/note`, { body: 'Private', baseVersion: 0 });
  await addAgendaItems(ruth, meeting.id, null, ['Boiler']);
  await createMeeting(await app.createUser('David'), { title: 'Appraisal' });
  assert.equal((await fetchFeed()).text, expectedText);
});

test('replacing the feed invalidates only the previous URL', async (t) => {
  const { ruth, fetchFeed } = await setUpFeed(t);
  const { url } = await ruth.post('/me/calendar-feed');
  assert.equal((await fetchFeed()).status, 404);
  assert.equal((await fetchFeed(url)).status, 200);
});

test('deleting the feed invalidates its URL', async (t) => {
  const { ruth, fetchFeed } = await setUpFeed(t);
  await ruth.delete('/me/calendar-feed');
  assert.equal((await fetchFeed()).status, 404);
});

test('deactivating a user invalidates their feed URL', async (t) => {
  const { app, ruth, fetchFeed } = await setUpFeed(t);
  const admin = await app.createUser('Admin');
  await admin.patch(`/users/${ruth.id}`, { active: false });
  assert.equal((await fetchFeed()).status, 404);
});

test('GET /me/preferences reports an existing feed', async (t) => {
  const { ruth } = await setUpFeed(t);
  assert.equal((await ruth.get('/me/preferences')).calendarFeed, true);
});
