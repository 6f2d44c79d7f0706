import { getStatusPattern } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  chooseOption,
  getCheckbox,
  getField,
  getRadio,
  getText,
  openApp,
  pressButton,
} from './support/screens.js';

const getNotifyCheckbox = (page) => getCheckbox(page, /^Email them/);

test('a person who is added from the directory is emailed', async ({ page, smtp, ruth, sam }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, `${meeting.path}/people`);

  await getField(page, 'Search the team').fill('lee');
  await expect(getCheckbox(page, /Ruth Adeyemi/)).toBeHidden();
  await getCheckbox(page, /Sam Lee/).click();

  const mail = await smtp.waitForMail(sam.user.email);
  expect(mail.subject).toBe('New meeting: Staff meeting, Tuesday 9 March 2027, 10:00 AM CST');
  expect(mail.text).toContain(ruth.origin + meeting.path);
});

test('an assignment is emailed', async ({ page, smtp, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, `${meeting.path}/action-item`);

  await getField(page, 'Title').fill('Book the hall');
  await getRadio(page, 'Sam Lee').click();
  await expect(getNotifyCheckbox(page)).toBeInViewport();
  await pressButton(page, 'Save');

  expect((await smtp.waitForMail(sam.user.email)).subject).toBe('Action item: Book the hall');
});

test('a move is emailed', async ({ page, smtp, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, `${meeting.path}/edit`);

  await getField(page, 'Date').fill('2027-03-16');
  await expect(getNotifyCheckbox(page)).toBeInViewport();
  await pressButton(page, 'Save');

  const { subject } = await smtp.waitForMail(sam.user.email);
  expect(subject).toBe('Moved: Staff meeting, Tuesday 16 March 2027, 10:00 AM CDT');
});

test('a deletion is emailed', async ({ page, consoleMonitor, smtp, ruth, sam }) => {
  consoleMonitor.allowErrors(getStatusPattern(404));
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Delete');
  await expect(getNotifyCheckbox(page)).toBeInViewport();
  await chooseOption(page, 'Delete');

  expect((await smtp.waitForMail(sam.user.email)).subject).toMatch(/^Cancelled: Staff meeting/);
});

test('unticking "Email them" sends no mail', async ({ page, smtp, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, `${meeting.path}/edit`);

  await getField(page, 'Start time').fill('14:00');
  await getNotifyCheckbox(page).click();
  await pressButton(page, 'Save');
  await expect(getText(page, /2:00–3:00 PM/)).toBeVisible();

  // The outbox sends in order, so a notice of the move would arrive before this recap.
  await ruth.request('POST', `/occurrences/${meeting.occurrenceId}/recap`);
  expect((await smtp.waitForMail(sam.user.email)).subject).toMatch(/^Recap/);
});
