/** Returns `request(method, route, body)`, which resolves to the JSON body or rejects unless 2xx. */
export const createApiClient = (url, token) => async (method, route, body) => {
  const response = await fetch(`${url}/api${route}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (response.ok) return response.json();
  throw new Error(`${method} ${route} returned ${response.status} ${await response.text()}`);
};

export const findSignInCode = (mail) => /^\d{8}$/m.exec(mail.text)?.[0];

/** Signs in with the code from `getCode(email)` and returns `{ token, user, request }`. */
export async function signInByCode({ url, getCode }, email, displayName) {
  const requestAnonymously = createApiClient(url);
  await requestAnonymously('POST', '/auth/code', { email });
  const code = await getCode(email);
  const session = await requestAnonymously('POST', '/auth/session', { email, code });
  const request = createApiClient(url, session.token);
  const user = displayName ? await request('PATCH', '/me', { displayName }) : session.user;
  return { token: session.token, user, request };
}
