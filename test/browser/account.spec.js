import { readFile } from 'node:fs/promises';
import { createApiUser } from './support/apiUser.js';
import { getStatusPattern, NETWORK_FAILURE } from './support/consoleMonitor.js';
import { PHONE } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseOption,
  getField,
  getHeading,
  getNoteField,
  getRow,
  getText,
  openApp,
  pressButton,
  readStorage,
  signInAs,
} from './support/screens.js';

test('signing out ends the session and clears the cache and drafts', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await ruth.saveNote(meeting, 'Ring Joan');
  await openApp(page, ruth, meeting.path);
  await getField(page, 'Add agenda item').fill('Unfinished');

  await getRow(page, 'Account').click();
  await pressButton(page, 'Sign out');

  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Joan|Staff meeting|Unfinished|token/);
  await expect.poll(() => ruth.request('GET', '/me').catch(String)).toMatch('returned 401');
});

test.describe('signing out with a waiting change', () => {
  test.beforeEach(async ({ page, context, consoleMonitor, ruth }) => {
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    const meeting = await ruth.createMeeting();
    await openApp(page, ruth, meeting.path);
    await expect(getNoteField(page)).toBeVisible();
    await context.setOffline(true);
    await getNoteField(page).fill('Ring Joan');
    await getRow(page, 'Account').click();
    await pressButton(page, 'Sign out');
  });

  test('can keep it for the next sign-in', async ({ page, context, smtp, ruth }) => {
    await chooseOption(page, 'Keep and sign out');
    await expect(getHeading(page, 'Sign in')).toBeVisible();
    await context.setOffline(false);
    await signInAs(page, smtp, ruth.user.email);
    await getRow(page, 'Staff meeting').click();

    await expect(getText(page, 'Saved')).toBeVisible();
    await expect(getNoteField(page)).toHaveValue('Ring Joan');
  });

  test('can discard it', async ({ page }) => {
    await chooseOption(page, 'Discard and sign out');

    await expect(getHeading(page, 'Sign in')).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain('Joan');
  });
});

test('"Sign out everywhere" also signs out another device', async ({
  page,
  createDevice,
  consoleMonitor,
  server,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(401));
  const phone = await createDevice(PHONE);
  await openApp(phone, await createApiUser(server, 'ruth'));
  await expect(getHeading(phone, 'No meetings today')).toBeVisible();
  await openApp(page, ruth, '/account');

  await getRow(page, 'Sign out everywhere').click();
  await chooseOption(page, 'Sign out everywhere');

  await expect(getHeading(phone, 'Sign in')).toBeVisible();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await expect(getText(page, /has expired/)).toBeHidden();
});

test('"Download my notes" saves a text file', async ({ page, ruth }) => {
  await ruth.saveNote(await ruth.createMeeting(), 'Ring Zoë');
  await openApp(page, ruth, '/account');

  const downloadEvent = page.waitForEvent('download');
  await getRow(page, 'Download my notes').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('vestry-notes.txt');
  expect(await readFile(await download.path(), 'utf8')).toContain('Ring Zoë');
});

test('the morning reminder can be turned off', async ({ page, ruth }) => {
  await openApp(page, ruth, '/account');

  await page.getByRole('switch', { name: 'Morning reminder', checked: true }).click();

  await expect
    .poll(() => ruth.request('GET', '/me/preferences'))
    .toMatchObject({ reminders: false });
});

test('a calendar address works until it is replaced or turned off', async ({ page, ruth }) => {
  const feedSwitch = page.getByRole('switch', { name: 'Calendar address' });
  const feedUrl = getText(page, /\.ics$/);
  const getStatus = async (url) => (await fetch(url)).status;
  await ruth.createMeeting();
  await openApp(page, ruth, '/account');

  await feedSwitch.click();
  const firstUrl = await feedUrl.textContent();
  expect(await (await fetch(firstUrl)).text()).toContain('SUMMARY:Staff meeting');

  await pressButton(page, 'Replace the address');
  await chooseOption(page, 'Replace');
  await expect(feedUrl).not.toHaveText(firstUrl);
  const secondUrl = await feedUrl.textContent();
  expect([await getStatus(firstUrl), await getStatus(secondUrl)]).toEqual([404, 200]);

  await feedSwitch.click();
  await chooseOption(page, 'Turn off');
  await expect.poll(() => getStatus(secondUrl)).toBe(404);
});
