import { expect, test } from './support/fixtures.js';
import {
  chooseOption,
  expectCheckboxTitles,
  getCheckbox,
  getRadio,
  getRow,
  getSection,
  getText,
  openApp,
  pressButton,
} from './support/screens.js';

test('the tab sorts by due date', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting();
  await ruth.createActionItem(meeting, { title: 'Undated' });
  await ruth.createActionItem(meeting, { title: 'Later', dueDate: '2027-04-01' });
  await ruth.createActionItem(meeting, { title: 'Sooner', dueDate: '2027-03-10' });
  await openApp(page, ruth, '/action-items');
  await expectCheckboxTitles(page, ['Sooner', 'Later', 'Undated']);
});

test('"Show completed" lists the finished items', async ({ page, ruth }) => {
  await ruth.createActionItem(await ruth.createMeeting(), { title: 'Book the hall' });
  await openApp(page, ruth, '/action-items');
  await getCheckbox(page, 'Book the hall').click();
  await expectCheckboxTitles(page, []);

  await page.getByRole('switch', { name: 'Show completed' }).click();

  await expectCheckboxTitles(page, ['Book the hall']);
});

test('a former participant’s item can be reassigned', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await ruth.createActionItem(meeting, { title: 'Book the hall', assigneeId: sam.user.id });
  await openApp(page, ruth, `${meeting.path}/people`);

  await getCheckbox(page, /Sam Lee/).click();
  await pressButton(page, 'Done');
  await getRow(page, 'Sam Lee (former participant)').click();
  await getRadio(page, 'Ruth Adeyemi').click();
  await pressButton(page, 'Save');

  await expect(getRow(page, 'Book the hall')).toContainText('Ruth Adeyemi');
});

test('an open item can be deleted from a later occurrence', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ recurrence: 'weekly' });
  await ruth.createActionItem(meeting, { title: 'Book the hall' });
  await openApp(page, ruth, (await ruth.getNextOccurrence(meeting)).path);

  await getRow(getSection(page, 'Still open from earlier meetings'), 'Book the hall').click();
  await pressButton(page, 'Delete action item');
  await chooseOption(page, 'Delete');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getText(page, 'Book the hall')).toBeHidden();
});
