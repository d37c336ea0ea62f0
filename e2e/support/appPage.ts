import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 412, height: 915 },
  landscape: { width: 800, height: 360 },
  /** Shows the whole of a scrolling screen at the narrowest width. */
  tall: { width: 360, height: 1800 },
  tablet: { width: 1280, height: 800 },
};

export interface AppLocation {
  path?: string;
  /** Comma-separated scenario names. */
  scenario?: string;
}

const ACTION_TIMEOUT_MS = 60_000;

/**
 * Opens the app with empty storage and runs `operation`. It fails on an uncaught page error, and on
 * any request to an origin other than the dev server; such a request is also aborted.
 */
export async function runInApp(
  browser: Browser,
  {
    baseUrl,
    path = '/',
    scenario,
    ...contextOptions
  }: AppLocation & BrowserContextOptions & { baseUrl: string },
  operation: (page: Page) => Promise<void>,
) {
  const context = await browser.newContext({ viewport: VIEWPORTS.phone, ...contextOptions });
  const problems: string[] = [];
  const url = new URL(path, baseUrl);
  if (scenario) url.searchParams.set('scenario', scenario);
  try {
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await context.route(
      (requestUrl) => requestUrl.origin !== url.origin,
      (route) => {
        problems.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // Timers run normally, and `page.clock.runFor` can skip ahead.
    await context.clock.install();
    const page = await context.newPage();
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('websocket', (socket) => {
      if (new URL(socket.url()).host !== url.host) problems.push(`External WebSocket: ${socket.url()}`);
    });
    await page.goto(url.href);
    await page.getByRole('heading').first().waitFor();
    await operation(page);
  } catch (error) {
    throw problems.length > 0 ? new Error(problems.join('\n'), { cause: error }) : error;
  } finally {
    await context.close();
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** Skips `durationS` seconds of app time in steps, so that promises settle between timer callbacks. */
export async function skipSeconds(page: Page, durationS: number) {
  for (let second = 0; second < durationS; second += 1) await page.clock.runFor(1000);
}
