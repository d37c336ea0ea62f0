import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { defineFlow } from '@/e2e/support/defineFlow';
import { captureSchema } from '@/lib/system/capture';
import { replayCapture } from '@/scripts/replay/replayCapture';

defineFlow(
  'an interval of 100 ms is clamped to 500 ms and survives a reload',
  { path: '/settings' },
  async (page) => {
    await page.getByLabel('Refresh interval').fill('100');
    await page.keyboard.press('Enter');
    await page.getByText('The interval is set to the minimum, 500 ms.').waitFor();
    await page.reload();
    assert.equal(await page.getByLabel('Refresh interval').inputValue(), '500');
  },
);

defineFlow(
  'Clear all data empties the database',
  { path: '/settings', scenario: 'populated' },
  async (page) => {
    await page.getByRole('button', { name: /Clear all data/ }).click();
    await page.getByRole('button', { name: 'Clear data', exact: true }).click();
    await page.getByText('All data cleared').waitFor();
    await page.getByRole('tab', { name: 'Benchmark' }).click();
    await page.getByText('Run your first benchmark').waitFor();
  },
);

defineFlow('shared sensor readings replay as the demo phone', { path: '/data-sources' }, async (page) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share sensor readings' }).click();
  const content = await readFile(await (await download).path(), 'utf8');
  const { system, cpu } = await replayCapture(captureSchema.parse(JSON.parse(content)));
  assert.deepEqual([system.model, cpu.cores], ['Demo phone', 8]);
});
