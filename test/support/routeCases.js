/** One valid request for every route, for the tests that must cover all of them. */
import { randomUUID } from 'node:crypto';
import { addAgendaItems } from './meetings.js';
import { startServerWithMeeting } from './teamFixture.js';
import { TIME_ZONE } from './testServer.js';

const ORGANISER = ['organiser'];
const MEMBERS = [...ORGANISER, 'participant'];
const SIGNED_IN = [...MEMBERS, 'formerParticipant', 'outsider', 'admin'];
export const ALL_ROLES = [...SIGNED_IN, 'signedOut'];

/** Starts a test server with a client for each of ALL_ROLES and one record of each kind. */
export async function startRouteFixture(t, options) {
  const server = await startServerWithMeeting(t, options);
  const { organiser, meeting, occurrenceId, createUser } = server;
  const formerParticipant = await createUser('Fran');
  const formerParticipantPath = `/meetings/${meeting.id}/participants/${formerParticipant.id}`;
  await organiser.put(formerParticipantPath);
  const actionItem = await organiser.post('/action-items', {
    occurrenceId,
    title: 'Book the hall',
    assigneeId: formerParticipant.id,
  });
  await organiser.delete(formerParticipantPath);

  const invitation = { id: randomUUID(), email: 'guest@example.org' };
  await organiser.post(`/meetings/${meeting.id}/invitations`, invitation);
  const [agendaItem] = await addAgendaItems(organiser, meeting.id, occurrenceId, ['Budget']);
  const feed = await organiser.post('/me/calendar-feed');

  return {
    ...server,
    formerParticipant,
    outsider: await createUser('Olly'),
    admin: await createUser('Admin'),
    signedOut: server.anonymousClient,
    actionItem,
    agendaItem,
    invitation,
    template: await organiser.post('/templates', { name: 'Staff', items: ['Prayer'] }),
    feedSecret: /([^/]+)\.ics$/.exec(feed.url)[1],
  };
}

const buildEmptyRequest = () => ({});
const buildMeetingRequest = ({ meeting }) => ({ params: { id: meeting.id } });
const buildOccurrenceRequest = ({ occurrenceId }) => ({ params: { id: occurrenceId } });

