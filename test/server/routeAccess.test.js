import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { routes } from '../../server/routes.js';
import { dumpDatabase } from '../support/database.js';
import { ALL_ROLES, ROUTE_CASES, startRouteFixture } from '../support/routeCases.js';

test('the table has every route of the API', () => {
  const expected = routes.map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(ROUTE_CASES.map(({ name }) => name).sort(), expected.sort());
});

describe('a route accepts only its roles, and stores nothing for the others', () => {
  for (const { name, allowedRoles, buildRequest, sendRequest } of ROUTE_CASES) {
    test(`${name}: ${allowedRoles.join(', ')}`, async (t) => {
      const fixture = await startRouteFixture(t);
      const sendAs = async (role) => sendRequest(fixture[role], await buildRequest(fixture));
      const initialRows = dumpDatabase(fixture.db);

      for (const role of ALL_ROLES.filter((each) => !allowedRoles.includes(each))) {
        const { status, body } = await sendAs(role);
        const expected = role === 'signedOut' ? [401, 'Please sign in'] : [403, 'No access'];
        assert.deepEqual([role, status, body.error?.message], [role, ...expected]);
      }
      assert.deepEqual(dumpDatabase(fixture.db), initialRows);

      for (const role of allowedRoles) {
        const { ok, status, text } = await sendAs(role);
        assert.ok(ok, `${role} got ${status} ${text}`);
      }
    });
  }
});
