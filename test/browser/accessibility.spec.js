import { AxeBuilder } from '@axe-core/playwright';
import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import { runTour, TOURS } from './support/screenTour.js';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

async function findViolations(page) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames. The app has none.
  const builder = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA_TAGS);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [tourName, visitScreens] of Object.entries(TOURS)) {
  test(`axe finds no violation in ${tourName}`, async ({ page, admin, smtp, consoleMonitor }) => {
    test.slow();
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    await runTour(visitScreens, { page, admin, smtp }, async (screenName) => {
      for (const { colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        // Polling waits out a toast's fade-in and the re-render after the resize.
        await expect.poll(() => findViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
