import type { Page } from 'playwright-core';

import { skipSeconds } from '@/e2e/support/appPage';
import type { ScreenState } from '@/e2e/support/screenState';

const path = '/widgets';

/** The traffic rate needs 2 s of counters. */
const waitForRates = (page: Page) => skipSeconds(page, 4);

async function scrollToEnd(page: Page) {
  await waitForRates(page);
  await page.getByText(/^Drag a widget/).scrollIntoViewIfNeeded();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'widgets', path, prepare: waitForRates },
  { name: 'widgets-none-placed', path, prepare: scrollToEnd },
  { name: 'widgets-placed', path, scenario: 'populated,alarm-granted', prepare: scrollToEnd },
  { name: 'widgets-granted', path, scenario: 'alarm-granted', prepare: waitForRates },
  { name: 'widgets-pre-granted', path, scenario: 'alarm-pre-granted', prepare: waitForRates },
  { name: 'widgets-no-pinning', path, scenario: 'no-pinning,alarm-not-required', prepare: waitForRates },
  { name: 'widgets-restricted', path, scenario: 'restricted', prepare: waitForRates },
  { name: 'widgets-error', path, scenario: 'widget-host-error', prepare: waitForRates },
];
