import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import { runTour, TOURS } from './support/screenTour.js';

const VARIANTS = [
  { width: 390, fontSize: '200%' },
  { width: 1024, fontSize: '200%' },
  { width: 320, fontSize: '100%' },
];

/** Runs in the page. Returns the texts that extend past the side of any element that contains them. */
function findClippedTexts() {
  const TOLERANCE_PX = 2;
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const clippedTexts = new Set();

  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (textNode.parentElement.closest('[aria-hidden="true"]')) continue;
    // A space at a line break hangs outside the line, so each word is measured by itself.
    for (const match of textNode.data.matchAll(/\S+/g)) {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      const { left, right, width } = range.getBoundingClientRect();
      for (let element = textNode.parentElement; element; element = element.parentElement) {
        const box = element.getBoundingClientRect();
        const isOutside = left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX;
        if (width > 0 && box.width > 0 && isOutside) clippedTexts.add(textNode.data);
      }
    }
  }
  return [...clippedTexts];
}

for (const [tourName, visitScreens] of Object.entries(TOURS)) {
  test(`no text is clipped in ${tourName}`, async ({ page, admin, smtp, consoleMonitor }) => {
    test.slow();
    consoleMonitor.allowErrors(NETWORK_FAILURE);
    await runTour(visitScreens, { page, admin, smtp, isExtreme: true }, async (screenName) => {
      for (const { width, fontSize } of VARIANTS) {
        await page.setViewportSize({ width, height: 800 });
        await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
        await expect
          .poll(() => page.evaluate(findClippedTexts), `${screenName}, ${width} px, ${fontSize}`)
          .toEqual([]);
      }
    });
  });
}
