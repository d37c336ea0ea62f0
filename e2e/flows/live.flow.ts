import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { skipSeconds } from '@/e2e/support/appPage';
import { defineFlow } from '@/e2e/support/defineFlow';

const LONG_PRESS_MS = 800;

defineFlow('Overview shows eight values, and the CPU value changes within 2 s', {}, async (page) => {
  const rows = page.getByRole('button', {
    name: /^(System|CPU · estimated|RAM|Battery|Display|Storage|Temperatures|Network), .*\d/,
  });
  await rows.nth(7).waitFor();
  const cpuRow = page.getByRole('button', { name: /^CPU/ });
  const initialText = await cpuRow.innerText();
  await skipSeconds(page, 2);
  await cpuRow.filter({ hasNotText: initialText.split('\n').pop() }).waitFor({ timeout: 2000 });
});

defineFlow('a long press on a Detail value copies it', {}, async (page) => {
  await page.getByRole('button', { name: /^System, / }).click();
  await page.getByRole('button', { name: /^Kernel, / }).click({ delay: LONG_PRESS_MS });
  await page.getByText('Kernel copied').waitFor();
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), '6.1.99-android14-11');
});

defineFlow('touching a paused chart reads a value', { path: '/monitor' }, async (page) => {
  await skipSeconds(page, 60);
  await page.getByRole('button', { name: 'Pause' }).click();
  const chart = page.getByRole('img', { name: /^CPU load: from/ });
  await chart.click({ position: { x: 120, y: 40 } });
  await chart.getByText(/^\d+ %$/).waitFor();
});

defineFlow(
  'Monitor scrolls to the last of 100 sensors',
  { path: '/monitor', scenario: 'many-sensors' },
  async (page) => {
    await page.getByRole('heading', { name: 'CPU load' }).hover();
    // Always to the end: during a fast scroll the list can mount the last card ahead of time and recycle it.
    for (let step = 0; step < 30; step += 1) {
      await page.mouse.wheel(0, 1500);
      await page.waitForTimeout(100);
    }
    await page.getByText('sys-therm-9').waitFor();
    assert.ok((await page.getByRole('img', { name: /°C/ }).count()) < 30);
  },
);

defineFlow(
  '24 h of history is charted and exported as CSV',
  { path: '/monitor', scenario: 'populated' },
  async (page) => {
    await page.getByRole('tab', { name: '24 h' }).click();
    await page.getByText(/^Stress Test \d\d:\d\d$/).waitFor();
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export CSV' }).click();
    const lines = (await readFile(await (await downloadEvent).path(), 'utf8')).split('\r\n');
    assert.match(lines[0] ?? '', /^time_utc,cpu_load_pct,/);
    assert.ok(lines.length > 4000);
  },
);
