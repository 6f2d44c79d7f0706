import { getStatusPattern } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  chooseOption,
  getButton,
  getDialog,
  getField,
  getHeading,
  getRadio,
  getRow,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/screens.js';

test('"All occurrences" from a meeting that has started says when the change applies', async ({
  page,
  ruth,
}) => {
  const startAt = '2027-03-09T07:45:00-06:00';
  const meeting = await ruth.createMeeting({ startAt, recurrence: 'weekly' });
  await openApp(page, ruth, `${meeting.path}/edit`);

  await getField(page, 'Start time').fill('14:00');
  await pressButton(page, 'Save');
  await chooseOption(page, 'All occurrences');

  await expect(getDialog(page, 'This one keeps its time')).toContainText('from Tuesday 16 March');
  await chooseOption(page, 'OK');
  await pressButton(page, 'Next occurrence, 16 Mar');
  await expect(getText(page, 'Tuesday 16 March · 2:00–3:00 PM')).toBeVisible();
});

test('a new recurrence applies to the whole series without asking', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(404));
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  await openApp(page, ruth, `${meeting.path}/edit`);

  await getRadio(page, 'Every two weeks').click();
  await expect(getText(page, /applies to the whole series/)).toBeInViewport();
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Next occurrence, 23 Mar')).toBeVisible();
});

test('a double click on "+" leaves the editor open', async ({ page, ruth }) => {
  await openApp(page, ruth);

  await getButton(page, 'New meeting').dblclick();

  await getField(page, 'Title').fill('Council');
  await expect(getDialog(page, 'New meeting')).toBeVisible();
});

test('abandoned edits are marked when they are restored, and can be discarded', async ({
  page,
  ruth,
}) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);
  await chooseFromMeetingMenu(page, 'Edit');
  await getField(page, 'Date').fill('2027-03-20');
  await page.goBack();

  await chooseFromMeetingMenu(page, 'Edit');

  await expect(getField(page, 'Date')).toHaveValue('2027-03-20');
  await pressButton(page, 'Discard');
  await expect(getField(page, 'Date')).toHaveValue('2027-03-09');
});

test('a monthly meeting can be on the second Tuesday', async ({ page, ruth }) => {
  await openApp(page, ruth, '/new-meeting');
  await getField(page, 'Title').fill('Council');

  await getRadio(page, 'Monthly').click();
  await expect(getRadio(page, 'On day 9')).toBeChecked();
  await getRadio(page, 'On the second Tuesday').click();
  await pressButton(page, 'Save');

  await expect(getText(page, 'Monthly on the second Tuesday')).toBeVisible();
  await expect(getButton(page, 'Next occurrence, 13 Apr')).toBeVisible();
});

test('Undo brings back a deleted meeting', async ({ page, consoleMonitor, ruth }) => {
  consoleMonitor.allowErrors(getStatusPattern(404));
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Delete');
  await chooseOption(page, 'Delete');
  await expect(getHeading(page, 'No meetings today')).toBeVisible();
  await pressButton(page, 'Undo');

  await getRow(page, 'Staff meeting').click();
  await expect(getHeading(page, 'Staff meeting')).toBeVisible();
});

test('a deleted meeting can be restored from Account', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await ruth.request('DELETE', `/meetings/${meeting.id}`);
  await openApp(page, ruth, '/account');

  await pressButton(page, 'Deleted meetings');
  await pressButton(page, 'Restore Staff meeting');

  await expect(getHeading(page, 'Nothing deleted')).toBeVisible();
  await openTab(page, 'Today');
  await expect(getRow(page, 'Staff meeting')).toBeVisible();
});

test('a cancelled occurrence stays on its day until it is restored', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Delete');
  await chooseOption(page, 'This occurrence');
  await getRow(page, 'Cancelled').click();
  await pressButton(page, 'Restore');
  await pressButton(page, 'Back');

  await expect(getRow(page, 'Staff meeting')).toHaveCount(5);
  await expect(getRow(page, 'Cancelled')).toBeHidden();
});

test('"This and following" ends a series', async ({ page, consoleMonitor, ruth }) => {
  consoleMonitor.allowErrors(getStatusPattern(404));
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  await openApp(page, ruth, (await ruth.getNextOccurrence(meeting)).path);

  await chooseFromMeetingMenu(page, 'Delete');
  await chooseOption(page, 'This and following');

  await expect(getRow(page, 'Staff meeting')).toHaveCount(1);
});
