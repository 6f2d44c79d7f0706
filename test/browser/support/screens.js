/** Locators and user actions that several specs share. A `scope` is a page or a locator. */
import { expect } from '@playwright/test';

const getByRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const getButton = getByRole('button');
export const getCheckbox = getByRole('checkbox');
export const getDialog = getByRole('dialog');
export const getField = getByRole('textbox');
export const getHeading = getByRole('heading');
export const getRadio = getByRole('radio');
export const getSection = getByRole('region');

/** Screens beneath the current one stay mounted, so text is matched only where it is visible. */
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** A pressable list row, by any part of its text. */
export const getRow = (scope, text) => scope.getByRole('button').filter({ hasText: text });

export const getNoteField = (page) => getField(page, 'My notes');
export const getSearchField = (page) => page.getByRole('searchbox');

/** Stores the session of `apiUser` in the page's browser, and opens `path`. */
export async function openApp(page, apiUser, path = '/') {
  const { origin, token, user } = apiUser;
  const localStorage = [{ name: 'session', value: JSON.stringify({ token, user }) }];
  await page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
  await page.goto(path);
}

/** Taps `locator` on a touch screen, and clicks it otherwise. */
export async function pressControl(locator) {
  const hasTouch = await locator.page().evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch ? locator.tap() : locator.click());
}

export const pressButton = (scope, name) => pressControl(getButton(scope, name));
export const openTab = (page, name) => pressControl(page.getByRole('tab', { name }));

/** Presses the button `name` in the topmost dialog or menu. */
export const chooseOption = (page, name) => pressButton(page.getByRole('dialog').last(), name);

export async function chooseFromMeetingMenu(page, name) {
  await pressButton(page, 'Meeting menu');
  await chooseOption(page, name);
}

export async function chooseFromRowMenu(page, rowTitle, name) {
  await pressButton(page, `Options for ${rowTitle}`);
  await chooseOption(page, name);
}

export async function requestCode(page, email) {
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Email me a code');
}

export async function submitCode(page, code) {
  await getField(page, 'Code').fill(code);
  await pressButton(page, 'Sign in');
}

/** Completes the Sign-in screen with the code that arrives at `smtp`. */
export async function signInAs(page, smtp, email) {
  await requestCode(page, email);
  await submitCode(page, await smtp.waitForCode(email));
}

/** Waits until the checkboxes in `scope` are exactly `expectedTitles`, in that order. */
export async function expectCheckboxTitles(scope, expectedTitles) {
  const checkboxes = scope.getByRole('checkbox');
  await expect
    .poll(() => checkboxes.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expectedTitles);
}

export const expectAgenda = (page, expectedTitles) =>
  expectCheckboxTitles(getSection(page, 'Agenda'), expectedTitles);

/** Resolves after the next paint, by when the page has handled the input that it has received. */
export const waitForFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

/** Resolves to everything in localStorage, as one string. */
export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
