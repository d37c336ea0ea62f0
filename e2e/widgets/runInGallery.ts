import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import type { BrowserContextOptions, Page } from 'playwright-core';

import { FONT_FAMILIES } from '@/constants/design';
import { launchBrowser } from '@/e2e/support/browser';

function createFontFace(family: string): string {
  const path = require.resolve(`@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf`);
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(path, 'base64')}); }`;
}

async function bundleGallery(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'gallery.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['browser', 'main'],
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Opens gallery.tsx in Chromium and runs `operation`. It needs no dev server. */
export async function runInGallery(options: BrowserContextOptions, operation: (page: Page) => Promise<void>) {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({
      viewport: { width: 1800, height: 900 },
      timezoneId: 'UTC',
      ...options,
    });
    page.on('pageerror', (error) => console.error(error));
    const fontFaces = [FONT_FAMILIES.medium, FONT_FAMILIES.bold].map(createFontFace).join('');
    await page.setContent(`<style>${fontFaces} * { text-rendering: geometricPrecision; }</style>`);
    await page.addScriptTag({ content: await bundleGallery() });
    await page.getByRole('img').first().waitFor();
    await page.evaluate(() => document.fonts.ready);
    await operation(page);
  } finally {
    await browser.close();
  }
}
