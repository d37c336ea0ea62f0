import type { ScreenState } from '@/e2e/support/screenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-clamped',
    path: '/settings',
    async prepare(page) {
      await page.getByLabel('Refresh interval').fill('100');
      await page.keyboard.press('Enter');
    },
  },
  {
    name: 'settings-clear',
    path: '/settings',
    prepare: (page) => page.getByRole('button', { name: /Clear all data/ }).click(),
  },
  { name: 'not-found', path: '/unknown' },
];
