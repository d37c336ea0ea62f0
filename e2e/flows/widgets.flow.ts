import assert from 'node:assert/strict';
import { test } from 'node:test';

import { skipSeconds } from '@/e2e/support/appPage';
import { defineFlow } from '@/e2e/support/defineFlow';
import { runInGallery } from '@/e2e/widgets/runInGallery';

defineFlow('an added widget is listed with its update time', { path: '/widgets' }, async (page) => {
  await page.getByRole('button', { name: 'Add CPU widget to home screen' }).click();
  await skipSeconds(page, 4);
  await page.getByText(/^Updated: Today/).waitFor();
});

defineFlow('allowing alarms turns faster updates on', { path: '/widgets' }, async (page) => {
  await page.getByRole('button', { name: 'Allow alarms' }).click();
  await page.getByRole('switch', { name: /Faster updates/, checked: true }).waitFor();
});

/** Runs in the page. Lists each text that is truncated or outside its widget. */
function listClippedTexts(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[data-testid]')].flatMap((widget) => {
    const bounds = widget.getBoundingClientRect();
    return [...widget.querySelectorAll('[dir]')]
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const box = text.getBoundingClientRect();
        const isTruncated = range.getBoundingClientRect().width > box.width + 0.1;
        return isTruncated || box.top < bounds.top || box.bottom > bounds.bottom || box.right > bounds.right;
      })
      .map((text) => `${widget.dataset.testid}: ${text.textContent}`);
  });
}

void test('every text fits its widget at every size, with the longest and with unavailable values', () =>
  runInGallery({}, async (page) => {
    assert.ok((await page.locator('[data-testid] [dir]').count()) > 0);
    assert.deepEqual(await page.evaluate(listClippedTexts), []);
  }));
