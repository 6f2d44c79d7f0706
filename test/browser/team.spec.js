import { expect, test } from './support/fixtures.js';
import {
  chooseOption,
  getDialog,
  getField,
  getRow,
  getSection,
  getText,
  openApp,
  pressButton,
} from './support/screens.js';

test('an administrator adds a pasted list, and each person is welcomed', async ({
  page,
  smtp,
  admin,
}) => {
  await openApp(page, admin, '/account');
  await getRow(page, 'Team').click();

  await pressButton(page, 'Add people');
  await getField(page, 'Email addresses').fill('Olive Grant <olive@example.org>; tom@example.org');
  await pressButton(page, 'Add');

  await expect(getSection(page, 'People')).toContainText('3 active');
  await expect(getSection(page, 'People')).toContainText('Olive Grant');
  expect((await smtp.waitForMail('olive@example.org')).subject).toBe('Welcome to Vestry');
  expect((await smtp.waitForMail('tom@example.org')).subject).toBe('Welcome to Vestry');
});

test('a deactivated person can be brought back', async ({ page, admin, sam }) => {
  await openApp(page, admin, '/account/team');

  await pressButton(page, 'Deactivate Sam Lee');
  await chooseOption(page, 'Deactivate');
  await expect(getSection(page, 'Deactivated')).toContainText(sam.user.email);
  await pressButton(page, 'Bring back Sam Lee');

  await expect(getSection(page, 'People')).toContainText(sam.user.email);
});

test('adding a deactivated address defaults to someone new', async ({ page, admin, sam }) => {
  await admin.request('PATCH', `/users/${sam.user.id}`, { active: false });
  await openApp(page, admin, '/account/team');
  await pressButton(page, 'Add people');

  await getField(page, 'Email addresses').fill(`Samira Khan <${sam.user.email}>`);
  await pressButton(page, 'Add');
  await expect(getDialog(page, 'Someone new, or the same person?')).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(getSection(page, 'People')).toContainText('Samira Khan');
  await expect(getSection(page, 'Deactivated')).toContainText('Sam Lee');
});

test('a refused mail is shown beside its invitation and on Team', async ({ page, smtp, admin }) => {
  const email = 'typo@example.org';
  smtp.rejectRecipient(email);
  const meeting = await admin.createMeeting();
  await openApp(page, admin, `${meeting.path}/people`);

  await getField(page, 'Invite by email').fill(email);
  await pressButton(page, 'Invite');

  await expect(getText(page, /Invited · Email not delivered/)).toBeVisible();
  await pressButton(page, 'Done');
  await getRow(page, 'Account').click();
  await getRow(page, 'Team').click();
  await expect(getText(page, `Mail to ${email} was refused`)).toBeVisible();
});
