import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { skipSeconds } from '@/e2e/support/appPage';
import { defineFlow } from '@/e2e/support/defineFlow';
import { generateReport, importFile } from '@/e2e/support/reportActions';
import { reportSchema } from '@/lib/reports/report';

async function shareReport(page: Page, formatName: RegExp) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: formatName }).click();
  return readFile(await (await pendingDownload).path(), 'utf8');
}

defineFlow('live values, a CPU Score run, its history entry and its shared JSON report', {}, async (page) => {
  await page.getByRole('button', { name: /^CPU.*\d+ %/ }).waitFor();
  await page.getByRole('tab', { name: 'Benchmark' }).click();
  await page.getByRole('button', { name: 'Run your first benchmark' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await skipSeconds(page, 31);
  await page.getByRole('heading', { name: 'Workloads' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  const historyRow = page.getByRole('button', { name: /^CPU Score run, [\d,]+ points/ });
  const shownScore = Number((await historyRow.innerText()).match(/([\d,]+) points/)?.[1]?.replace(',', ''));
  await historyRow.click();
  await page.getByRole('button', { name: 'Create a report' }).click();
  await generateReport(page);

  const report = reportSchema.parse(JSON.parse(await shareReport(page, /JSON/)));
  assert.deepEqual(
    report.runs.map(({ score }) => score),
    [shownScore],
  );
});

defineFlow('a report’s runs are imported and compared', { path: '/reports' }, async (page) => {
  await importFile(page, await readFile('test/fixtures/report-version-1.json'));
  await page.getByText('3 runs added').waitFor();
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('img', { name: /^Acme Fixture One, Imported, 11,240/ }).waitFor();
});

defineFlow('markup in a title stays text in the printed page', { path: '/reports/new' }, async (page) => {
  const title = '<img src=x> ../"a"';
  await page.getByLabel('Title').fill(title);
  await generateReport(page);
  const html = await shareReport(page, /PDF/);

  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  assert.equal(await printedPage.locator('h1').innerText(), title);
  assert.equal(await printedPage.locator('[src], [href], script').count(), 0);
});

defineFlow('Generate focuses a note that is too long', { path: '/reports/new' }, async (page) => {
  await page.getByLabel('Note').fill('a'.repeat(1001));
  await page.getByRole('button', { name: 'Generate' }).click();
  await page.getByLabel('Note').and(page.locator(':focus')).waitFor();
});

defineFlow('a report survives a restart until it is deleted', { path: '/reports' }, async (page) => {
  await page.getByRole('button', { name: 'Create a report' }).click();
  await page.getByLabel('Title').fill('Ticket 12');
  await generateReport(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Saved reports' }).waitFor();
  await page.reload();
  await page.getByRole('button', { name: /Ticket 12/ }).click();
  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('heading', { name: 'No reports yet' }).waitFor();
});
