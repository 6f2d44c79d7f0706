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
    const error = { code: 'storage_busy', message: 'The server is busy' };
    await replaceNextResponse(page, MEETINGS_URL, { status: 503, json: { error } });

    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText('The server is busy');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await pressButton(page, 'Dismiss');
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(getField(page, 'Title')).toHaveValue('Worship');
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

test('inviting and searching say that they are offline', async ({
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

  await pressButton(page, 'Close');
  await openTab(page, 'Search');
  await getSearchField(page).fill('staff');
  await expect(getHeading(page, 'Search needs a connection')).toBeVisible();
  await expect(getText(page, "You're offline")).toBeVisible();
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
  await page.route(/\/api\/occurrences\?/, (route) => route.fulfill(malformedList));
  await openApp(page, ruth);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Go to Today');

  await expect(getRow(page, 'Staff meeting')).toBeVisible();
});
