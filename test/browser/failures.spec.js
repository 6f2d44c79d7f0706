import { getStatusPattern, NETWORK_FAILURE } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import { delayNextResponse, dropNextResponse, replaceNextResponse } from './support/network.js';
import {
  getButton,
  getField,
  getHeading,
  getRow,
  getSearchField,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/screens.js';

const MEETINGS_URL = '**/api/meetings';
const OCCURRENCES_URL = /\/api\/occurrences\?/;
const BUSY_RESPONSE = {
  status: 503,
  json: { error: { code: 'storage_busy', message: 'The server is busy' } },
};

async function listMeetingTitles(apiUser) {
  const range = 'from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z';
  const { occurrences } = await apiUser.request('GET', `/occurrences?${range}`);
  return occurrences.map(({ title }) => title);
}

test.describe('saving a new meeting', () => {
  test.beforeEach(async ({ page, ruth }) => {
    await openApp(page, ruth, '/new-meeting');
    await getField(page, 'Title').fill('Worship');
  });

  test('times out if the server never responds', async ({ page, consoleMonitor }) => {
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    await delayNextResponse(page, MEETINGS_URL);

    await pressButton(page, 'Save');

    // The browser times the request itself, so the test clock cannot shorten the 15 seconds.
    await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
    await expect(getButton(page, 'Retry')).toBeVisible();
  });

  test('keeps the input after a server error, whose banner can be dismissed', async ({
    page,
    consoleMonitor,
  }) => {
    consoleMonitor.allowErrors(getStatusPattern(503));
    await replaceNextResponse(page, MEETINGS_URL, BUSY_RESPONSE);

    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText('The server is busy');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await pressButton(page, 'Dismiss');
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(getField(page, 'Title')).toHaveValue('Worship');
  });

  test('is repeated by Retry even if a read has failed since', async ({
    page,
    consoleMonitor,
    ruth,
  }) => {
    consoleMonitor.allowErrors(getStatusPattern(503));
    await replaceNextResponse(page, MEETINGS_URL, BUSY_RESPONSE);
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Retry')).toBeVisible();
    const failedRead = page.waitForResponse((response) => response.status() === 503);
    await replaceNextResponse(page, OCCURRENCES_URL, BUSY_RESPONSE);
    await ruth.createMeeting();
    await (await failedRead).finished();

    await pressButton(page, 'Retry');

    await expect(getHeading(page, 'Worship')).toBeVisible();
  });

  test('P2 makes one meeting if Save is pressed twice', async ({ page, ruth }) => {
    const creation = await delayNextResponse(page, MEETINGS_URL);

    await getButton(page, 'Save').dblclick();
    await creation.release();

    await expect(getHeading(page, 'Worship')).toBeVisible();
    expect(await listMeetingTitles(ruth)).toEqual(['Worship']);
  });

  test('P2 makes one meeting on Retry after a lost response', async ({
    page,
    consoleMonitor,
    ruth,
  }) => {
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    await dropNextResponse(page, MEETINGS_URL);
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText("You're offline");

    await getField(page, 'Title').fill('Worship team');
    await pressButton(page, 'Retry');

    await expect(getHeading(page, 'Worship team')).toBeVisible();
    expect(await listMeetingTitles(ruth)).toEqual(['Worship team']);
  });
});

test('an invitation made offline keeps its address', async ({
  page,
  context,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, `${meeting.path}/people`);
  await getField(page, 'Invite by email').fill('olive@example.org');
  await context.setOffline(true);

  await pressButton(page, 'Invite');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(getField(page, 'Invite by email')).toHaveValue('olive@example.org');
});

test('searching says that it is offline', async ({ page, context, consoleMonitor, ruth }) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  await openApp(page, ruth);
  await openTab(page, 'Search');
  await context.setOffline(true);

  await getSearchField(page).fill('staff');
  await expect(getHeading(page, 'Search needs a connection')).toBeVisible();
  await expect(getText(page, "You're offline")).toBeVisible();
});

test('the banner of a failed read goes once that read succeeds', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(503));
  await page.route(OCCURRENCES_URL, (route) => route.fulfill(BUSY_RESPONSE));
  await openApp(page, ruth);
  await expect(page.getByRole('alert')).toHaveText('The server is busy');

  await page.unrouteAll();
  await ruth.createMeeting();

  await expect(getRow(page, 'Staff meeting')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an unknown address leads back to Today', async ({ page, ruth }) => {
  await openApp(page, ruth, '/no/such/page');

  await expect(getHeading(page, 'Page not found')).toBeVisible();
  await pressButton(page, 'Go to Today');
  await expect(getHeading(page, 'No meetings today')).toBeVisible();
});

test('the crash screen recovers from cached data that cannot be rendered', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(/^TypeError/);
  await ruth.createMeeting();
  const malformedList = { json: { occurrences: [null] } };
  await page.route(OCCURRENCES_URL, (route) => route.fulfill(malformedList));
  await openApp(page, ruth);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Go to Today');

  await expect(getRow(page, 'Staff meeting')).toBeVisible();
});
