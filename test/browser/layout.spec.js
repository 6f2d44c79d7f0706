import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { expect, test } from './support/fixtures.js';
import { runTour, TOURS } from './support/screenTour.js';

const VARIANTS = [
  { width: 390, fontSize: '200%' },
  { width: 1024, fontSize: '200%' },
  { width: 320, fontSize: '100%' },
];

/** Runs in the page. Returns the texts that extend past the side of an ancestor element. */
function findClippedTexts() {
  const TOLERANCE_PX = 2;

  function isInsideAncestors({ left, right }, element) {
    const box = element.getBoundingClientRect();
    const isInside = left >= box.left - TOLERANCE_PX && right <= box.right + TOLERANCE_PX;
    if (!isInside && box.width > 0) return false;
    return (
      element.matches('body, dialog') || isInsideAncestors({ left, right }, element.parentElement)
    );
  }

  // A space at a line break hangs outside the line, so each word is measured by itself.
  const getWordRects = (textNode) =>
    [...textNode.data.matchAll(/\S+/g)].flatMap((match) => {
      const range = document.createRange();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return [...range.getClientRects()].filter(({ width }) => width > 1);
    });

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const clippedTexts = [];
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    if (parentElement.closest('[aria-hidden="true"]')) continue;
    const rects = getWordRects(walker.currentNode);
    if (!rects.every((rect) => isInsideAncestors(rect, parentElement))) clippedTexts.push(data);
  }
  return clippedTexts;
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
