import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { createSampleReportId } from '@/dev/seeds/reports';
import { generateReport, importFile } from '@/e2e/support/reportActions';
import type { ScreenState } from '@/e2e/support/screenState';

const FIXTURE_PATH = 'test/fixtures/report-version-1.json';
const LIST = { path: '/reports' };
const BUILDER = { path: '/reports/new', scenario: 'populated' };
const VIEWER = { path: `/reports/${createSampleReportId(0)}`, scenario: 'populated' };

const MAX_SCROLL_STEPS = 60;

/** The viewer mounts only the visible cards, so it scrolls until the heading exists. */
function scrollToHeading(name: string | RegExp) {
  return async (page: Page) => {
    const heading = page.getByRole('heading', { name, exact: true }).first();
    await page.mouse.move(200, 300);
    for (let step = 0; step < MAX_SCROLL_STEPS && (await heading.count()) === 0; step += 1) {
      await page.mouse.wheel(0, 400);
      await page.waitForTimeout(200);
    }
    await heading.evaluate((element) => element.scrollIntoView());
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'reports-empty', ...LIST },
  { name: 'reports-list', ...LIST, scenario: 'populated' },
  { name: 'reports-unavailable', ...LIST, scenario: 'database-error' },
  {
    name: 'reports-imported',
    ...LIST,
    async prepare(page) {
      await importFile(page, readFileSync(FIXTURE_PATH));
      await page.getByRole('button', { name: 'Compare' }).waitFor();
    },
  },
  {
    name: 'reports-imported-again',
    ...LIST,
    async prepare(page) {
      await importFile(page, readFileSync(FIXTURE_PATH));
      await page.getByRole('button', { name: 'Done' }).click();
      await importFile(page, readFileSync(FIXTURE_PATH));
      await page.getByText('No runs added').waitFor();
    },
  },
  {
    name: 'reports-refused',
    ...LIST,
    async prepare(page) {
      await importFile(page, '{ "version": 2 }');
      await page.getByText('Not a valid report').waitFor();
    },
  },
  { name: 'report-builder', ...BUILDER },
  {
    name: 'report-builder-runs',
    ...BUILDER,
    async prepare(page) {
      await page.getByRole('button', { name: 'Show more runs' }).click();
      await scrollToHeading(/^Benchmark runs/)(page);
    },
  },
  { name: 'report-builder-no-runs', path: BUILDER.path, prepare: scrollToHeading(/^Benchmark runs/) },
  {
    name: 'report-builder-invalid',
    ...BUILDER,
    async prepare(page) {
      await page.getByLabel('Title').fill('A long title. '.repeat(7));
      await page.getByRole('button', { name: 'Turn all off' }).click();
    },
  },
  {
    name: 'report-builder-discard',
    ...LIST,
    async prepare(page) {
      await page.getByRole('button', { name: 'Create a report' }).click();
      await page.getByLabel('Title').fill('Ticket 5107');
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  { name: 'report-builder-unavailable', ...BUILDER, scenario: 'database-error' },
  { name: 'report-viewer', ...VIEWER },
  { name: 'report-viewer-unavailable', ...VIEWER, scenario: 'database-error' },
  { name: 'report-viewer-benchmarks', ...VIEWER, prepare: scrollToHeading('Benchmarks') },
  { name: 'report-viewer-stress', ...VIEWER, prepare: scrollToHeading('Stress Test') },
  { name: 'report-viewer-findings', ...BUILDER, scenario: 'findings', prepare: generateReport },
  { name: 'report-share', ...VIEWER, prepare: (page) => page.getByRole('button', { name: 'Share' }).click() },
  {
    name: 'report-delete',
    ...VIEWER,
    prepare: (page) => page.getByRole('button', { name: 'Delete report' }).click(),
  },
  { name: 'report-not-found', path: '/reports/unknown' },
];
