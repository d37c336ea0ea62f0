// Usage: npm run screenshots [-- FEATURE... --only NAME,NAME --sizes small,phone --themes dark --font-scale 1.3]
// Writes build/screenshots/NAME-SIZE-THEME.png for the states in each e2e/screens/FEATURE.ts.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';
import { z } from 'zod';

import { listModulePaths } from '@/scripts/listModules';

import { runInApp, VIEWPORTS } from './support/appPage';
import { launchBrowser } from './support/browser';
import { runWithDevServer } from './support/devServer';
import { applyFontScale } from './support/fontScale';
import type { ScreenState } from './support/screenState';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LAYOUT_DELAY_MS = 700;
const HIDE_DEV_OVERLAY = '.__expo_fast_refresh { display: none !important }';

const { values: options, positionals: featureNames } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string' },
    sizes: { type: 'string', default: 'small,phone,landscape,tablet' },
    'font-scale': { type: 'string', default: '1' },
    themes: { type: 'string', default: 'light,dark' },
  },
});
const sizes = z
  .array(z.enum(['small', 'phone', 'landscape', 'tablet', 'tall']))
  .parse(options.sizes.split(','));
const themes = z.array(z.enum(['light', 'dark'])).parse(options.themes.split(','));
const fontScale = z.coerce.number().min(1).max(2).parse(options['font-scale']);

async function captureVariants(page: Page, name: string) {
  if (fontScale > 1) await applyFontScale(page, fontScale);
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}-${size}-${theme}.png`),
        style: HIDE_DEV_OVERLAY,
      });
    }
  }
}

void runWithDevServer(async (baseUrl) => {
  const browser = await launchBrowser();
  for (const modulePath of listModulePaths(join(__dirname, 'screens'), '.ts', featureNames)) {
    const { SCREEN_STATES }: { SCREEN_STATES: ScreenState[] } = await import(pathToFileURL(modulePath).href);
    for (const { name, prepare, ...location } of SCREEN_STATES) {
      if (options.only && !options.only.split(',').includes(name)) continue;
      await runInApp(browser, { baseUrl, ...location, deviceScaleFactor: 1.5 }, async (page) => {
        page.on(
          'console',
          (message) => message.type() === 'error' && console.error(`${name}: ${message.text()}`),
        );
        await prepare?.(page);
        await captureVariants(page, name);
      });
      console.log(`Captured ${name}`);
    }
  }
  await browser.close();
});
