import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import set from 'lodash/set.js';
import { routes } from '../../server/routes.js';
import { assertError } from '../support/assertions.js';
import { dumpDatabase, runAndRollBack } from '../support/database.js';
import { ROUTE_CASES, startRouteFixture } from '../support/routeCases.js';
import { startTestServer } from '../support/testServer.js';

const EDGE_CASE_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 1e308, [], [[null]], {}, { toString: 1, length: 1e9 }],
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b"c',
    '\ud83d',
    '__proto__',
    `'%"\\;--`,
    'a\r\nb',
    'x'.repeat(2001),
  ],
  ...['2027-02-30', '2000-01-01', '2100-12-31', '0001-01-01T00:00:00Z'],
  ...['2000-01-01T00:00:00+14:00', '2100-12-31T23:59:59.999-12:00'],
  '00000000-0000-4000-8000-000000000000',
];
const RANDOM_VALUE_COUNT = 5;

function listNestedPaths(value, path) {
  if (typeof value !== 'object') return [path];
  return [
    path,
    ...Object.keys(value).flatMap((key) => listNestedPaths(value[key], [...path, key])),
  ];
}

/** Reads the field names from the route's schemas, so that optional fields are covered too. */
function listFieldPaths(route, { params = {}, body = {} }) {
  return [
    ...Object.keys(params).map((key) => ['params', key]),
    ...Object.keys(route.query?.shape ?? {}).map((key) => ['query', key]),
    ...Object.keys(route.body?.shape ?? {}).flatMap((key) =>
      listNestedPaths(body[key], ['body', key]),
    ),
  ];
}

function replaceField(request, fieldPath, value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  const fieldValue = fieldPath[0] === 'body' ? value : text.toWellFormed();
  return set(structuredClone(request), fieldPath, fieldValue);
}

describe('no value in any field gets a 5xx, and a 4xx stores nothing', () => {
  for (const [seed, { name, allowedRoles, buildRequest, sendRequest }] of ROUTE_CASES.entries()) {
    const route = routes.find(({ method, path }) => `${method} ${path}` === name);
    if (!route.query && !route.body && !route.path.includes(':')) continue;

    test(name, async (t) => {
      const fixture = await startRouteFixture(t);
      const { db, meeting, occurrenceId, agendaItem, outsider } = fixture;
      const validRequest = await buildRequest(fixture);
      const initialRows = dumpDatabase(db);
      const fieldPaths = listFieldPaths(route, validRequest);
      const values = [
        ...EDGE_CASE_VALUES,
        ...[meeting.id, occurrenceId, `${occurrenceId}99999999999`, agendaItem.id, outsider.id],
        ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: RANDOM_VALUE_COUNT }),
      ];
      assert.notEqual(fieldPaths.length, 0);

      async function checkValue(fieldPath, value) {
        const request = replaceField(validRequest, fieldPath, value);
        const { ok, status, body } = await sendRequest(fixture[allowedRoles[0]], request);
        const label = `${fieldPath.join('.')} = ${JSON.stringify(value)} got ${status}`;
        assert.ok(status < 500, label);
        // A wrong code is the one error that is stored, as a count towards the lockout.
        if (ok || body.error.code === 'wrong_code') return;
        assert.deepEqual(dumpDatabase(db), initialRows, label);
      }

      for (const fieldPath of fieldPaths) {
        for (const value of values) await runAndRollBack(db, () => checkValue(fieldPath, value));
      }
    });
  }
});

test('every query and body schema exposes its fields to the test above', () => {
  const schemas = routes.flatMap(({ query, body }) => [query, body]).filter(Boolean);
  assert.ok(schemas.every((schema) => schema.shape));
});

describe('a malformed request gets a 400', () => {
  const requests = [
    ['truncated JSON', 'PATCH', '/me', '{"displayName":'],
    ['a null body', 'PATCH', '/me', 'null'],
    ['an array body', 'PATCH', '/me', '[]'],
    ['no body', 'PATCH', '/me'],
    ['an invalid notify flag', 'PATCH', '/me?notify=perhaps', { displayName: 'Ruth' }],
    ['invalid percent-encoding in the path', 'GET', '/meetings/%E0%A4%A'],
    ['a repeated query parameter', 'GET', '/search?q=one&q=two'],
  ];
  for (const [name, method, path, body] of requests) {
    test(name, async (t) => {
      const { createUser } = await startTestServer(t);
      const client = await createUser('Ruth');
      assertError(await client.send(method, path, body), 400);
    });
  }
});
