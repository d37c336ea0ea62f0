import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { skipSeconds } from '@/e2e/support/appPage';
import { defineFlow } from '@/e2e/support/defineFlow';
import {
  clickButton,
  paintGrid,
  pressFingers,
  saveVerdict,
  tapThroughColors,
} from '@/e2e/support/hardwareTestActions';
import { generateReport } from '@/e2e/support/reportActions';

async function startTest(page: Page, testNumber: number) {
  await page.getByText(`Test ${testNumber} of 8`).waitFor();
  await clickButton(page, 'Start test');
}

defineFlow('the guided run, through all eight tests, to its report', { path: '/tests' }, async (page) => {
  await clickButton(page, 'Run all tests');

  await startTest(page, 1);
  await tapThroughColors(page);
  await saveVerdict(page, 'Fail', 'Green line on the left');

  await startTest(page, 2);
  await skipSeconds(page, 31);
  await saveVerdict(page, 'Pass');

  await startTest(page, 3);
  await skipSeconds(page, 13);
  await saveVerdict(page, 'Pass');

  await startTest(page, 4);
  await paintGrid(page, 1);
  await page.getByText('No cells missed').waitFor();
  await saveVerdict(page, 'Pass');

  await startTest(page, 5);
  const liftFingers = await pressFingers(page, 3);
  await page.getByText('3 on the screen now').waitFor();
  await liftFingers();
  await clickButton(page, 'Finish');
  await saveVerdict(page, 'Pass');

  for (const testNumber of [6, 7, 8]) {
    await startTest(page, testNumber);
    await clickButton(page, 'Finish');
    await saveVerdict(page, 'Pass');
  }

  await page.getByRole('heading', { name: 'Tests finished' }).waitFor();
  await clickButton(page, 'Create a report');
  await generateReport(page);

  const reportText = await page.locator('body').innerText();
  for (const expectedText of [
    'Green line on the left',
    'All 171 cells responded.',
    'Highest count: 3 fingers.',
  ]) {
    assert.ok(reportText.includes(expectedText), `The report lacks "${expectedText}"`);
  }
});
