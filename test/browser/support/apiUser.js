import { STAFF_DOMAIN } from '../../support/process.js';
import { TIME_ZONE } from './clock.js';

/** Two hours after START_TIME. */
const DEFAULT_MEETING = {
  title: 'Staff meeting',
  startAt: '2027-03-09T10:00:00-06:00',
  durationMin: 60,
  timeZone: TIME_ZONE,
  recurrence: 'none',
};

/**
 * Signs `localPart`@STAFF_DOMAIN in through the API. Returns `{ token, user, request }` with the
 * calls that set up and read back a test's state. Their `meeting` is a result of `createMeeting`
 * or `getNextOccurrence`, and stands for its `occurrenceId`.
 */
export async function createApiUser(server, localPart, displayName) {
  const session = await server.signIn(`${localPart}@${STAFF_DOMAIN}`, displayName);
  const { request, user } = session;
  const getDetail = (meeting) => request('GET', `/occurrences/${meeting.occurrenceId}`);
  const selectOccurrence = (meeting, occurrenceId) => ({
    ...meeting,
    occurrenceId,
    path: `/meetings/${occurrenceId}`,
  });

  async function addAgendaItems(meeting, titles, { repeats = false } = {}) {
    const { items } = await request('POST', `/meetings/${meeting.id}/agenda`, {
      occurrenceId: repeats ? null : meeting.occurrenceId,
      items: titles.map((title) => ({ title })),
    });
    return items;
  }

  /** Returns the Meeting, plus its app URL as `path` and its AgendaItems as `agenda`. */
  async function createMeeting({ agenda, participants = [], ...fields } = {}) {
    const participantIds = participants.map((participant) => participant.user.id);
    const body = { ...DEFAULT_MEETING, ...fields, participantIds };
    const meeting = await request('POST', '/meetings', body);
    const items = agenda ? await addAgendaItems(meeting, agenda) : [];
    return { ...selectOccurrence(meeting, meeting.occurrenceId), agenda: items };
  }

  async function saveNote(meeting, body) {
    const baseVersion = (await getDetail(meeting)).note.version;
    return request('PUT', `/occurrences/${meeting.occurrenceId}/note`, { body, baseVersion });
  }

  return {
    ...session,
    origin: server.url,
    createMeeting,
    addAgendaItems,
    saveNote,
    getDetail,
    createActionItem: ({ occurrenceId }, fields) =>
      request('POST', '/action-items', { occurrenceId, assigneeId: user.id, ...fields }),
    tickAgendaItem: ({ occurrenceId }, item) =>
      request('PUT', `/occurrences/${occurrenceId}/agenda/${item.id}/done`, { done: true }),
    getNextOccurrence: async (meeting) =>
      selectOccurrence(meeting, (await getDetail(meeting)).nextId),
    getNoteBody: async (meeting) => (await getDetail(meeting)).note.body,
    getAgendaTitles: async (meeting) => (await getDetail(meeting)).agenda.map(({ title }) => title),
    getTickedTitles: async (meeting) =>
      (await getDetail(meeting)).agenda.filter(({ done }) => done).map(({ title }) => title),
  };
}
