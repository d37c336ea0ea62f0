import type { Page } from 'playwright-core';

/** Presses Import report and answers the file picker with `content`. */
export async function importFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import report' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'report', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function generateReport(page: Page) {
  await page.getByRole('button', { name: 'Generate' }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}
