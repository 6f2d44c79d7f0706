import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { dragAgendaItem, waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  chooseOption,
  expectAgenda,
  getButton,
  getCheckbox,
  getDialog,
  getField,
  getHeading,
  getNoteField,
  getRadio,
  getRow,
  getSearchField,
  getSection,
  getText,
  openApp,
  openTab,
  pressButton,
  pressControl,
  signInAs,
} from './support/screens.js';

const OVERDUE_RED = 'rgb(220, 38, 38)';

test.describe('acceptance', { tag: '@phone' }, () => {
  test('1. a new user sees an empty Today with a create button', async ({ page, ruth }) => {
    await openApp(page, ruth);

    await expect(getHeading(page, 'No meetings today')).toBeVisible();
    await pressButton(page, 'Create a meeting');
    await expect(getDialog(page, 'New meeting')).toBeVisible();
  });

  test('2. a meeting created for 10:00 today is on Today and in Calendar', async ({
    page,
    ruth,
  }) => {
    await openApp(page, ruth);
    await pressButton(page, 'New meeting');
    await getField(page, 'Title').pressSequentially('Worship');
    await getField(page, 'Start time').fill('10:00');
    await pressButton(page, 'Save');
    await expect(getHeading(page, 'Worship')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getRow(page, 'Worship')).toContainText('10:00');
    await expect(getHeading(page, 'No meetings today')).toBeHidden();
    await openTab(page, 'Calendar');
    await pressButton(page, 'Tuesday 9 March, 1 meeting');
    await expect(getRow(getSection(page, 'Tuesday 9 March'), 'Worship')).toContainText('10:00');
  });

  test('3. a dragged agenda item keeps its position when the meeting is reopened', async ({
    page,
    ruth,
  }) => {
    const meeting = await ruth.createMeeting({ agenda: ['A', 'B', 'C'] });
    await openApp(page, ruth, meeting.path);

    await dragAgendaItem(page, 'C', 'A');
    await expectAgenda(page, ['C', 'A', 'B']);
    await expect.poll(() => ruth.getAgendaTitles(meeting)).toEqual(['C', 'A', 'B']);
    await page.reload();

    await expectAgenda(page, ['C', 'A', 'B']);
  });

  test('4. ticking two of five items updates the counter', async ({ page, ruth }) => {
    const meeting = await ruth.createMeeting({ agenda: ['A', 'B', 'C', 'D', 'E'] });
    await openApp(page, ruth);
    await pressControl(getRow(page, 'Staff meeting'));
    await waitForDragHandles(page);

    await pressControl(getCheckbox(page, 'B'));
    await pressControl(getCheckbox(page, 'D'));

    await expect(getText(page, '2 of 5 covered')).toBeVisible();
    await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['B', 'D']);
    await pressButton(page, 'Back');
    await expect(getRow(page, 'Staff meeting')).toContainText('3 open');
  });

  test('5. a note is not shown to another participant', async ({
    page,
    createDevice,
    ruth,
    sam,
  }) => {
    const meeting = await ruth.createMeeting({ participants: [sam] });
    await openApp(page, ruth, meeting.path);
    await getNoteField(page).pressSequentially('Visit Joan');
    await expect(getText(page, 'Saved')).toBeVisible();

    const samPage = await createDevice();
    await openApp(samPage, sam, meeting.path);

    await expect(getText(samPage, 'Only you can see this')).toBeVisible();
    await expect(getNoteField(samPage)).toHaveValue('');
    expect(await ruth.getNoteBody(meeting)).toBe('Visit Joan');
  });

  test('6. an invitee finds the meeting after signing in', async ({
    page,
    createDevice,
    smtp,
    ruth,
  }) => {
    const email = 'organist@example.org';
    const meeting = await ruth.createMeeting();
    await openApp(page, ruth, meeting.path);
    await pressControl(getRow(page, 'Add people'));
    await getField(page, 'Invite by email').fill(email);
    await pressButton(page, 'Invite');
    await expect(getText(page, 'Invited')).toBeVisible();
    expect((await smtp.waitForMail(email)).subject).toContain('Invitation: Staff meeting');

    const inviteePage = await createDevice();
    await inviteePage.goto('/');
    await signInAs(inviteePage, smtp, email);
    await getField(inviteePage, 'Your name').fill('Olive Grant');
    await pressButton(inviteePage, 'Continue');

    await expect(getRow(inviteePage, 'Staff meeting')).toBeVisible();
    const { invitations } = await ruth.request('GET', `/meetings/${meeting.id}`);
    expect(invitations).toMatchObject([{ email, status: 'accepted' }]);
  });

  test('7. "This occurrence only" moves one date of a weekly series', async ({ page, ruth }) => {
    const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
    await openApp(page, ruth, meeting.path);

    await chooseFromMeetingMenu(page, 'Edit');
    await getField(page, 'Start time').fill('14:00');
    await pressButton(page, 'Save');
    await chooseOption(page, 'This occurrence only');

    await expect(getText(page, / 9 Mar.* · 2:00–3:00 PM/)).toBeVisible();
    await pressButton(page, 'Next occurrence, 16 Mar');
    await expect(getText(page, / 16 Mar.* · 10:00–11:00 AM/)).toBeVisible();
  });

  test.describe('in January', () => {
    test.use({ startTime: '2027-01-20T08:00:00-06:00' });

    test('8. a monthly series from 31 January falls on the last day of February', async ({
      page,
      ruth,
    }) => {
      await openApp(page, ruth);
      await pressButton(page, 'New meeting');
      await getField(page, 'Title').fill('Finance');
      await getField(page, 'Date').fill('2027-01-31');
      await pressControl(getRadio(page, 'Monthly'));
      await pressButton(page, 'Save');

      await pressButton(page, 'Next occurrence, 28 Feb');
      await expect(getButton(page, 'Previous occurrence, 31 Jan')).toBeVisible();
      await expect(getButton(page, 'Next occurrence, 31 Mar')).toBeVisible();
    });
  });

  test('9. an item due yesterday is red in its assignee’s tab until ticked', async ({
    page,
    createDevice,
    ruth,
    sam,
  }) => {
    const meeting = await ruth.createMeeting({ participants: [sam] });
    await openApp(page, ruth, meeting.path);
    await pressButton(page, 'Add action item');
    await getField(page, 'Title').fill('Book the hall');
    await pressControl(getRadio(page, 'Sam Lee'));
    await getField(page, 'Due date').fill('2027-03-08');
    await pressButton(page, 'Save');

    const samPage = await createDevice();
    await openApp(samPage, sam);
    await openTab(samPage, 'Action Items');
    await expect(getText(samPage, 'Book the hall')).toHaveCSS('color', OVERDUE_RED);
    await expect(getRow(samPage, 'Book the hall')).toContainText('Overdue');
    await pressControl(getCheckbox(samPage, 'Book the hall'));

    await expect(getHeading(samPage, 'All done')).toBeVisible();
    await expect(getCheckbox(page, 'Book the hall')).toBeChecked();
  });

  test('10. a saved agenda applies to all occurrences of a series', async ({ page, ruth }) => {
    const titles = ['Prayer', 'Rota', 'Budget', 'Notices'];
    const source = await ruth.createMeeting({ agenda: titles });
    await ruth.createMeeting({ title: 'Youth team', recurrence: 'weekly' });
    await openApp(page, ruth, source.path);
    await chooseFromMeetingMenu(page, 'Save agenda as template');
    await getField(page, 'Template name').fill('Standard');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');

    await pressControl(getRow(page, 'Youth team').first());
    await chooseFromMeetingMenu(page, 'Apply template');
    await pressControl(getRow(page, 'Standard'));
    await chooseOption(page, 'All occurrences');

    await expectAgenda(page, titles);
    for (const date of ['16 Mar', '23 Mar']) {
      await pressButton(page, `Next occurrence, ${date}`);
      await expect(getText(page, new RegExp(`${date}.* · 10:00`))).toBeVisible();
      await expectAgenda(page, titles);
    }
  });

  test('11. typing "bud" finds the agenda item "Budget"', async ({ page, ruth }) => {
    const meeting = await ruth.createMeeting({ agenda: ['Budget'] });
    await openApp(page, ruth);
    await openTab(page, 'Search');

    await getSearchField(page).pressSequentially('bud');

    await pressControl(getRow(getSection(page, 'Agenda items'), 'Budget'));
    await expect(page).toHaveURL(meeting.path);
  });

  test('12. a tick made offline persists after reconnecting and reloading', async ({
    page,
    context,
    consoleMonitor,
    ruth,
  }) => {
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    const meeting = await ruth.createMeeting({ agenda: ['Budget'] });
    await openApp(page, ruth, meeting.path);
    await waitForDragHandles(page);

    await context.setOffline(true);
    await pressControl(getCheckbox(page, 'Budget'));
    await expect(getText(page, "You're offline · 1 change waiting")).toBeVisible();
    await context.setOffline(false);
    await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['Budget']);
    await page.reload();

    await expect(getCheckbox(page, 'Budget')).toBeChecked();
  });
});
