import { createHash } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WEB_ROOT } from './support/build.js';
import { NETWORK_FAILURE } from './support/consoleMonitor.js';
import { waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import {
  chooseFromRowMenu,
  getCheckbox,
  getField,
  getNoteField,
  getRadio,
  getRow,
  getText,
  openApp,
  pressButton,
  readStorage,
} from './support/screens.js';

test.use({ serviceWorkers: 'allow' });

const waitForServiceWorker = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** Workbox lists each file in sw.js with this hash of its content. */
const getRevision = (content) => createHash('md5').update(content).digest('hex');

/** Writes a copy of the build to `directory`, with `data-release="next"` on its body element. */
function createNextRelease(directory) {
  const readFile = (name) => readFileSync(path.join(directory, name), 'utf8');
  function replaceFile(name, content) {
    writeFileSync(path.join(directory, name), content);
    for (const extension of ['.br', '.gz']) rmSync(path.join(directory, name + extension));
  }

  cpSync(WEB_ROOT, directory, { recursive: true });
  const oldHtml = readFile('index.html');
  const newHtml = oldHtml.replace('<body', '<body data-release="next"');
  replaceFile('index.html', newHtml);
  replaceFile('sw.js', readFile('sw.js').replace(getRevision(oldHtml), getRevision(newHtml)));
}

test('a meeting never opened before can be held while the server is stopped', async ({
  page,
  context,
  consoleMonitor,
  server,
  ruth,
  sam,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting({ agenda: ['Rota', 'Roof'], participants: [sam] });
  await openApp(page, ruth);
  await waitForServiceWorker(page);
  await expect.poll(() => readStorage(page)).toContain('Roof');
  await page.close();
  await server.stop();

  const offlinePage = await context.newPage();
  await offlinePage.goto('/');
  await getRow(offlinePage, 'Staff meeting').click();
  await waitForDragHandles(offlinePage);
  await getCheckbox(offlinePage, 'Rota').click();
  await getNoteField(offlinePage).fill('Ring Joan');
  await chooseFromRowMenu(offlinePage, 'Roof', 'Add outcome');
  await getField(offlinePage, 'What was decided?').fill('Get three quotes');
  await pressButton(offlinePage, 'Save');
  await pressButton(offlinePage, 'Add action item');
  await getField(offlinePage, 'Title').fill('Call a roofer');
  await getRadio(offlinePage, 'Sam Lee').click();
  await pressButton(offlinePage, 'Save');
  await expect(getText(offlinePage, "You're offline · 4 changes waiting")).toBeVisible();
  await offlinePage.close();

  await server.start();
  const onlinePage = await context.newPage();
  await onlinePage.goto('/');

  await expect
    .poll(() => ruth.getDetail(meeting))
    .toMatchObject({
      agenda: [{ done: true }, { outcome: 'Get three quotes' }],
      note: { body: 'Ring Joan' },
      actionItems: [{ title: 'Call a roofer', assignee: { id: sam.user.id } }],
    });
});

test('a new release is offered, and taking it loses no typing', async ({
  page,
  consoleMonitor,
  server,
  ruth,
}, testInfo) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const meeting = await ruth.createMeeting();
  await openApp(page, ruth, meeting.path);
  await waitForServiceWorker(page);
  await getField(page, 'Add agenda item').fill('Unfinished');
  // Chromium postpones a new worker while the old one handles requests, so the app's timers stop.
  await page.clock.pauseAt('2027-03-09T08:05:00-06:00');
  await getNoteField(page).fill('Ring');

  server.env.WEB_ROOT = testInfo.outputPath('release');
  createNextRelease(server.env.WEB_ROOT);
  await server.restart();
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(getText(page, 'A new version of Vestry is ready')).toBeVisible();
  await page.clock.resume();
  await page.keyboard.type(' Joan');
  await pressButton(page, 'Reload');

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(getNoteField(page)).toHaveValue('Ring Joan');
  await expect(getField(page, 'Add agenda item')).toHaveValue('Unfinished');
});
