/** The in-memory API fake: the real API client, over the real routes, with no sockets between. */
import { randomUUID } from 'node:crypto';
import mapKeys from 'lodash/mapKeys';
import { attachLiveUpdates } from '../../../server/live/liveUpdates';
import { authenticateToken } from '../../../server/users/sessions';
import { createApi } from '../../../utils/api';
import { createInMemoryServer } from '../../support/inMemoryServer';

const createErrorResponse = (status, message) => ({ status, body: { error: { message } } });

/**
 * What can happen to one request. A fault has any of:
 *
 *   isDropped       the request fails without reaching the server
 *   isResponseLost  the server handles the request, and then the connection fails
 *   response        returned instead of calling the server
 *   delayMs         the time before the response or failure reaches the client
 */
export const FAULTS = {
  dropRequest: { isDropped: true },
  loseResponse: { isResponseLost: true },
  serverError: { response: createErrorResponse(500, 'Something went wrong on the server') },
  rateLimit: { response: createErrorResponse(429, 'Too many requests') },
  unauthorized: { response: createErrorResponse(401, 'Please sign in') },
  captivePortal: { response: { status: 200, body: '<html>Accept the Wi-Fi terms</html>' } },
  badGateway: { response: { status: 502, body: '<html>Bad Gateway</html>' } },
};

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Creates one device's connection to `server`. `sockets` is the live update server's socket map. */
function createNetwork(server, sockets) {
  const requests = [];
  const subscribers = new Set();
  let isOnline = true;
  let getFault = () => null;

  async function adapter({ method, url, params, data, headers, timeout }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const request = { method, path: url, query: params, body: data && JSON.parse(data), token };
    requests.push(request);

    const fault = (isOnline ? getFault(request) : FAULTS.dropRequest) || {};
    const response = fault.isDropped ? null : (fault.response ?? server.handleRequest(request));
    if (fault.delayMs) await sleep(Math.min(fault.delayMs, timeout));
    if (fault.delayMs >= timeout) throw Object.assign(new Error('timeout'), { code: 'ETIMEDOUT' });
    if (fault.isDropped || fault.isResponseLost) throw new Error('Network Error');
    const responseHeaders = mapKeys(response.headers, (value, name) => name.toLowerCase());
    return { status: response.status, headers: responseHeaders, data: response.body };
  }

  async function subscribeToUpdates(token, subscriber) {
    const context = { db: server.db, settings: { adminEmails: [] }, now: Date.now() };
    const session = authenticateToken(context, token);
    const sendUpdate = (update) => isOnline && setTimeout(subscriber.onUpdate, 0, update);
    const socket = {
      id: randomUUID(),
      data: { session },
      emit: (eventName, update) => sendUpdate(update),
      disconnect() {
        unsubscribe();
        sendUpdate({ topic: 'access' });
      },
    };
    function unsubscribe() {
      sockets.delete(socket.id);
      subscribers.delete(subscriber);
    }

    if (session) {
      sockets.set(socket.id, socket);
      subscribers.add(subscriber);
      if (isOnline) setTimeout(subscriber.onConnect);
    }
    return unsubscribe;
  }

  return {
    /** Every request that the device has attempted. */
    requests,
    createApi: (options) => ({
      ...createApi({ serverUrl: '', adapter, ...options }),
      subscribeToUpdates: (subscriber) => subscribeToUpdates(options.token, subscriber),
    }),
    setOnline(value) {
      isOnline = value;
      if (isOnline) subscribers.forEach(({ onConnect }) => setTimeout(onConnect));
    },
    /** `selectFault(request)` returns the fault of each later request, or a falsy value for none. */
    setFaults(selectFault) {
      getFault = selectFault;
    },
    clearFaults() {
      getFault = () => null;
    },
  };
}

/** Creates an empty server on Jest's fake clock. */
export function createFakeBackend() {
  const server = createInMemoryServer({ clock: { now: () => Date.now() } });
  const { sockets } = attachLiveUpdates(undefined, { events: server.events }).of('/');

  return {
    ...server,
    createNetwork: () => createNetwork(server, sockets),

    /** Signs in `displayName`. Returns `{ token, user, api }`, whose `api` never has a fault. */
    createAccount(displayName) {
      const email = `${displayName.split(' ')[0].toLowerCase()}@stmarks.example`;
      const session = server.signIn(email, displayName);
      const options = { token: session.token, onReachable() {} };
      return { ...session, api: createNetwork(server, sockets).createApi(options) };
    },
  };
}
