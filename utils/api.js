import axios from 'axios';
import { apiCalls } from './apiCalls';
import { ApiError, OFFLINE } from './apiError';

const TIMEOUT_MS = 15_000;
const TOO_SLOW = 'The server took too long to answer';
const BROKEN = 'The server has a problem. Try again in a moment.';

/**
 * The app's only way to the server. An api keeps one `token` for life, so a change made by one
 * person can never be sent as the next. Every call gives the reply's body or throws an ApiError.
 */
export function createApi({ serverUrl, token, onUnauthorized, onReachable, ...axiosOptions }) {
  const http = axios.create({
    baseURL: `${serverUrl}/api`,
    timeout: TIMEOUT_MS,
    timeoutErrorMessage: TOO_SLOW,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...axiosOptions,
  });

  function noAnswer(message) {
    onReachable(false);
    return new ApiError(0, message);
  }

  async function request(method, url, body, params) {
    const { status, headers, data } = await http
      .request({ method, url, params, data: body })
      .catch(({ message }) => Promise.reject(noAnswer(message === TOO_SLOW ? TOO_SLOW : OFFLINE)));

    // Our server sends JSON or a file. Anything else is a Wi-Fi sign-in page, or a proxy by itself.
    const succeeded = status < 300 && (typeof data === 'object' || headers['content-disposition']);
    if (!succeeded && !data?.error?.message) throw noAnswer(status === 500 ? BROKEN : OFFLINE);

    onReachable(true);
    if (succeeded) return data;
    if (status === 401) onUnauthorized?.();
    throw new ApiError(status, data.error.message, { fields: data.error.fields, note: data.note });
  }

  /** Hears the server's live updates until the function that it gives is called. */
  async function listen({ onChange, onConnect }) {
    const { io } = await import('socket.io-client');
    const socket = io(serverUrl, {
      path: '/api/live',
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    socket.on('changed', onChange).on('connect', onConnect);
    // The server hangs up when a session ends, and the next call then finds out with a 401.
    socket.on('disconnect', (why) => why === 'io server disconnect' && onChange({ topic: 'access' }));
    return () => socket.close();
  }

  return { ...apiCalls(request), listen };
}
