import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { addShortcut, fillField, openShortcutOptions } from '@/test/shortcutActions';

it('lists an added shortcut', async () => {
  await renderApp({ initialUrl: '/shortcuts' });
  await addShortcut('My alarms');
  expect(screen.getByRole('button', { name: /^My alarms/ })).toBeOnTheScreen();
});

it('lists an edited shortcut under its new title only', async () => {
  await renderApp({ initialUrl: '/shortcuts' });
  await addShortcut('My alarms');
  await pressButton('Options for My alarms');
  await pressButton('Edit');
  await fillField('Title', 'Wake-up calls');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^Wake-up calls/ })).toBeOnTheScreen();
  expect(screen.queryByText('My alarms')).toBeNull();
});

it('removes a deleted shortcut from the list', async () => {
  await renderApp({ initialUrl: '/shortcuts' });
  await addShortcut('My alarms');
  await pressButton('Options for My alarms');
  await pressButton('Delete');
  expect(screen.getByText('Delete this shortcut?')).toBeOnTheScreen();
  await pressButton('Delete');
  expect(screen.queryByText('My alarms')).toBeNull();
});

it('offers Hide, and no Delete, for a built-in shortcut', async () => {
  await renderApp({ initialUrl: '/shortcuts' });
  await openShortcutOptions('Battery usage');
  expect(screen.getByRole('button', { name: /^Hide/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
});
