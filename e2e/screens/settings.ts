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
  {
    name: 'data-sources',
    path: '/data-sources',
    prepare: (page) => page.getByText('Exact CPU load').waitFor(),
  },
  {
    name: 'data-sources-restricted',
    path: '/data-sources',
    scenario: 'restricted',
    prepare: (page) => page.getByText('Exact CPU load').waitFor(),
  },
  { name: 'about', path: '/about' },
  { name: 'notices', path: '/notices' },
  {
    name: 'notices-text',
    path: '/notices',
    prepare: (page) => page.getByRole('button', { name: /^Inter/ }).click(),
  },
  { name: 'not-found', path: '/unknown' },
];
