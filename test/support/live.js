import { io } from 'socket.io-client';

/** Connects to the live update server. Resolves to `{ socket, updates }`; `updates` keeps growing. */
export function connectLive(t, url, token) {
  const socket = io(url, {
    path: '/api/live',
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  t.after(() => socket.close());
  const updates = [];
  socket.on('changed', (update) => updates.push(update));
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({ socket, updates })).on('connect_error', reject);
  });
}

export async function waitForDisconnect(socket) {
  if (socket.connected) await new Promise((resolve) => socket.once('disconnect', resolve));
}
