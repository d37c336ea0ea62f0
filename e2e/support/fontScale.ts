import type { Page } from 'playwright-core';

import { TEXT_STYLES } from '@/constants/design';

/**
 * Approximates Android's font scale, which the browser lacks, by enlarging every text style.
 * The rail is exempt: on a phone it widens with its labels.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  const rules = Object.values(TEXT_STYLES).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]:not([aria-label="Main navigation"] *) {
        font-size: ${fontSize * fontScale}px !important; line-height: ${lineHeight * fontScale}px !important;
      }`,
  );
  const inputRule = `input, textarea { font-size: ${TEXT_STYLES.body.fontSize * fontScale}px !important; }`;
  await page.addStyleTag({ content: [...rules, inputRule].join('\n') });
}
