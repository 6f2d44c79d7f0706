import { PHONE } from './support/devices.js';
import { dragAgendaItem, getDragHandle, startDrag } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import {
  expectAgenda,
  getCheckbox,
  getField,
  getRow,
  getText,
  openApp,
  pressControl,
} from './support/screens.js';

const LONG_AGENDA = Array.from({ length: 20 }, (_, index) => `Item ${index + 1}`);

test('N11 a new order survives going back as soon as the item is dropped', async ({
  page,
  ruth,
}) => {
  const meeting = await ruth.createMeeting({ agenda: ['A', 'B', 'C'] });
  await openApp(page, ruth);
  await getRow(page, 'Staff meeting').click();

  await dragAgendaItem(page, 'A', 'C');
  await page.goBack();
  await getRow(page, 'Staff meeting').click();

  await expectAgenda(page, ['B', 'C', 'A']);
  await expect.poll(() => ruth.getAgendaTitles(meeting)).toEqual(['B', 'C', 'A']);
});

test(
  'pressing a handle without moving leaves the list usable',
  { tag: '@phone' },
  async ({ page, ruth }) => {
    const meeting = await ruth.createMeeting({ agenda: ['A', 'B'] });
    await openApp(page, ruth, meeting.path);

    await pressControl(getDragHandle(page, 'A'));

    await getField(page, 'Add agenda item').pressSequentially('C\n');
    await expectAgenda(page, ['A', 'B', 'C']);
    await dragAgendaItem(page, 'C', 'B');
    await expectAgenda(page, ['A', 'C', 'B']);
  },
);

test(
  'dragging to the edge of the screen scrolls a long agenda',
  { tag: '@phone' },
  async ({ page, viewport, ruth }) => {
    const meeting = await ruth.createMeeting({ agenda: LONG_AGENDA });
    await openApp(page, ruth, meeting.path);

    const drag = await startDrag(getDragHandle(page, 'Item 1'));
    await drag.moveToY(viewport.height - 5);
    await expect(getField(page, 'Add agenda item')).toBeInViewport({ ratio: 1 });
    await drag.release();

    await expect
      .poll(() => ruth.getAgendaTitles(meeting))
      .toEqual([...LONG_AGENDA.slice(1), 'Item 1']);
  },
);

test.describe('on a touch screen', () => {
  test.use(PHONE);

  test('swiping over the rows scrolls the page and changes nothing', async ({ page, ruth }) => {
    const meeting = await ruth.createMeeting({ agenda: LONG_AGENDA });
    await openApp(page, ruth, meeting.path);
    await expect(getDragHandle(page, 'Item 1')).toBeInViewport();

    const swipe = await startDrag(getCheckbox(page, 'Item 9'));
    await swipe.moveToY(50);
    await swipe.release();

    await expect(getCheckbox(page, 'Item 1')).not.toBeInViewport();
    await expect(getText(page, '0 of 20 covered')).toBeVisible();
    await expectAgenda(page, LONG_AGENDA);
  });
});
