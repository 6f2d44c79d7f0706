import axios from 'axios';
import { createEndpoints } from './apiEndpoints';
import { ApiError, OFFLINE_MESSAGE } from './apiError';

const TIMEOUT_MS = 15_000;
const TIMEOUT_MESSAGE = 'The server took too long to answer';
const SERVER_ERROR_MESSAGE = 'The server has a problem. Try again in a moment.';

/**
 * Creates the API client. A client is bound to one `token`, so one user's change can never be sent
 * as another's. Every call resolves to the response body or rejects with an ApiError.
 */
export function createApi({ serverUrl, token, onUnauthorized, onReachable, ...axiosOptions }) {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...axiosOptions,
  });

  /** Without a `message`, the cause is a connection failure. */
  function throwUnreachable(message) {
    onReachable(false);
    throw new ApiError(0, message ?? OFFLINE_MESSAGE, { isOffline: !message });
  }

  async function sendRequest(method, url, body, params) {
    const { status, headers, data } = await http
      .request({ method, url, params, data: body })
      .catch(({ code }) => throwUnreachable(code === 'ETIMEDOUT' ? TIMEOUT_MESSAGE : null));

    // The server sends JSON or an attachment. Any other body is from a captive portal or a proxy.
    const isSuccess = status < 300 && (typeof data === 'object' || headers['content-disposition']);
    if (!isSuccess && !data?.error?.message) {
      throwUnreachable(status === 500 ? SERVER_ERROR_MESSAGE : null);
    }

    onReachable(true);
    if (isSuccess) return data;
    if (status === 401) onUnauthorized?.();
    throw new ApiError(status, data.error.message, { fields: data.error.fields, note: data.note });
  }

  /** Subscribes to live updates. Resolves to the unsubscribe function. */
  async function subscribeToUpdates({ onUpdate, onConnect }) {
    const { io } = await import('socket.io-client');
    const socket = io(serverUrl, {
      path: '/api/live',
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    socket.on('changed', onUpdate).on('connect', onConnect);
    // The server disconnects when the session ends. The refetch that follows receives the 401.
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') onUpdate({ topic: 'access' });
    });
    return () => socket.close();
  }

  return { ...createEndpoints(sendRequest), subscribeToUpdates };
}
