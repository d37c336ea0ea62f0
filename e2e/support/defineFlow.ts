import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { runInApp, type AppLocation } from './appPage';
import { launchBrowser } from './browser';

/** Declares a test that drives a fresh install in Chromium. */
export function defineFlow(name: string, location: AppLocation, operation: (page: Page) => Promise<void>) {
  void test(name, async () => {
    const baseUrl = process.env.DEV_SERVER_URL;
    if (!baseUrl) throw new Error('DEV_SERVER_URL is not set; run flows with `npm run test:e2e`');
    const browser = await launchBrowser();
    try {
      await runInApp(
        browser,
        { baseUrl, ...location, permissions: ['clipboard-read', 'clipboard-write'] },
        operation,
      );
    } finally {
      await browser.close();
    }
  });
}
