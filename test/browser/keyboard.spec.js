import { expect, test } from './support/fixtures.js';
import {
  expectAgenda,
  getButton,
  getCheckbox,
  getDialog,
  getField,
  getNoteField,
  getRadio,
  getRow,
  openApp,
} from './support/screens.js';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `locator` has the focus. */
async function tabTo(locator) {
  await expect(locator).toBeVisible();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} Tab presses`);
}

async function activateControl(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}

test('a meeting can be planned and held by keyboard alone', async ({ page, ruth, sam }) => {
  const { keyboard } = page;
  await openApp(page, ruth);

  await activateControl(getButton(page, 'New meeting'));
  await expect(getField(page, 'Title')).toBeFocused();
  await keyboard.type('Staff meeting');
  await activateControl(getRadio(page, 'Weekly'), 'Space');
  await activateControl(getButton(page, 'Save'));

  await activateControl(getRow(page, 'Add people'));
  await activateControl(page.getByRole('checkbox', { name: 'Sam Lee' }), 'Space');
  await keyboard.press('Escape');
  await expect(getRow(page, '2 people')).toBeVisible();

  await tabTo(getField(page, 'Add agenda item'));
  await keyboard.type('Budget\nPrayer\n');
  await expect(page.getByLabel('Drag to reorder Prayer')).toBeVisible();
  await activateControl(getButton(page, 'Options for Prayer'));
  await activateControl(getButton(page, 'Move up'));
  await expectAgenda(page, ['Prayer', 'Budget']);
  await activateControl(getCheckbox(page, 'Prayer'), 'Space');

  await activateControl(getButton(page, 'Add action item'));
  await expect(getField(page, 'Title')).toBeFocused();
  await keyboard.type('Send the rota');
  await activateControl(getRadio(page, 'Sam Lee'), 'Space');
  await activateControl(getButton(page, 'Save'));

  await tabTo(getNoteField(page));
  await keyboard.type('Call the roofer');

  const occurrenceId = new URL(page.url()).pathname.split('/')[2];
  await expect
    .poll(() => ruth.getDetail({ occurrenceId }))
    .toMatchObject({
      recurrence: 'weekly',
      agenda: [{ title: 'Prayer', done: true }, { title: 'Budget' }],
      actionItems: [{ title: 'Send the rota', assignee: { id: sam.user.id } }],
      note: { body: 'Call the roofer' },
    });
});

test('a dialog keeps the focus from the screen behind it', async ({ page, ruth }) => {
  await openApp(page, ruth, (await ruth.createMeeting()).path);
  await activateControl(getButton(page, 'Meeting menu'));

  for (let count = 0; count < 12; count += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('#root :focus:not(dialog, dialog *)')).toHaveCount(0);
  }
});

test('closing a sheet returns the focus to the control that opened it', async ({ page, ruth }) => {
  await openApp(page, ruth, (await ruth.createMeeting()).path);
  await activateControl(getButton(page, 'Meeting menu'));
  await activateControl(getButton(page, 'Edit'));
  await expect(getDialog(page, 'Edit meeting')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Meeting menu')).toBeFocused();
});

test('the focused control has a visible outline', async ({ page, ruth }) => {
  await openApp(page, ruth);
  await tabTo(getButton(page, 'New meeting'));
  await expect(getButton(page, 'New meeting')).toHaveCSS('outline', 'rgb(37, 99, 235) solid 2px');
});

test('a saved note is announced', async ({ page, ruth }) => {
  await openApp(page, ruth, (await ruth.createMeeting()).path);
  await getNoteField(page).fill('Call the roofer');
  await expect(page.getByRole('status').filter({ hasText: 'Saved' })).toBeVisible();
});

test('an invalid field is announced and focused', async ({ page, ruth }) => {
  await openApp(page, ruth, '/new-meeting');
  await activateControl(getButton(page, 'Save'));
  await expect(page.getByRole('alert')).toHaveText('Title is needed');
  await expect(getField(page, 'Title')).toBeFocused();
});