/** Rows of [route, roles that may call it, function from the fixture to the request]. */
const ROUTE_TABLE = [
  ['GET /health', ALL_ROLES, buildEmptyRequest],
  ['POST /auth/code', ALL_ROLES, () => ({ body: { email: `${randomUUID()}@stmarks.example` } })],
  [
    'POST /auth/session',
    ALL_ROLES,
    async ({ requestCode }) => {
      const email = `${randomUUID()}@stmarks.example`;
      return { body: { email, code: await requestCode(email) } };
    },
  ],
  ['DELETE /auth/session', SIGNED_IN, buildEmptyRequest],

  ['GET /me', SIGNED_IN, buildEmptyRequest],
  ['PATCH /me', SIGNED_IN, () => ({ body: { displayName: 'Renamed' } })],
  ['GET /me/export', SIGNED_IN, buildEmptyRequest],
  ['GET /me/preferences', SIGNED_IN, buildEmptyRequest],
  ['PATCH /me/preferences', SIGNED_IN, () => ({ body: { reminders: false } })],
  ['POST /me/calendar-feed', SIGNED_IN, buildEmptyRequest],
  ['DELETE /me/calendar-feed', SIGNED_IN, buildEmptyRequest],
  [
    'GET /calendar/:secret.ics',
    ALL_ROLES,
    ({ feedSecret }) => ({ params: { secret: feedSecret } }),
  ],

  ['GET /users', SIGNED_IN, buildEmptyRequest],
  ['GET /team', ['admin'], buildEmptyRequest],
  ['POST /users', ['admin'], () => ({ body: { email: 'new@example.org', displayName: 'New' } })],
  [
    'PATCH /users/:id',
    ['admin'],
    ({ outsider }) => ({ params: { id: outsider.id }, body: { active: false } }),
  ],

  [
    'GET /occurrences',
    SIGNED_IN,
    () => ({ query: { from: '2027-03-01T00:00:00Z', to: '2027-04-01T00:00:00Z' } }),
  ],
  ['GET /occurrences/:id', MEMBERS, buildOccurrenceRequest],
  ['DELETE /occurrences/:id', ORGANISER, buildOccurrenceRequest],
  ['POST /occurrences/:id/restore', ORGANISER, buildOccurrenceRequest],
  ['POST /occurrences/:id/carry-over', ORGANISER, buildOccurrenceRequest],
  ['POST /occurrences/:id/recap', ORGANISER, buildOccurrenceRequest],
  [
    'PUT /occurrences/:id/note',
    MEMBERS,
    ({ occurrenceId }) => ({ params: { id: occurrenceId }, body: { body: 'Hi', baseVersion: 0 } }),
  ],
  [
    'PUT /occurrences/:id/agenda/:itemId/done',
    MEMBERS,
    ({ occurrenceId, agendaItem }) => ({
      params: { id: occurrenceId, itemId: agendaItem.id },
      body: { done: true },
    }),
  ],
  [
    'PUT /occurrences/:id/agenda/:itemId/outcome',
    ORGANISER,
    ({ occurrenceId, agendaItem }) => ({
      params: { id: occurrenceId, itemId: agendaItem.id },
      body: { text: 'Agreed' },
    }),
  ],

  ['GET /meetings', SIGNED_IN, () => ({ query: { deleted: 'true' } })],
  [
    'POST /meetings',
    SIGNED_IN,
    ({ participant }) => ({
      body: {
        title: 'Council',
        startAt: '2027-03-03T19:00:00-06:00',
        durationMin: 90,
        timeZone: TIME_ZONE,
        recurrence: 'monthly',
        participantIds: [participant.id],
      },
    }),
  ],
  ['GET /meetings/:id', MEMBERS, buildMeetingRequest],
  [
    'PUT /meetings/:id',
    ORGANISER,
    ({ meeting, occurrenceId }) => ({
      params: { id: meeting.id },
      body: { scope: 'all', occurrenceId, title: 'Renamed' },
    }),
  ],
  ['DELETE /meetings/:id', ORGANISER, buildMeetingRequest],
  ['POST /meetings/:id/restore', ORGANISER, buildMeetingRequest],
  [
    'PUT /meetings/:id/organiser',
    ORGANISER,
    ({ meeting, participant }) => ({
      params: { id: meeting.id },
      body: { userId: participant.id },
    }),
  ],
  [
    'PUT /meetings/:id/participants/:userId',
    ORGANISER,
    ({ meeting, outsider }) => ({ params: { id: meeting.id, userId: outsider.id } }),
  ],
  [
    'DELETE /meetings/:id/participants/:userId',
    ORGANISER,
    ({ meeting, participant }) => ({ params: { id: meeting.id, userId: participant.id } }),
  ],
  [
    'POST /meetings/:id/invitations',
    ORGANISER,
    ({ meeting }) => ({ params: { id: meeting.id }, body: { email: 'new@example.org' } }),
  ],
  [
    'DELETE /meetings/:id/invitations/:invitationId',
    ORGANISER,
    ({ meeting, invitation }) => ({ params: { id: meeting.id, invitationId: invitation.id } }),
  ],
  [
    'POST /meetings/:id/agenda',
    ORGANISER,
    ({ meeting, occurrenceId }) => ({
      params: { id: meeting.id },
      body: { occurrenceId, items: [{ id: randomUUID(), title: 'Rota' }] },
    }),
  ],
  [
    'PUT /meetings/:id/agenda/order',
    ORGANISER,
    ({ meeting, occurrenceId, agendaItem }) => ({
      params: { id: meeting.id },
      body: { occurrenceId, itemIds: [agendaItem.id] },
    }),
  ],
  [
    'PATCH /meetings/:id/agenda/:itemId',
    ORGANISER,
    ({ meeting, agendaItem }) => ({
      params: { id: meeting.id, itemId: agendaItem.id },
      body: { title: 'Renamed' },
    }),
  ],
  [
    'DELETE /meetings/:id/agenda/:itemId',
    ORGANISER,
    ({ meeting, agendaItem }) => ({ params: { id: meeting.id, itemId: agendaItem.id } }),
  ],

  ['GET /action-items', SIGNED_IN, () => ({ query: { assignee: 'me', status: 'done' } })],
  [
    'POST /action-items',
    ORGANISER,
    ({ occurrenceId, participant }) => ({
      body: { occurrenceId, title: 'Order candles', assigneeId: participant.id },
    }),
  ],
  [
    'PATCH /action-items/:id',
    // The former participant is this item's assignee.
    [...ORGANISER, 'formerParticipant'],
    ({ actionItem }) => ({ params: { id: actionItem.id }, body: { status: 'done' } }),
  ],
  ['DELETE /action-items/:id', ORGANISER, ({ actionItem }) => ({ params: { id: actionItem.id } })],

  ['GET /templates', SIGNED_IN, buildEmptyRequest],
  ['POST /templates', SIGNED_IN, () => ({ body: { name: 'Council', items: ['Minutes'] } })],
  [
    'PATCH /templates/:id',
    ORGANISER,
    ({ template }) => ({ params: { id: template.id }, body: { items: ['Diary'] } }),
  ],
  ['DELETE /templates/:id', ORGANISER, ({ template }) => ({ params: { id: template.id } })],

  ['GET /search', SIGNED_IN, () => ({ query: { q: 'budget' } })],
];

/**
 * `buildRequest(fixture)` resolves to `{ params, query, body }`, and `sendRequest(client, request)`
 * resolves to the response.
 */
export const ROUTE_CASES = ROUTE_TABLE.map(([name, allowedRoles, buildRequest]) => {
  const [method, pathPattern] = name.split(' ');
  function sendRequest(client, { params, query, body }) {
    const path = pathPattern.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]));
    return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
  }
  return { name, method, allowedRoles, buildRequest, sendRequest };
});
