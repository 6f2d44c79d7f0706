import { Server } from 'socket.io';
import { listParticipants } from '../access/participants.js';
import { UnauthorizedError } from '../api/errors.js';
import { isSessionLive } from '../users/sessions.js';

/**
 * Tells open apps what to refresh, and never what changed: they read that through the API, under
 * its rules. Nobody subscribes to anything, so who hears an update is decided as it is sent.
 */
export function serveLiveUpdates(httpServer, { api, events, log }) {
  const io = new Server(httpServer, {
    path: '/api/live',
    transports: ['websocket'],
    serveClient: false,
    // An app sends nothing but its token.
    maxHttpBufferSize: 1000,
    connectTimeout: 10_000,
  });
  const sockets = () => [...io.of('/').sockets.values()];

  io.use((socket, next) => {
    try {
      socket.data.session = api.authenticate(socket.handshake.auth.token);
      next(socket.data.session ? undefined : new UnauthorizedError());
    } catch (error) {
      log.error({ err: error }, 'live connection failed');
      // Unlike a refusal, a dropped connection makes the app try again.
      socket.conn.close();
    }
  });

  const toldByCall = new WeakMap();

  /** Sends an update to the users whom `hears` picks, once however often one call repeats it. */
  function tell(call, update, hears) {
    const told = toldByCall.get(call) ?? new Set();
    toldByCall.set(call, told);
    for (const socket of sockets().filter(({ data }) => hears(data.session.user.id))) {
      const key = socket.id + JSON.stringify(update);
      if (told.has(key)) continue;
      told.add(key);
      if (isSessionLive(call, socket.data.session.tokenHash)) socket.emit('changed', update);
      else socket.disconnect(true);
    }
  }

  events.onAfterCommit('meetingChanged', ({ seriesId, userIds = [] }, call) => {
    const inside = new Set(listParticipants(call, seriesId).map(({ id }) => id));
    tell(call, { topic: 'meeting', seriesId }, (id) => inside.has(id));
    // Someone outside the meeting learns only that their own lists have changed.
    tell(call, { topic: 'access' }, (id) => userIds.includes(id) && !inside.has(id));
  });
  events.onAfterCommit('noteSaved', ({ occurrenceId, ownerId }, call) => {
    tell(call, { topic: 'note', occurrenceId }, (id) => id === ownerId);
  });
  events.onAfterCommit('templatesChanged', ({ ownerId }, call) => {
    tell(call, { topic: 'templates' }, (id) => id === ownerId);
  });
  events.onAfterCommit('userChanged', (fact, call) => tell(call, { topic: 'users' }, () => true));
  events.onAfterCommit('sessionsEnded', ({ tokenHashes }) => {
    for (const socket of sockets()) {
      if (tokenHashes.includes(socket.data.session.tokenHash)) socket.disconnect(true);
    }
  });

  return io;
}
