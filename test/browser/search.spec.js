import { expect, test } from './support/fixtures.js';
import { delayNextResponse } from './support/network.js';
import {
  getSearchField,
  getSection,
  getText,
  openApp,
  pressButton,
  waitForFrame,
} from './support/screens.js';

test.beforeEach(async ({ page, ruth }) => {
  await ruth.createMeeting({ agenda: ['Budget', 'Bus hire'] });
  await openApp(page, ruth, '/search');
});

test('S3 a late response does not replace the results of a newer query', async ({ page }) => {
  const lateSearch = await delayNextResponse(page, /q=bu$/);
  await getSearchField(page).fill('bu');
  await lateSearch.waitForResponse();
  await page.keyboard.type('dget');
  await expect(getText(page, '1 result for “budget”')).toBeVisible();

  await lateSearch.release();
  await waitForFrame(page);

  await expect(getSection(page, 'Agenda items').getByRole('button')).toHaveText([/^Budget/]);
});

test('an empty search bar offers the recent searches, without their prefixes', async ({ page }) => {
  for (const query of ['bud', 'budget', 'ruth']) {
    await getSearchField(page).fill(query);
    await expect(getText(page, `1 result for “${query}”`)).toBeVisible();
  }

  await pressButton(page, 'Clear search');

  const recentSearches = getSection(page, 'Recent searches').getByRole('button');
  await expect(recentSearches).toHaveText([/ruth$/, /budget$/]);
  await recentSearches.first().click();
  await expect(getSection(page, 'People')).toContainText('Ruth Adeyemi');
});
