import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/time.js';
import { assertError } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';

const STAFF_EMAIL = 'ruth@stmarks.example';
const UNKNOWN_EMAIL = 'stranger@example.org';

const submitCode = (server, code, email = STAFF_EMAIL) =>
  server.anonymousClient.send('POST', '/auth/session', { email, code });

async function submitWrongCodes(server, count, email) {
  for (let index = 0; index < count; index++) {
    assertError(await submitCode(server, 'wrong', email), 401);
  }
}

async function submitNewCode(server) {
  return submitCode(server, await server.requestCode(STAFF_EMAIL));
}

describe('allowed addresses', () => {
  test('an address at a staff domain gets an account with no name', async (t) => {
    const server = await startTestServer(t);
    const { user } = (await submitNewCode(server)).body;
    const expected = { email: STAFF_EMAIL, displayName: '', isAdmin: false, active: true };
    assert.deepEqual(user, { id: user.id, ...expected });
  });

  test('an address in ADMIN_EMAILS signs in as an administrator', async (t) => {
    const server = await startTestServer(t, { env: { ADMIN_EMAILS: 'Vicar@Example.org' } });
    assert.equal((await server.signIn('vicar@example.org')).isAdmin, true);
  });

  const externalEmails = [
    UNKNOWN_EMAIL,
    'a@notstmarks.example',
    'a@sub.stmarks.example',
    'a%example.org@stmarks.example',
    'example.org!a@stmarks.example',
  ];
  for (const email of externalEmails) {
    test(`${email} gets no code`, async (t) => {
      const server = await startTestServer(t);
      assert.equal(await server.requestCode(email), undefined);
    });
  }

  test('allowed and unknown addresses get the same response', async (t) => {
    const { anonymousClient } = await startTestServer(t);
    for (const email of [STAFF_EMAIL, UNKNOWN_EMAIL]) {
      const { status, text } = await anonymousClient.send('POST', '/auth/code', { email });
      assert.deepEqual({ status, text }, { status: 202, text: '{}' });
    }
  });

  test('an injected isAddressAllowed replaces the rule', async (t) => {
    const server = await startTestServer(t, { isAddressAllowed: () => true });
    assert.equal((await server.signIn(UNKNOWN_EMAIL)).email, UNKNOWN_EMAIL);
  });

  test('case and surrounding spaces do not create a second account', async (t) => {
    const server = await startTestServer(t);
    const first = await server.signIn(STAFF_EMAIL);
    const second = await server.signIn('  Ruth@StMarks.EXAMPLE ');
    assert.equal(second.id, first.id);
  });
});

describe('codes', () => {
  test('a code works once', async (t) => {
    const server = await startTestServer(t);
    const code = await server.requestCode(STAFF_EMAIL);
    assert.equal((await submitCode(server, code)).status, 200);
    assertError(await submitCode(server, code), 401, /wrong or has expired/);
  });

  test('spaces in a code are ignored', async (t) => {
    const server = await startTestServer(t);
    const code = await server.requestCode(STAFF_EMAIL);
    const response = await submitCode(server, ` ${code.slice(0, 4)} ${code.slice(4)}\n`);
    assert.equal(response.status, 200);
  });

  test('a code expires after 10 minutes', async (t) => {
    const server = await startTestServer(t);
    const firstCode = await server.requestCode(STAFF_EMAIL);
    const secondCode = await server.requestCode(STAFF_EMAIL);
    server.clock.advance(10 * MINUTE_MS - 1);
    assert.equal((await submitCode(server, firstCode)).status, 200);
    server.clock.advance(1);
    assertError(await submitCode(server, secondCode), 401);
  });

  test('only the newest two codes work', async (t) => {
    const server = await startTestServer(t);
    const codes = [];
    for (let index = 0; index < 3; index++) codes.push(await server.requestCode(STAFF_EMAIL));
    const statuses = [];
    for (const code of codes) statuses.push((await submitCode(server, code)).status);
    assert.deepEqual(statuses, [401, 200, 200]);
  });

  test('a code does not work for another address', async (t) => {
    const server = await startTestServer(t);
    const code = await server.requestCode(STAFF_EMAIL);
    assertError(await submitCode(server, code, 'sam@stmarks.example'), 401);
  });

  test('neither the code nor the token is stored or logged', async (t) => {
    const server = await startTestServer(t);
    const code = await server.requestCode(STAFF_EMAIL);
    const { token } = (await submitCode(server, code)).body;
    await server.createClient(token).get('/me');
    for (const secret of [code, token]) {
      assert.equal(server.db.serialize().includes(secret), false);
      assert.equal(server.logLines.join('').includes(secret), false);
    }
  });
});

