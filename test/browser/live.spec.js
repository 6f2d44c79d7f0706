import { getStatusPattern, NETWORK_FAILURE } from './support/consoleMonitor.js';
import { dragOverItem, waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromMeetingMenu,
  chooseFromRowMenu,
  expectAgenda,
  getCheckbox,
  getField,
  getHeading,
  getNoteField,
  getText,
  openApp,
  pressButton,
  readStorage,
} from './support/screens.js';

test.describe('another participant’s browser shows', () => {
  let samPage;

  test.beforeEach(async ({ page, createDevice, ruth, sam }) => {
    const meeting = await ruth.createMeeting({ agenda: ['Rota', 'Roof'], participants: [sam] });
    samPage = await createDevice();
    await openApp(samPage, sam, meeting.path);
    await openApp(page, ruth, meeting.path);
    await expectAgenda(samPage, ['Rota', 'Roof']);
    await waitForDragHandles(page);
  });

  test('a tick', async ({ page }) => {
    await getCheckbox(page, 'Rota').click();
    await expect(getCheckbox(samPage, 'Rota')).toBeChecked();
  });

  test('a new item', async ({ page }) => {
    await getField(page, 'Add agenda item').pressSequentially('Fair\n');
    await expectAgenda(samPage, ['Rota', 'Roof', 'Fair']);
  });

  test('a reorder', async ({ page }) => {
    await chooseFromRowMenu(page, 'Roof', 'Move up');
    await expectAgenda(samPage, ['Roof', 'Rota']);
  });

  test('a move', async ({ page }) => {
    await chooseFromMeetingMenu(page, 'Edit');
    await getField(page, 'Start time').fill('14:00');
    await pressButton(page, 'Save');
    await expect(getText(samPage, /2:00–3:00 PM/)).toBeVisible();
  });
});

test('a live update does not disturb typing', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ agenda: ['Rota', 'Roof'], participants: [sam] });
  await openApp(page, ruth, meeting.path);
  const fields = [getNoteField(page), getField(page, 'Add agenda item')];

  for (const [index, field] of fields.entries()) {
    await field.fill('Joan');
    await page.keyboard.press('Home');
    await page.keyboard.type('Ri');
    await sam.tickAgendaItem(meeting, meeting.agenda[index]);
    await expect(getText(page, `${index + 1} of 2 covered`)).toBeVisible();
    await page.keyboard.type('ng ');

    await expect(field).toHaveValue('Ring Joan');
  }
});

test('a live update does not disturb a drag', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ agenda: ['A', 'B', 'C'], participants: [sam] });
  await openApp(page, ruth, meeting.path);
  const drag = await dragOverItem(page, 'C', 'A');

  await sam.tickAgendaItem(meeting, meeting.agenda[1]);
  await ruth.addAgendaItems(meeting, ['D']);
  await expect(getText(page, '1 of 4 covered')).toBeVisible();
  await drag.release();

  await expectAgenda(page, ['C', 'A', 'B', 'D']);
  await expect.poll(() => ruth.getAgendaTitles(meeting)).toEqual(['C', 'A', 'B', 'D']);
});

test('the app catches up after a lost connection', async ({
  page,
  context,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting({ agenda: ['Rota'] });
  await openApp(page, ruth, meeting.path);
  await expectAgenda(page, ['Rota']);
  await context.setOffline(true);
  await expect(getText(page, "You're offline")).toBeVisible();

  await ruth.addAgendaItems(meeting, ['Roof']);
  await context.setOffline(false);

  await expectAgenda(page, ['Rota', 'Roof']);
});

test('a removed participant’s open meeting changes to "No access"', async ({
  page,
  consoleMonitor,
  ruth,
  sam,
}) => {
  consoleMonitor.allowErrors(getStatusPattern(403));
  const meeting = await ruth.createMeeting({ agenda: ['Rota'], participants: [sam] });
  await openApp(page, sam, meeting.path);
  await expectAgenda(page, ['Rota']);

  await ruth.request('DELETE', `/meetings/${meeting.id}/participants/${sam.user.id}`);

  await expect(getHeading(page, 'No access')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Rota');
});
