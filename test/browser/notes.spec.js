import { getStatusPattern, NETWORK_FAILURE } from './support/consoleMonitor.js';
import { PHONE } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { delayNextResponse, dropNextResponse } from './support/network.js';
import { getNoteField, getRow, getText, openApp, pressButton } from './support/screens.js';

const NOTE_URL = '**/api/occurrences/*/note';

test('N1 a slow save keeps every character and the cursor position', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);
  const save = await delayNextResponse(page, NOTE_URL);
  await getNoteField(page).fill('Joan');
  await save.waitForResponse();

  await page.keyboard.press('Home');
  await page.keyboard.type('Ring ');
  await expect(getText(page, 'Saving')).toBeVisible();
  await save.release();
  await page.keyboard.type('or ');
  await expect(getText(page, 'Saved')).toBeVisible();
  await page.keyboard.type('see ');

  await expect(getNoteField(page)).toHaveValue('Ring or see Joan');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring or see Joan');
});

test('N2 a note survives an immediate reload', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);

  await getNoteField(page).pressSequentially('Ring Joan');
  await page.reload();

  await expect(getNoteField(page)).toHaveValue('Ring Joan');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring Joan');
});

test('N2 a note survives going back at once', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth);
  await getRow(page, 'Staff meeting').click();

  await getNoteField(page).pressSequentially('Ring Joan');
  await page.goBack();
  await getRow(page, 'Staff meeting').click();

  await expect(getNoteField(page)).toHaveValue('Ring Joan');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring Joan');
});

test('N3 edits on an offline phone and on a laptop both end up on both', async ({
  page: laptop,
  createDevice,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE, getStatusPattern(409));
  const meeting = await ruth.createMeeting();
  await ruth.saveNote(meeting, 'Visits');
  const phone = await createDevice(PHONE);
  await openApp(phone, ruth, meeting.path);
  await openApp(laptop, ruth, meeting.path);
  await expect(getNoteField(phone)).toHaveValue('Visits');

  await phone.context().setOffline(true);
  await getNoteField(phone).fill('Visits\nJoan');
  await expect(getText(phone, 'Waiting')).toBeVisible();
  await getNoteField(laptop).fill('Visits\nPeter');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Visits\nPeter');
  await phone.context().setOffline(false);

  await expect(getText(phone, /Both texts are kept/)).toBeVisible();
  await expect(getNoteField(phone)).toHaveValue('Visits\nPeter\nJoan');
  await expect(getNoteField(laptop)).toHaveValue('Visits\nPeter\nJoan');
});

test('N4 typing after a lost response saves the text once, with no conflict', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);
  await dropNextResponse(page, NOTE_URL);
  await getNoteField(page).fill('Ring');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring');

  await page.keyboard.type(' Joan');

  await expect(getText(page, 'Saved')).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('Ring Joan');
  expect(await ruth.getNoteBody(meeting)).toBe('Ring Joan');
  expect(await getText(page, /Both texts are kept/).count()).toBe(0);
});

test('N10 a note stays with the occurrence where it was typed', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  await openApp(page, ruth, meeting.path);

  await getNoteField(page).pressSequentially('Ring Joan');
  await pressButton(page, 'Next occurrence, 16 Mar');

  await expect(getNoteField(page)).toHaveValue('');
  await expect.poll(() => ruth.getNoteBody(meeting)).toBe('Ring Joan');
  expect(await ruth.getNoteBody(await ruth.getNextOccurrence(meeting))).toBe('');
});

test('a note over the length limit stays whole on the device', async ({ page, ruth }) => {
  const longText = `${'word '.repeat(4000)}end`;
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);

  await getNoteField(page).fill(longText);
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('at most 20,000 characters');
  await expect(getNoteField(page)).toHaveValue(longText);
});

test('the device remembers that notes are hidden', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await ruth.saveNote(meeting, 'Ring Joan');
  await openApp(page, ruth, meeting.path);

  await pressButton(page, 'Hide');
  await page.reload();

  await expect(getText(page, 'Hidden on this device')).toBeVisible();
  await expect(getNoteField(page)).toBeHidden();
  await pressButton(page, 'Show');
  await expect(getNoteField(page)).toHaveValue('Ring Joan');
});
