import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { getDragHandle, waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import { delayNextResponse, dropNextResponse } from './support/network.js';
import {
  chooseFromRowMenu,
  expectAgenda,
  getButton,
  getCheckbox,
  getDialog,
  getField,
  getRadio,
  getRow,
  openApp,
  pressButton,
} from './support/screens.js';

test.describe('the organiser', () => {
  let meeting;

  test.beforeEach(async ({ page, ruth }) => {
    meeting = await ruth.createMeeting({ recurrence: 'weekly', agenda: ['Rota', 'Budget'] });
    await openApp(page, ruth, meeting.path);
    await waitForDragHandles(page);
  });

  async function expectSavedAgenda(page, apiUser, expectedTitles) {
    await expectAgenda(page, expectedTitles);
    await expect.poll(() => apiUser.getAgendaTitles(meeting)).toEqual(expectedTitles);
  }

  test('adds items with Enter, for this meeting or for every meeting', async ({ page, ruth }) => {
    await getField(page, 'Add agenda item').click();
    await page.keyboard.type('Roof\nFair\n');
    await getRadio(page, 'Every meeting').click();
    await getField(page, 'Add agenda item').pressSequentially('Prayer\n');

    await expectSavedAgenda(page, ruth, ['Rota', 'Budget', 'Roof', 'Fair', 'Prayer']);
    await pressButton(page, 'Next occurrence, 16 Mar');
    await expectAgenda(page, ['Prayer']);
    await expect(page.getByRole('img', { name: 'Repeats every meeting' })).toBeVisible();
  });

  test('P2 pastes a list, whose items are added once despite a lost response', async ({
    page,
    context,
    consoleMonitor,
    ruth,
  }) => {
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    await context.grantPermissions(['clipboard-write']);
    await dropNextResponse(page, '**/agenda');
    await getField(page, 'Add agenda item').click();
    await page.evaluate(() => navigator.clipboard.writeText('1. Roof\r\n\r\n• Fair\r\n- Choir'));

    const retryResponse = page.waitForResponse('**/agenda');
    await page.keyboard.press('ControlOrMeta+V');
    await retryResponse;

    await expectSavedAgenda(page, ruth, ['Rota', 'Budget', 'Roof', 'Fair', 'Choir']);
  });

  test('renames an item', async ({ page, ruth }) => {
    await chooseFromRowMenu(page, 'Rota', 'Rename');
    await getField(page, 'Title').fill('Easter rota');
    await page.keyboard.press('Enter');

    await expectSavedAgenda(page, ruth, ['Easter rota', 'Budget']);
  });

  test('moves an item from its menu', async ({ page, ruth }) => {
    await chooseFromRowMenu(page, 'Rota', 'Move down');
    await expectSavedAgenda(page, ruth, ['Budget', 'Rota']);

    await chooseFromRowMenu(page, 'Rota', 'Move up');
    await expectSavedAgenda(page, ruth, ['Rota', 'Budget']);
  });

  test('deletes a second item while the first deletion is still on its way', async ({
    page,
    ruth,
  }) => {
    const firstDeletion = await delayNextResponse(page, `**/agenda/${meeting.agenda[0].id}`);

    for (const title of ['Rota', 'Budget']) {
      await chooseFromRowMenu(page, title, 'Delete');
      await pressButton(getDialog(page, `Delete “${title}”?`), 'Delete');
    }
    await firstDeletion.release();

    await expectSavedAgenda(page, ruth, []);
  });
});

test('a participant is not shown the organiser’s controls', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ agenda: ['Rota'], participants: [sam] });
  await ruth.createActionItem(meeting, { title: 'Book the hall' });
  await openApp(page, sam, meeting.path);

  await expect(getCheckbox(page, 'Rota')).toBeEnabled();
  await expect(getCheckbox(page, 'Book the hall')).toBeDisabled();
  await expect(getDragHandle(page, 'Rota')).toBeHidden();
  await expect(getField(page, 'Add agenda item')).toBeHidden();
  await expect(getButton(page, /Options for|Add action item|Add people/)).toHaveCount(0);

  await pressButton(page, 'Meeting menu');
  const menuButtons = page.getByRole('dialog').getByRole('button');
  await expect(menuButtons).toHaveText([/Save agenda as template/, /Recap and print/, /Cancel/]);
  await page.keyboard.press('Escape');

  await getRow(page, '2 people').click();
  await expect(getDialog(page, 'Participants')).toContainText('Ruth Adeyemi');
  await expect(getField(page, 'Invite by email')).toBeHidden();
});
