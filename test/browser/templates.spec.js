import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import { dropNextResponse } from './support/network.js';
import {
  chooseFromRowMenu,
  chooseOption,
  getDialog,
  getField,
  getHeading,
  getRow,
  openApp,
  pressButton,
} from './support/screens.js';

test.beforeEach(({ ruth }) =>
  ruth.request('POST', '/templates', { name: 'Standard', items: ['Prayer', 'Rota'] }),
);

test('a template’s name and items can be edited', async ({ page, ruth }) => {
  await openApp(page, ruth, '/templates');
  await expect(getRow(page, 'Standard')).toContainText('2 items');

  await chooseFromRowMenu(page, 'Standard', 'Rename or edit');
  await getField(page, 'Template name').fill('Weekly');
  await getField(page, 'Agenda items').press('ControlOrMeta+End');
  await page.keyboard.type('\n- Roof');
  await pressButton(page, 'Save');

  await expect(getRow(page, 'Weekly')).toContainText('3 items');
  const { templates } = await ruth.request('GET', '/templates');
  expect(templates).toMatchObject([{ name: 'Weekly', items: ['Prayer', 'Rota', 'Roof'] }]);
});

test('a template is deleted after confirmation', async ({ page, ruth }) => {
  await openApp(page, ruth, '/templates');

  await chooseFromRowMenu(page, 'Standard', 'Delete');
  await pressButton(getDialog(page, 'Delete “Standard”?'), 'Delete');

  await expect(getHeading(page, 'No templates yet')).toBeVisible();
});

test('P2 Retry after a lost response appends a template’s items once', async ({
  page,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting({ recurrence: 'weekly', agenda: ['Roof'] });
  await openApp(page, ruth, `${meeting.path}/apply-template`);
  await dropNextResponse(page, '**/agenda');

  await getRow(page, 'Standard').click();
  await chooseOption(page, 'This occurrence');
  await pressButton(page, 'Retry');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await ruth.getAgendaTitles(meeting)).toEqual(['Roof', 'Prayer', 'Rota']);
  expect(await ruth.getAgendaTitles(await ruth.getNextOccurrence(meeting))).toEqual([]);
});
