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

test('handing a meeting over makes the organiser a participant', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Hand over');
  await getRadio(page, /Sam Lee/).click();
  await pressButton(page, 'Hand over');

  await expect(getText(page, 'The organiser has not added an agenda yet.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await sam.getDetail(meeting)).meeting.organiserId).toBe(sam.user.id);
});

test('a second invitation to one address says "Already invited"', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(409));
  const meeting = await ruth.createMeeting();
  await ruth.request('POST', `/meetings/${meeting.id}/invitations`, { email: 'olive@example.org' });
  await openApp(page, ruth, `${meeting.path}/people`);

  await getField(page, 'Invite by email').fill('Olive Grant <Olive@example.org>');
  await pressButton(page, 'Invite');

  await expect(page.getByRole('alert')).toHaveText('Already invited');
});

test('inviting a colleague says that they were added', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, `${meeting.path}/people`);

  await getField(page, 'Invite by email').fill(`olive@example.org; ${sam.user.email}`);
  await pressButton(page, 'Invite');

  await expect(getText(page, /added straight away/)).toContainText(sam.user.email);
  await expect(getCheckbox(page, /Sam Lee/)).toBeChecked();
  await expect(getText(page, 'Invited')).toHaveCount(1);
});

test('"Done" asks about an address that was typed but not invited', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, `${meeting.path}/people`);

  await getField(page, 'Invite by email').fill('olive@example.org');
  await pressButton(page, 'Done');
  await chooseOption(page, 'Invite now');

  await expect(getText(page, 'Invited')).toBeVisible();
});
