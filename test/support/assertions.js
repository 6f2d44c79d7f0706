import assert from 'node:assert/strict';

/** Asserts that `response` is an API error with `status` and, if given, a matching message. */
export function assertError(response, status, messagePattern = /./) {
  assert.equal(response.status, status, JSON.stringify(response.body));
  assert.match(response.body.error.message, messagePattern);
}

/** Asserts that `response` is a 400 with a message for `fieldName`. */
export function assertFieldError(response, fieldName, messagePattern = /./) {
  assertError(response, 400);
  assert.match(response.body.error.fields[fieldName], messagePattern);
}