describe('lockout', () => {
  test('nine failures do not lock the address', async (t) => {
    const server = await startTestServer(t);
    await submitWrongCodes(server, 9);
    assert.equal((await submitNewCode(server)).status, 200);
  });

  test('ten failures in an hour reject even a new code for an hour', async (t) => {
    const server = await startTestServer(t);
    await submitWrongCodes(server, 9);
    server.clock.advance(50 * MINUTE_MS);
    await submitWrongCodes(server, 1);
    server.clock.advance(HOUR_MS - 1);
    assertError(await submitNewCode(server), 429, /10 in an hour/);
    server.clock.advance(1);
    assert.equal((await submitNewCode(server)).status, 200);
  });

  test('twenty failures in a day lock the address for a day', async (t) => {
    const server = await startTestServer(t);
    for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
      server.clock.advance(5 * HOUR_MS);
      await submitWrongCodes(server, 5);
    }
    server.clock.advance(DAY_MS - 1);
    assertError(await submitNewCode(server), 429, /20 in a day/);
    server.clock.advance(1);
    assert.equal((await submitNewCode(server)).status, 200);
  });

  test('an unknown address is locked like a known one', async (t) => {
    const server = await startTestServer(t);
    await submitWrongCodes(server, 10, UNKNOWN_EMAIL);
    assertError(await submitCode(server, 'wrong', UNKNOWN_EMAIL), 429);
  });

  test('a lockout affects no other address', async (t) => {
    const server = await startTestServer(t);
    await submitWrongCodes(server, 10, 'sam@stmarks.example');
    assert.equal((await submitNewCode(server)).status, 200);
  });
});

describe('sessions', () => {
  test('a token has 256 bits', async (t) => {
    const server = await startTestServer(t);
    const { token } = await server.signIn(STAFF_EMAIL);
    assert.equal(Buffer.from(token, 'base64url').length * 8, 256);
  });

  test('a session expires 30 days after its last use', async (t) => {
    const server = await startTestServer(t);
    const client = await server.signIn(STAFF_EMAIL);
    const statuses = [];
    for (const idleDays of [29, 29, 30]) {
      server.clock.advance(idleDays * DAY_MS);
      statuses.push((await client.send('GET', '/me')).status);
    }
    assert.deepEqual(statuses, [200, 200, 401]);
  });

  test('signing out ends only that session', async (t) => {
    const server = await startTestServer(t);
    const phone = await server.signIn(STAFF_EMAIL);
    const laptop = await server.signIn(STAFF_EMAIL);
    await phone.delete('/auth/session');
    assertError(await phone.send('GET', '/me'), 401);
    assert.equal((await laptop.send('GET', '/me')).status, 200);
  });

  test('signing out everywhere ends every session of that user only', async (t) => {
    const server = await startTestServer(t);
    const phone = await server.signIn(STAFF_EMAIL);
    const laptop = await server.signIn(STAFF_EMAIL);
    const colleague = await server.createUser('Sam');
    await phone.delete('/auth/session?everywhere=true');
    assertError(await phone.send('GET', '/me'), 401);
    assertError(await laptop.send('GET', '/me'), 401);
    assert.equal((await colleague.send('GET', '/me')).status, 200);
  });
});
