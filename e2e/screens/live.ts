import type { Page } from 'playwright-core';

import { skipSeconds } from '@/e2e/support/appPage';
import type { ScreenState } from '@/e2e/support/screenState';
import { CATEGORIES } from '@/lib/live/categories';

const fillCharts = (page: Page) => skipSeconds(page, 60);
const skipWarmUp = (page: Page) => skipSeconds(page, 8);
const selectRange = (name: string) => (page: Page) => page.getByRole('tab', { name, exact: true }).click();

async function scrollContent(page: Page, distancePx: number) {
  await page.mouse.move(250, 300);
  await page.mouse.wheel(0, distancePx);
}

function createDetailStates(scenario: string | undefined, categories: readonly string[]): ScreenState[] {
  return categories.map((category) => ({
    name: `detail-${category}${scenario ? `-${scenario}` : ''}`,
    path: `/detail/${category}`,
    scenario,
    prepare: scenario ? skipWarmUp : fillCharts,
  }));
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'overview', prepare: fillCharts },
  ...['restricted', 'exact-load', 'overheating'].map((scenario) => ({
    name: `overview-${scenario}`,
    scenario,
    prepare: skipWarmUp,
  })),
  { name: 'detail-network-measuring', path: '/detail/network', scenario: 'restricted' },
  ...createDetailStates(undefined, CATEGORIES),
  ...createDetailStates('restricted', ['cpu', 'battery', 'temps', 'network']),
  ...createDetailStates('exact-load', ['cpu', 'storage']),
  ...createDetailStates('many-sensors', ['temps']),
  ...createDetailStates('overheating', ['temps']),
  { name: 'monitor', path: '/monitor', prepare: fillCharts },
  { name: 'monitor-restricted', path: '/monitor', scenario: 'restricted', prepare: skipWarmUp },
  {
    name: 'monitor-exact-load-paused',
    path: '/monitor',
    scenario: 'exact-load',
    async prepare(page) {
      await fillCharts(page);
      await page.getByRole('button', { name: 'Pause' }).click();
      await scrollContent(page, 560);
    },
  },
  ...['many-sensors', 'overheating'].map((scenario) => ({
    name: `monitor-${scenario}`,
    path: '/monitor',
    scenario,
    async prepare(page: Page) {
      await fillCharts(page);
      await scrollContent(page, 1100);
    },
  })),
  ...[1, 6, 24].map((hourCount) => ({
    name: `history-${hourCount}h`,
    path: '/monitor',
    scenario: 'populated',
    prepare: selectRange(`${hourCount} h`),
  })),
  {
    name: 'history-battery',
    path: '/monitor',
    scenario: 'populated',
    async prepare(page) {
      await selectRange('24 h')(page);
      await page.getByRole('heading', { name: 'CPU load' }).waitFor();
      await scrollContent(page, 1200);
    },
  },
  { name: 'history-empty', path: '/monitor', prepare: selectRange('1 h') },
  { name: 'history-unavailable', path: '/monitor', scenario: 'database-error', prepare: selectRange('1 h') },
];
