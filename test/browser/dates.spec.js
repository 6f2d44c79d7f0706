import { expect, test } from './support/fixtures.js';
import {
  getHeading,
  getRow,
  getSection,
  getText,
  openApp,
  pressButton,
} from './support/screens.js';

const LAST_HOUR_OF_15_MARCH = {
  'Pacific/Honolulu': '2027-03-15T23:30:00-10:00',
  'Pacific/Auckland': '2027-03-15T23:30:00+13:00',
};

for (const [timezoneId, startTime] of Object.entries(LAST_HOUR_OF_15_MARCH)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, startTime });

    test('T7 an item due on 15 March is overdue from the 16th', async ({ page, ruth }) => {
      const meeting = await ruth.createMeeting();
      await ruth.createActionItem(meeting, { title: 'Book the hall', dueDate: '2027-03-15' });
      await openApp(page, ruth, '/action-items');
      await expect(getRow(page, 'Book the hall')).toContainText('Due today');

      await page.clock.fastForward('30:00');

      await expect(getRow(page, 'Book the hall')).toContainText('Overdue · 15 Mar');
    });
  });
}

test.describe('T8 Today shows the new day', () => {
  test.beforeEach(async ({ page, ruth }) => {
    await ruth.createMeeting({ startAt: '2027-03-10T10:00:00-06:00' });
    await ruth.createMeeting({ title: 'Spring fair', startAt: '2027-04-09T10:00:00-05:00' });
    await openApp(page, ruth);
    await expect(getHeading(page, 'No meetings today')).toBeVisible();
    await expect(getRow(page, 'Spring fair')).toBeHidden();
  });

  async function expectNewDay(page) {
    await expect(getText(page, 'Wednesday 10 March')).toBeVisible();
    await expect(getHeading(page, 'No meetings today')).toBeHidden();
    await expect(getRow(page, 'Spring fair')).toBeVisible();
  }

  test('when it is left open past midnight', async ({ page }) => {
    await page.clock.fastForward('16:00:00');

    await expectNewDay(page);
  });

  test('when the phone wakes the next morning', async ({ page }) => {
    await page.clock.setSystemTime('2027-03-10T07:00:00-06:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expectNewDay(page);
  });
});

test('Calendar moves between months and back to today', async ({ page, ruth }) => {
  await ruth.createMeeting({ startAt: '2027-04-20T10:00:00-05:00' });
  await openApp(page, ruth, '/calendar');

  await pressButton(page, 'Next month');
  await pressButton(page, 'Tuesday 20 April, 1 meeting');
  await expect(getSection(page, 'Tuesday 20 April')).toContainText('Staff meeting');
  await pressButton(page, 'Today');
  await expect(getSection(page, 'Tuesday 9 March')).toContainText('No meetings on this day');
  await pressButton(page, 'Previous month');
  await expect(getHeading(page, 'February')).toBeVisible();
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London', locale: 'en-GB' });

  test('a Chicago meeting is shown in the device’s zone and clock format', async ({
    page,
    ruth,
  }) => {
    const meeting = await ruth.createMeeting({ startAt: '2027-03-09T19:30:00-06:00' });

    await openApp(page, ruth, meeting.path);

    await expect(getText(page, 'Wednesday 10 March · 01:30–02:30')).toBeVisible();
  });
});
