import { getStatusPattern } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  getButton,
  getCheckbox,
  getField,
  getHeading,
  getNoteField,
  getRow,
  getText,
  openApp,
  pressButton,
  readStorage,
  requestCode,
  signInAs,
  submitCode,
} from './support/screens.js';

test('a wrong code shows an error and Retry, and the right one then works', async ({
  page,
  consoleMonitor,
  smtp,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(401));
  await page.goto('/');
  await requestCode(page, ruth.user.email);
  const code = await smtp.waitForCode(ruth.user.email);
  const wrongCode = code.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0'));

  await submitCode(page, wrongCode);

  await expect(page.getByRole('alert')).toContainText('code');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await submitCode(page, code);
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('a link opened while signed out is shown after signing in', async ({ page, smtp, ruth }) => {
  const meeting = await ruth.createMeeting();
  await page.goto(meeting.path);

  await signInAs(page, smtp, ruth.user.email);

  await expect(getHeading(page, 'Staff meeting')).toBeVisible();
  await expect(page).toHaveTitle('Staff meeting · Vestry');
});

test('P1 an address invited with capitals and spaces gets one account', async ({
  page,
  createDevice,
  smtp,
  ruth,
}) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, `${meeting.path}/people`);
  await getField(page, 'Invite by email').fill(' Office@Example.ORG ');
  await page.keyboard.press('Enter');
  await expect(getText(page, 'Invited')).toBeVisible();

  const officePage = await createDevice();
  await officePage.goto('/');
  await signInAs(officePage, smtp, 'office@example.org');
  await getField(officePage, 'Your name').fill('Parish Office');
  await pressButton(officePage, 'Continue');

  await expect(getRow(officePage, 'Staff meeting')).toBeVisible();
  await expect(getCheckbox(page, /Parish Office/)).toBeChecked();
  await expect(getCheckbox(page, /office@example.org/i)).toHaveCount(1);
});

test('an expired session returns to the same screen with the form kept', async ({
  page,
  consoleMonitor,
  smtp,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(401));
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);
  await chooseFromMeetingMenu(page, 'Edit');
  await getField(page, 'Location').fill('The crypt');

  await ruth.request('DELETE', '/auth/session');
  await expect(getText(page, /Your sign-in has expired/)).toBeVisible();
  await signInAs(page, smtp, ruth.user.email);

  await expect(getField(page, 'Location')).toHaveValue('The crypt');
  await pressButton(page, 'Save');
  await expect(getText(page, 'The crypt')).toBeVisible();
  await expect(page).toHaveURL(meeting.path);
});

test('a shared computer stays marked as shared for the next person', async ({ page }) => {
  await page.goto('/');

  await getCheckbox(page, /This is a shared computer/).click();
  await page.reload();

  await expect(getCheckbox(page, /This is a shared computer/)).toBeChecked();
});

test('a shared computer signs out after 15 idle minutes', async ({ page, smtp, ruth }) => {
  const meeting = await ruth.createMeeting();
  await page.goto(meeting.path);
  await getCheckbox(page, /This is a shared computer/).click();
  await signInAs(page, smtp, ruth.user.email);
  await expect(getNoteField(page)).toBeVisible();
  await page.clock.fastForward('10:00');
  await getNoteField(page).fill('Ring');
  await page.clock.fastForward('10:00');
  await getNoteField(page).fill('Ring Joan');

  await page.clock.fastForward('15:00');

  await expect(getText(page, /signed out after 15 minutes/)).toBeVisible();
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring Joan');
  await expect.poll(() => readStorage(page)).not.toMatch(/Ring|Staff meeting|token/);
});
