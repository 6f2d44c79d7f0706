import { createMeeting } from './meetings.js';
import { startTestServer } from './testServer.js';

/**
 * Starts a test server with a weekly `meeting` whose `organiser` is Ruth and whose other
 * `participant` is Sam. `occurrenceId` is its first occurrence, on Tuesday 2 March 2027.
 */
export async function startServerWithMeeting(t, options) {
  const server = await startTestServer(t, options);
  const organiser = await server.createUser('Ruth');
  const participant = await server.createUser('Sam');
  const meeting = await createMeeting(organiser, { participantIds: [participant.id] });
  return { ...server, organiser, participant, meeting, occurrenceId: meeting.occurrenceId };
}
