import type { Page } from 'playwright-core';

import { skipSeconds } from '@/e2e/support/appPage';
import {
  clickButton,
  paintGrid,
  pressFingers,
  saveVerdict,
  tapThroughColors,
} from '@/e2e/support/hardwareTestActions';
import type { ScreenState } from '@/e2e/support/screenState';

const startTest = (page: Page) => clickButton(page, 'Start test');

const waitForDenialSave = (page: Page) =>
  page.getByRole('button', { name: 'Try again', disabled: false }).waitFor();

/** A state that is reached by starting `test` and then running `continueTest`. */
function createStartedState(
  name: string,
  test: string,
  continueTest?: ScreenState['prepare'],
  scenario?: string,
): ScreenState {
  return {
    name,
    path: `/tests/run/${test}`,
    scenario,
    async prepare(page) {
      await startTest(page);
      await continueTest?.(page);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'tests-empty', path: '/tests', prepare: (page) => page.getByText('No results yet').waitFor() },
  { name: 'tests', path: '/tests', scenario: 'populated,findings' },
  { name: 'tests-unavailable', path: '/tests', scenario: 'database-error' },
  { name: 'test-instructions', path: '/tests/run/colour', scenario: 'populated' },
  { name: 'test-absent', path: '/tests/run/flashlight', scenario: 'no-torch' },
  createStartedState('test-colour', 'colour'),
  createStartedState('test-verdict', 'colour', async (page) => {
    await tapThroughColors(page);
    await page.getByRole('radio', { name: 'Fail' }).click();
    await page.getByLabel('Note (optional)').fill('Faint keyboard outline on grey.');
  }),
  createStartedState(
    'test-save-error',
    'colour',
    async (page) => {
      await tapThroughColors(page);
      await saveVerdict(page, 'Pass');
    },
    'database-error',
  ),
  createStartedState('test-sweep-paused', 'pixel', async (page) => {
    await skipSeconds(page, 5);
    await clickButton(page, /Tap to pause/);
  }),
  createStartedState('test-backlight', 'backlight'),
  createStartedState('test-touch-grid', 'touch_grid', (page) => paintGrid(page, 0.55)),
  createStartedState('test-touch-grid-verdict', 'touch_grid', async (page) => {
    await paintGrid(page, 0.85);
    await clickButton(page, 'Finish');
  }),
  createStartedState('test-multi-touch-idle', 'multi_touch'),
  createStartedState('test-multi-touch', 'multi_touch', (page) => pressFingers(page, 4)),
  createStartedState('test-vibration', 'vibration'),
  createStartedState('test-flashlight', 'flashlight'),
  createStartedState('test-flashlight-off', 'flashlight', (page) => clickButton(page, 'Switch off')),
  createStartedState('test-camera-denied', 'flashlight', waitForDenialSave, 'camera-denied'),
  createStartedState('test-camera-blocked', 'flashlight', waitForDenialSave, 'camera-blocked'),
  createStartedState('test-camera-error', 'flashlight', undefined, 'camera-error'),
  createStartedState('test-charging', 'charging'),
  createStartedState('test-charging-connected', 'charging', undefined, 'charging'),
  { name: 'tests-guided', path: '/tests/all' },
  {
    name: 'tests-guided-stop',
    path: '/tests/all',
    async prepare(page) {
      await clickButton(page, 'Skip');
      await page.getByText('Test 2 of 8').waitFor();
      await clickButton(page, 'Back');
    },
  },
  {
    name: 'tests-summary',
    path: '/tests/all',
    async prepare(page) {
      await startTest(page);
      await tapThroughColors(page);
      await saveVerdict(page, 'Fail', 'Faint keyboard outline on grey.');
      for (let testNumber = 2; testNumber <= 7; testNumber += 1) {
        await page.getByText(`Test ${testNumber} of 8`).waitFor();
        await clickButton(page, 'Skip');
      }
      await page.getByText('Test 8 of 8').waitFor();
      await startTest(page);
      await clickButton(page, 'Finish');
      await saveVerdict(page, 'Pass');
    },
  },
];
