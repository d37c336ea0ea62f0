import type { Page } from 'playwright-core';

import { defineFlow } from '@/e2e/support/defineFlow';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

defineFlow('adds, renames and deletes a custom shortcut', { path: '/shortcuts' }, async (page) => {
  await getButton(page, 'Add shortcut').click();
  await page.getByRole('tab', { name: 'App', exact: true }).click();
  await getButton(page, 'Choose an app').click();
  await getButton(page, /^Notes/).click();
  await getButton(page, 'Try it').click();
  await page.getByText('Demo phone opened com.example.notes').waitFor();
  await getButton(page, 'Save').click();

  await getButton(page, 'Options for Notes').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('Bench notes');
  await getButton(page, 'Save').click();

  await getButton(page, 'Options for Bench notes').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await getButton(page, 'Options for Bench notes').waitFor({ state: 'hidden' });
});

defineFlow('launches two shortcuts in a row', { path: '/shortcuts' }, async (page) => {
  await getButton(page, /^All settings/).click();
  await page.getByText('Demo phone opened android.settings.SETTINGS').waitFor();
  await getButton(page, /^Night Light/).click();
  await page.getByText('Demo phone opened android.settings.NIGHT_DISPLAY_SETTINGS').waitFor();
});

defineFlow('keeps a favourite at the top after a restart', { path: '/shortcuts' }, async (page) => {
  await page.getByRole('searchbox').fill('CALCULÁTOR');
  await getButton(page, 'Options for Calculator').click();
  await getButton(page, 'Add to favourites').click();
  await page.getByRole('heading', { name: 'Favourites', exact: true }).waitFor();
  await page.reload();
  await getButton(page, 'Options for Calculator').waitFor();
});

defineFlow('focuses the first invalid field on Save', { path: '/shortcuts/new' }, async (page) => {
  await page.getByLabel('Title').fill('My alarms');
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Intent action' }).and(page.locator(':focus')).waitFor();
});
