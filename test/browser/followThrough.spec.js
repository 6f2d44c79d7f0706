import { waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  chooseFromRowMenu,
  expectAgenda,
  getDialog,
  getField,
  getHeading,
  getRadio,
  getRow,
  getSearchField,
  getSection,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/screens.js';

test('M2 carry-over skips a cancelled week', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ recurrence: 'weekly', agenda: ['Rota', 'Roof'] });
  await ruth.tickAgendaItem(meeting, meeting.agenda[0]);
  const nextWeek = await ruth.getNextOccurrence(meeting);
  await ruth.request('DELETE', `/occurrences/${nextWeek.occurrenceId}`);
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Carry over');

  await expect(getText(page, 'Carried over to 23 Mar')).toBeVisible();
  await expectAgenda(page, ['Rota', 'Roof']);
  await pressButton(page, 'Back');
  await getRow(page, 'Staff meeting').nth(1).click();
  await expect(getText(page, /Tuesday 23 March ·/)).toBeVisible();
  await expectAgenda(page, ['Roof']);
});

test('an outcome is labelled as shared', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ agenda: ['Roof'] });
  await openApp(page, ruth, meeting.path);
  await waitForDragHandles(page);

  await chooseFromRowMenu(page, 'Roof', 'Add outcome');
  await getField(page, 'What was decided?').fill('Get three quotes');
  await pressButton(page, 'Save');
  await expect(getSection(page, 'Agenda')).toContainText('Everyone in the meeting can see this');
});

test('a search hit for an outcome opens its occurrence', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  const [item] = await ruth.addAgendaItems(meeting, ['Roof'], { repeats: true });
  const nextWeek = await ruth.getNextOccurrence(meeting);
  const route = `/occurrences/${nextWeek.occurrenceId}/agenda/${item.id}/outcome`;
  await ruth.request('PUT', route, { text: 'Get three quotes' });
  await openApp(page, ruth);

  await openTab(page, 'Search');
  await getSearchField(page).fill('quotes');
  await getRow(getSection(page, 'Agenda items'), 'Get three quotes').click();
  await expect(page).toHaveURL(nextWeek.path);
});

test('the recap is previewed and mailed, without the note', async ({ page, smtp, ruth, sam }) => {
  const recapPattern = /Covered.*Rota.*Not covered.*Roof.*Call a roofer.*Sam Lee/is;
  const meeting = await ruth.createMeeting({ agenda: ['Rota', 'Roof'], participants: [sam] });
  await ruth.tickAgendaItem(meeting, meeting.agenda[0]);
  await ruth.createActionItem(meeting, { title: 'Call a roofer', assigneeId: sam.user.id });
  await ruth.saveNote(meeting, 'Ring Joan');
  await openApp(page, ruth, meeting.path);

  await chooseFromMeetingMenu(page, 'Recap and print');
  await expect(getDialog(page, 'Recap and print')).toContainText(sam.user.email);
  await expect(getDialog(page, 'Recap and print')).toContainText(recapPattern);
  await pressButton(page, 'Email recap');

  const mail = await smtp.waitForMail(sam.user.email);
  expect(mail.text).toMatch(recapPattern);
  expect(mail.text + mail.html).not.toContain('Joan');
});

test('M1 markup in a title stays text in the app and in print', async ({ page, ruth, sam }) => {
  const title = '<b>Q&A</b>, tea; cake';
  const meeting = await ruth.createMeeting({
    title,
    agenda: ['<i>Roof</i>\nrepairs'],
    participants: [sam],
  });
  await sam.saveNote(meeting, 'Ring Joan');
  await openApp(page, sam, meeting.path);
  await expect(getHeading(page, title)).toBeVisible();
  await expect(getText(page, '<i>Roof</i> repairs')).toBeVisible();
  // A headless browser has no print dialog, so each new frame records what it would print.
  await page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.textContent);
  });

  await chooseFromMeetingMenu(page, 'Recap and print');
  await getRadio(page, 'Agenda').click();
  await pressButton(page, 'Print or save as PDF');

  const printedText = await (await page.waitForFunction(() => window.printedText)).jsonValue();
  expect(printedText).toContain(title);
  expect(printedText).toContain('<i>Roof</i> repairs');
  expect(printedText).not.toContain('Joan');
});
