import { waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import { getCheckbox, getRow, getText, openApp, pressButton } from './support/screens.js';

const DAILY_SERIES_COUNT = 10;

test.beforeEach(async ({ ruth }) => {
  for (let index = 0; index < DAILY_SERIES_COUNT; index += 1) {
    await ruth.createMeeting({ title: `Daily ${index}`, recurrence: 'daily' });
  }
});

test('a long Today list updates while a meeting hides it', async ({ page, ruth }) => {
  const meeting = await ruth.createMeeting({ startAt: '2027-03-09T09:00-06:00', agenda: ['Rota'] });
  await openApp(page, ruth);
  await getRow(page, 'Staff meeting').click();
  await waitForDragHandles(page);

  await getCheckbox(page, 'Rota').click();
  await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['Rota']);
  await pressButton(page, 'Back');

  await expect(getRow(page, 'Staff meeting')).toContainText('All covered');
});

test('Today keeps its scroll position while a meeting is open', async ({ page, ruth }) => {
  await ruth.createMeeting({ startAt: '2027-04-08T20:00-05:00' });
  await openApp(page, ruth);
  await getText(page, 'Daily 0').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(getRow(page, 'Staff meeting')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await getRow(page, 'Staff meeting').click();
  await pressButton(page, 'Back');

  await expect(getRow(page, 'Staff meeting')).toBeInViewport();
});
