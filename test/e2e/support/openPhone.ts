import {chromium} from 'playwright-core';

let browser;

beforeAll(async () => {
  browser = await chromium.launch({executablePath: process.env.CHROMIUM_PATH});
});

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);

afterAll(() => browser?.close());

/**
 * Opens a new phone at its first launch, with a clock that runs from `now`, and
 * returns its Playwright page. Without `apiUrl` the app has no server.
 */
export async function openPhone({
  apiUrl = '',
  now = '2027-01-04T15:00:00Z',
} = {}) {
  const {PREVIEW_URL} = process.env;
  const context = await browser.newContext({
    viewport: {width: 375, height: 667},
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  });
  await context.route(
    url => ![PREVIEW_URL, apiUrl].includes(url.origin),
    route => route.abort(),
  );
  await context.clock.setSystemTime(now);

  const page = await context.newPage();
  const query = new URLSearchParams(apiUrl ? {apiUrl} : {});
  await page.goto(`${PREVIEW_URL}/phone?${query}`);
  return page;
}

export function clickButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}
