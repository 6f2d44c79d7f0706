import { getStatusPattern, NETWORK_FAILURE } from './support/consoleMonitor.js';
import { waitForDragHandles } from './support/drag.js';
import { expect, test } from './support/fixtures.js';
import { delayNextResponse } from './support/network.js';
import {
  expectAgenda,
  getCheckbox,
  getNoteField,
  getRow,
  getText,
  openApp,
  pressButton,
  signInAs,
} from './support/screens.js';

test('N5 a rejected tick gives one message, and the later ticks arrive', async ({
  page,
  context,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE, getStatusPattern(404));
  const titles = ['Rota', 'Budget', 'Roof'];
  const meeting = await ruth.createMeeting({ agenda: titles });
  await openApp(page, ruth, meeting.path);
  await waitForDragHandles(page);
  await context.setOffline(true);
  for (const title of titles) await getCheckbox(page, title).click();
  await expect(getText(page, "You're offline · 3 changes waiting")).toBeVisible();

  await ruth.request('DELETE', `/meetings/${meeting.id}/agenda/${meeting.agenda[0].id}`);
  await context.setOffline(false);

  await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['Budget', 'Roof']);
  await expect(page.getByRole('alert')).toHaveText([/The tick on “Rota” was not saved/]);
});

test('N6 a queued note waits for its owner while someone else uses the device', async ({
  page,
  context,
  consoleMonitor,
  smtp,
  ruth,
  sam,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE, getStatusPattern(401));
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, ruth, meeting.path);
  await expect(getNoteField(page)).toBeVisible();
  await context.setOffline(true);
  await getNoteField(page).fill('Ring Joan');
  await ruth.request('DELETE', '/auth/session');
  await context.setOffline(false);

  await signInAs(page, smtp, sam.user.email);
  await getRow(page, 'Staff meeting').click();
  await expect(getNoteField(page)).toHaveValue('');
  await getRow(page, 'Account').click();
  await pressButton(page, 'Sign out');
  await signInAs(page, smtp, ruth.user.email);
  await getRow(page, 'Staff meeting').click();

  await expect(getText(page, 'Saved')).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('Ring Joan');
  expect(await sam.getNoteBody(meeting)).toBe('');
});

test('N7 ticks from two offline tabs both arrive after one tab is closed', async ({
  page,
  context,
  consoleMonitor,
  ruth,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE);
  const titles = ['Rota', 'Budget'];
  const meeting = await ruth.createMeeting({ agenda: titles });
  await openApp(page, ruth, meeting.path);
  const secondTab = await context.newPage();
  await secondTab.goto(meeting.path);
  await waitForDragHandles(page);
  await waitForDragHandles(secondTab);

  await context.setOffline(true);
  await getCheckbox(page, 'Rota').click();
  await getCheckbox(secondTab, 'Budget').click();
  await secondTab.close();
  await context.setOffline(false);

  await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(titles);
});

test('N8 a read that started before a tick never unticks it', async ({ page, ruth, sam }) => {
  const meeting = await ruth.createMeeting({ agenda: ['Rota'], participants: [sam] });
  await openApp(page, sam, meeting.path);
  const checkedStates = await getCheckbox(page, 'Rota').evaluateHandle((checkbox) => {
    const states = [];
    const observer = new MutationObserver(() => states.push(checkbox.ariaChecked));
    observer.observe(checkbox, { attributeFilter: ['aria-checked'] });
    return states;
  });
  const staleRead = await delayNextResponse(page, `**/api/occurrences/${meeting.occurrenceId}`);
  await ruth.addAgendaItems(meeting, ['Budget']);
  await staleRead.waitForResponse();

  await getCheckbox(page, 'Rota').click();
  await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['Rota']);
  await staleRead.release();
  await ruth.addAgendaItems(meeting, ['Roof']);

  await expectAgenda(page, ['Rota', 'Budget', 'Roof']);
  expect(await checkedStates.jsonValue()).toEqual(['true']);
});

test('N9 behind a captive portal the cached meeting stays and a tick waits', async ({
  page,
  ruth,
}) => {
  const meeting = await ruth.createMeeting({ agenda: ['Rota'] });
  await openApp(page, ruth, meeting.path);
  await waitForDragHandles(page);
  const portalPage = { contentType: 'text/html', body: '<h1>Accept the Wi-Fi terms</h1>' };
  await page.route('**/api/**', (route) => route.fulfill(portalPage));

  await getCheckbox(page, 'Rota').click();
  await page.reload();

  await expect(getText(page, "You're offline · 1 change waiting")).toBeVisible();
  await expect(getCheckbox(page, 'Rota')).toBeChecked();
  await page.unrouteAll();
  await expect.poll(() => ruth.getTickedTitles(meeting)).toEqual(['Rota']);
});

test('the text of a rejected note is offered for copying', async ({
  page,
  context,
  consoleMonitor,
  ruth,
  sam,
}) => {
  consoleMonitor.allowErrors(NETWORK_FAILURE, getStatusPattern(403));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const meeting = await ruth.createMeeting({ participants: [sam] });
  await openApp(page, sam, meeting.path);
  await expect(getNoteField(page)).toBeVisible();
  await context.setOffline(true);
  await getNoteField(page).fill('Ring Joan');

  await ruth.request('DELETE', `/meetings/${meeting.id}/participants/${sam.user.id}`);
  await context.setOffline(false);

  await expect(page.getByRole('alert')).toHaveText('Your note was not saved. No access');
  await pressButton(page, 'Copy text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Ring Joan');
});
