import { expect, test } from './support/fixtures.js';
import { replaceNextResponse } from './support/network.js';
import { getNoteField, getRow, getSearchField, getSection, openApp } from './support/screens.js';

const NOTE_TEXT = 'Joan is in hospital';
const SEARCH_TEXT = 'safeguarding';

/** An envelope is lines of JSON. The event is the one with an exception. */
const parseEvent = ({ body }) =>
  body
    .split('\n')
    .map((line) => JSON.parse(line))
    .find(({ exception }) => exception);

async function expectAnonymousReport(crashListener, apiUser, expectedType) {
  await expect.poll(() => crashListener.requests).not.toEqual([]);
  const [exception] = parseEvent(crashListener.requests[0]).exception.values;
  expect(exception.type).toBe(expectedType);
  expect(exception.stacktrace.frames).toContainEqual(
    expect.objectContaining({ filename: expect.stringMatching(/index-\w+\.js$/) }),
  );

  const { token, user } = apiUser;
  const receivedText = JSON.stringify(crashListener.requests);
  for (const secret of [
    NOTE_TEXT,
    SEARCH_TEXT,
    token,
    user.email,
    user.displayName,
    '/meetings/',
  ]) {
    expect(receivedText).not.toContain(secret);
  }
}

test.beforeEach(async ({ page, crashListener, ruth }) => {
  await ruth.createMeeting({ title: SEARCH_TEXT });
  await openApp(page, ruth, '/search');
  await getSearchField(page).fill(SEARCH_TEXT);
  await getRow(getSection(page, 'Meetings'), SEARCH_TEXT).click();
  // Sentry loads lazily, and then installs the global error handler.
  await page.waitForFunction(() => window.onerror);
  crashListener.requests.length = 0;
});

test('a crash in a note save is reported without private data', async ({
  page,
  consoleMonitor,
  crashListener,
  ruth,
}) => {
  consoleMonitor.allowErrors(/^TypeError/);
  await replaceNextResponse(page, '**/note', { json: { body: [NOTE_TEXT], version: 1 } });

  await getNoteField(page).fill(NOTE_TEXT);

  await expectAnonymousReport(crashListener, ruth, 'TypeError');
});

test('an uncaught error that quotes a note is reported without its message', async ({
  page,
  consoleMonitor,
  crashListener,
  ruth,
}) => {
  consoleMonitor.allowErrors(/^Uncaught RangeError/);
  await page.evaluate((message) => {
    crypto.randomUUID = () => {
      throw new RangeError(message);
    };
  }, `Cannot save "${NOTE_TEXT}" for ${ruth.user.email} with ${ruth.token}`);

  await getNoteField(page).fill(NOTE_TEXT);

  await expectAnonymousReport(crashListener, ruth, 'RangeError');
});
