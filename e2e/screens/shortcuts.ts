import type { Page } from 'playwright-core';

import type { ScreenState } from '@/e2e/support/screenState';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const waitForText = (text: string) => (page: Page) => page.getByText(text).waitFor();
const waitForList = waitForText('All settings');

async function searchShortcuts(page: Page, text: string) {
  await waitForList(page);
  await page.getByRole('searchbox').fill(text);
}

async function openOptions(page: Page, title: string) {
  await searchShortcuts(page, title);
  await pressButton(page, `Options for ${title}`);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'shortcuts', path: '/shortcuts', prepare: waitForList },
  { name: 'shortcuts-populated', path: '/shortcuts', scenario: 'populated', prepare: waitForList },
  { name: 'shortcuts-database-error', path: '/shortcuts', scenario: 'database-error' },
  {
    name: 'shortcuts-unavailable',
    path: '/shortcuts',
    prepare: (page) => searchShortcuts(page, 'developer'),
  },
  { name: 'shortcuts-no-results', path: '/shortcuts', prepare: (page) => searchShortcuts(page, 'teleport') },
  {
    name: 'shortcuts-built-in-options',
    path: '/shortcuts',
    prepare: (page) => openOptions(page, 'Demo mode'),
  },
  {
    name: 'shortcuts-custom-options',
    path: '/shortcuts',
    scenario: 'populated',
    prepare: (page) => openOptions(page, 'Warehouse scanner'),
  },
  {
    name: 'shortcuts-delete',
    path: '/shortcuts',
    scenario: 'populated',
    async prepare(page) {
      await openOptions(page, 'Warehouse scanner');
      await pressButton(page, /Delete$/);
    },
  },
  {
    name: 'shortcuts-only-hidden',
    path: '/shortcuts',
    scenario: 'populated',
    prepare: (page) => searchShortcuts(page, 'printing'),
  },
  {
    name: 'shortcuts-developer-options-off',
    path: '/shortcuts',
    scenario: 'developer-options-off',
    async prepare(page) {
      await searchShortcuts(page, 'developer');
      await pressButton(page, /^Developer options/);
    },
  },
  {
    name: 'shortcuts-launch-error',
    path: '/shortcuts',
    scenario: 'launch-error',
    prepare: (page) => pressButton(page, /^All settings/),
  },
  {
    name: 'shortcuts-hidden',
    path: '/shortcuts/hidden',
    scenario: 'populated',
    prepare: waitForText('Printing'),
  },
  { name: 'shortcuts-hidden-empty', path: '/shortcuts/hidden', prepare: waitForText('Nothing is hidden') },
  { name: 'shortcut-new', path: '/shortcuts/new' },
  {
    name: 'shortcut-invalid',
    path: '/shortcuts/new',
    async prepare(page) {
      await page.getByRole('textbox', { name: 'Intent action' }).fill('wifi settings');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'shortcut-edit',
    path: '/shortcuts/demo-shortcut-helpdesk',
    scenario: 'populated',
    prepare: waitForText('Try it'),
  },
  { name: 'shortcut-not-found', path: '/shortcuts/unknown', prepare: waitForText('Shortcut not found') },
  {
    name: 'shortcut-app-picker',
    path: '/shortcuts/demo-shortcut-helpdesk',
    scenario: 'populated',
    prepare: (page) => pressButton(page, 'Choose an app'),
  },
  {
    name: 'shortcut-app-picker-unavailable',
    path: '/shortcuts/demo-shortcut-helpdesk',
    scenario: 'populated,intent-query-error',
    prepare: (page) => pressButton(page, 'Choose an app'),
  },
];
