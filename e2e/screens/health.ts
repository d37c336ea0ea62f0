import type { Page } from 'playwright-core';

import type { ScreenState } from '@/e2e/support/screenState';

const waitForChecks = (page: Page) => page.getByText('Battery health', { exact: true }).waitFor();

export const SCREEN_STATES: ScreenState[] = [
  { name: 'health', path: '/health', scenario: 'populated', prepare: waitForChecks },
  { name: 'health-findings', path: '/health', scenario: 'findings', prepare: waitForChecks },
  {
    name: 'health-restricted',
    path: '/health',
    scenario: 'restricted,database-error',
    prepare: waitForChecks,
  },
];
