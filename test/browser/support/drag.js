import { waitForFrame } from './screens.js';

const STEP_COUNT = 8;

export const getDragHandle = (page, title) =>
  page.getByRole('img', { name: `Drag to reorder ${title}`, exact: true });

/** The organiser's rows remount when the drag library has loaded, which would interrupt a press. */
export const waitForDragHandles = (page) =>
  page.getByRole('img', { name: 'Drag to reorder' }).first().waitFor();

async function getCentre(locator) {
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

/** Drags the agenda item `title` over the item `targetTitle`, and returns the unreleased drag. */
export async function dragOverItem(page, title, targetTitle) {
  const handle = getDragHandle(page, title);
  const drag = await startDrag(handle);
  const targetY = (await getCentre(getDragHandle(page, targetTitle))).y;
  await drag.moveToY(targetY);
  // The row trails the pointer by the distance that it took to recognise the gesture.
  const remainingDistance = targetY - (await getCentre(handle)).y;
  await drag.moveToY(targetY + remainingDistance);
  return drag;
}

export async function dragAgendaItem(page, title, targetTitle) {
  const drag = await dragOverItem(page, title, targetTitle);
  await drag.release();
}
