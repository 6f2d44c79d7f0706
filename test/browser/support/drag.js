const STEP_COUNT = 8;

export const getDragHandle = (page, title) =>
  page.getByRole('img', { name: `Drag to reorder ${title}`, exact: true });

export async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const createMouse = ({ mouse }) => ({
  pressAt: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  moveTo: ({ x, y }) => mouse.move(x, y),
  release: () => mouse.up(),
});

/** Playwright's touchscreen can only tap, so a finger is driven through the DevTools protocol. */
async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    pressAt: (point) => sendTouch('touchStart', [point]),
    moveTo: (point) => sendTouch('touchMove', [point]),
    release: () => sendTouch('touchEnd', []),
  };
}

const waitForFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

/**
 * Presses `locator` with a finger on a touch screen, and with the mouse otherwise. `moveToY(y)`
 * then moves vertically, one step a frame.
 */
export async function startDrag(locator) {
  const page = locator.page();
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const pointer = hasTouch ? await createFinger(page) : createMouse(page);
  await locator.scrollIntoViewIfNeeded();
  let position = await getCentre(locator);
  await pointer.pressAt(position);

  async function moveToY(y) {
    const stepY = (y - position.y) / STEP_COUNT;
    for (let step = 0; step < STEP_COUNT; step += 1) {
      position = { x: position.x, y: position.y + stepY };
      await pointer.moveTo(position);
      await waitForFrame(page);
    }
  }

  return { moveToY, release: pointer.release };
}

/** Drags the agenda item `title` by its handle to the position of the item `targetTitle`. */
export async function dragAgendaItem(page, title, targetTitle) {
  const drag = await startDrag(getDragHandle(page, title));
  await drag.moveToY((await getCentre(getDragHandle(page, targetTitle))).y);
  await drag.release();
}
