import { PHONE } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { getText } from './support/screens.js';

test.use(PHONE);

test('Sign-in tells a phone user how to install the app', async ({ page }) => {
  await page.goto('/');

  await expect(getText(page, /put Vestry on your home screen/)).toBeVisible();
  await expect(getText(page, /Add to Home Screen/)).toBeVisible();
});

test('the manifest describes a standalone app whose icons load', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);

  const { data, errors } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Vestry', display: 'standalone', start_url: '/' });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  for (const { src, sizes } of manifest.icons) {
    const actualSize = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(actualSize).toBe(sizes);
  }
});
