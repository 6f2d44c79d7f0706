/** Faults for the next request to a `url`, which is a Playwright glob, RegExp or predicate. */

/**
 * Lets the next request to `url` reach the server, and withholds its response. Returns
 * `waitForResponse()`, which resolves once the server has responded, and `release()`.
 */
export async function delayNextResponse(page, url) {
  let resolveExchange;
  const exchange = new Promise((resolve) => (resolveExchange = resolve));
  await page.route(
    url,
    async (route) => resolveExchange({ route, response: await route.fetch() }),
    { times: 1 },
  );

  async function release() {
    const { route, response } = await exchange;
    await route.fulfill({ response });
    await (await route.request().response()).finished();
  }
  return { waitForResponse: () => exchange, release };
}

/** Lets the next request to `url` reach the server, and then breaks the connection. */
export function dropNextResponse(page, url) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  return page.route(url, dropResponse, { times: 1 });
}

/** Answers the next request to `url` with `response`, in place of the server. */
export const replaceNextResponse = (page, url, response) =>
  page.route(url, (route) => route.fulfill(response), { times: 1 });
