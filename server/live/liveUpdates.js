import { Server } from 'socket.io';
import { listParticipantIds } from '../access/participants.js';
import { UnauthorizedError } from '../api/errors.js';
import { isSessionValid } from '../users/sessions.js';

/**
 * Attaches the live update server to `httpServer`. An update names the data to refetch and contains
 * none of it. There are no subscriptions: recipients are authorised each time an update is sent.
 */
export function attachLiveUpdates(httpServer, { api, events, log }) {
  const io = new Server(httpServer, {
    path: '/api/live',
    transports: ['websocket'],
    serveClient: false,
    // A client sends only its token.
    maxHttpBufferSize: 1000,
    connectTimeout: 10_000,
  });

  io.use((socket, next) => {
    try {
      socket.data.session = api.authenticate(socket.handshake.auth.token);
      next(socket.data.session ? undefined : new UnauthorizedError());
    } catch (error) {
      log.error({ err: error }, 'live connection failed');
      // The client reconnects after a closed transport, but not after next(error).
      socket.conn.close();
    }
  });

  const listSockets = () => [...io.of('/').sockets.values()];
  const listUserSockets = (userIds) =>
    listSockets().filter(({ data }) => userIds.includes(data.session.user.id));

  // A request can emit the same event several times, but a socket receives each update once.
  const sentKeysByContext = new WeakMap();

  function sendUpdate(context, sockets, update) {
    const sentKeys = sentKeysByContext.get(context) ?? new Set();
    sentKeysByContext.set(context, sentKeys);
    for (const socket of sockets) {
      const key = socket.id + JSON.stringify(update);
      if (sentKeys.has(key)) continue;
      sentKeys.add(key);
      if (isSessionValid(context, socket.data.session.tokenHash)) socket.emit('changed', update);
      else socket.disconnect(true);
    }
  }

  events.onAfterCommit('meetingChanged', ({ seriesId, userIds = [] }, context) => {
    const participantIds = listParticipantIds(context, seriesId);
    sendUpdate(context, listUserSockets(participantIds), { topic: 'meeting', seriesId });
    // An affected non-participant is told to refetch their own lists, without the seriesId.
    const nonParticipantIds = userIds.filter((id) => !participantIds.includes(id));
    sendUpdate(context, listUserSockets(nonParticipantIds), { topic: 'access' });
  });
  events.onAfterCommit('noteSaved', ({ occurrenceId, ownerId }, context) => {
    sendUpdate(context, listUserSockets([ownerId]), { topic: 'note', occurrenceId });
  });
  events.onAfterCommit('templatesChanged', ({ ownerId }, context) => {
    sendUpdate(context, listUserSockets([ownerId]), { topic: 'templates' });
  });
  events.onAfterCommit('userChanged', (payload, context) => {
    sendUpdate(context, listSockets(), { topic: 'users' });
  });
  events.onAfterCommit('sessionsEnded', ({ tokenHashes }) => {
    for (const socket of listSockets()) {
      if (tokenHashes.includes(socket.data.session.tokenHash)) socket.disconnect(true);
    }
  });

  return io;
}
