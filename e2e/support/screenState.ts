import type { Page } from 'playwright-core';

import type { AppLocation } from './appPage';

/** One state to capture. Each file in e2e/screens exports `SCREEN_STATES: ScreenState[]`. */
export interface ScreenState extends AppLocation {
  name: string;
  /** Brings the opened route into the state. */
  prepare?: (page: Page) => Promise<unknown>;
}
