import assert from 'node:assert/strict';
import { startTestServer, TIME_ZONE } from './testServer.js';

/** Weekly on Tuesdays at 09:00 in Chicago, from 2 March 2027. */
export const DEFAULT_MEETING = {
  title: 'Staff meeting',
  startAt: '2027-03-02T09:00:00-06:00',
  durationMin: 60,
  timeZone: TIME_ZONE,
  recurrence: 'weekly',
};

export const createMeeting = (client, overrides) =>
  client.post('/meetings', { ...DEFAULT_MEETING, ...overrides });

/** Lists occurrences from `fromDate` up to but excluding `toDate`, both at 00:00 CST. */
export async function listOccurrences(client, fromDate, toDate, { includeCancelled = false } = {}) {
  const range = `from=${fromDate}T06:00:00Z&to=${toDate}T06:00:00Z`;
  const body = await client.get(`/occurrences?${range}&includeCancelled=${includeCancelled}`);
  return body.occurrences;
}

/** Adds one agenda item for each of `titles`. A null `occurrenceId` makes them repeat. */
export async function addAgendaItems(client, seriesId, occurrenceId, titles) {
  const items = titles.map((title) => ({ title }));
  return (await client.post(`/meetings/${seriesId}/agenda`, { occurrenceId, items })).items;
}

// The Swedish locale formats dates as ISO 8601. Intl keeps this independent of the server's code.
const localTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Formats an ISO instant as 'MM-DD HH:mm' in Chicago. */
export const formatLocalTime = (iso) => localTimeFormat.format(new Date(iso)).slice(5);

/**
 * Starts a server at `now` with one organiser and one meeting, built from `overrides`. The returned
 * helpers identify an occurrence in 2027 by its local date, 'MM-DD'.
 */
export async function setUpMeeting(t, { now, ...overrides } = {}) {
  const server = await startTestServer(t, { now });
  const organiser = await server.createUser('Ruth');
  const meeting = await createMeeting(organiser, overrides);
  const listYear = () =>
    listOccurrences(organiser, '2027-01-01', '2028-01-01', { includeCancelled: true });

  async function getOccurrenceId(date) {
    const occurrences = await listYear();
    const match = occurrences.find(({ startAt }) => formatLocalTime(startAt).startsWith(date));
    assert.ok(match, `expected an occurrence on ${date}`);
    return match.id;
  }

  /** Resolves to the response, whatever its status. */
  async function sendEdit(scope, date, changes) {
    const occurrenceId = await getOccurrenceId(date);
    return organiser.send('PUT', `/meetings/${meeting.id}`, { scope, occurrenceId, ...changes });
  }

  async function applyEdit(scope, date, changes) {
    const response = await sendEdit(scope, date, changes);
    assert.equal(response.status, 200, response.text);
    return response.body;
  }

  const getPath = async (date) => `/occurrences/${await getOccurrenceId(date)}`;

  return {
    ...server,
    organiser,
    meeting,
    getOccurrenceId,
    listYear,
    sendEdit,
    editThis: (date, changes) => applyEdit('this', date, changes),
    editAll: (date, changes) => applyEdit('all', date, changes),
    getDetail: async (date) => organiser.get(await getPath(date)),
    cancelOccurrence: async (date) => organiser.delete(await getPath(date)),
    writeNote: async (date, body) =>
      organiser.put(`${await getPath(date)}/note`, { body, baseVersion: 0 }),

    /** A null `date` adds repeating items. */
    addItems: async (date, titles) =>
      addAgendaItems(organiser, meeting.id, date && (await getOccurrenceId(date)), titles),

    /** Resolves to the first `count` occurrences, such as '03-09 09:00' or '03-16 09:00 cancelled'. */
    getSchedule: async (count) =>
      (await listYear())
        .slice(0, count)
        .map(
          ({ startAt, cancelled }) => formatLocalTime(startAt) + (cancelled ? ' cancelled' : ''),
        ),
  };
}
