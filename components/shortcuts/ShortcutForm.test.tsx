import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';
import { fillField } from '@/test/shortcutActions';

const renderForm = (...scenarios: string[]) => renderApp({ initialUrl: '/shortcuts/new', scenarios });

async function selectOption(role: 'tab' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

async function fillValidFields() {
  await fillField('Title', '  My alarms ');
  await fillField('Intent action', ' android.intent.action.SHOW_ALARMS ');
}

it('shows a message at each empty field', async () => {
  await renderForm();
  await pressButton('Save');
  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.getByText('Enter an intent action')).toBeOnTheScreen();
});

it('stores trimmed values in the selected category', async () => {
  const { services } = await renderForm();
  await fillValidFields();
  await selectOption('radio', 'Tools');
  await pressButton('Save');
  expect((await services.shortcuts.getStoredShortcuts()).customShortcuts).toMatchObject([
    { title: 'My alarms', category: 'Tools', action: 'android.intent.action.SHOW_ALARMS', packageName: null },
  ]);
});

it('stores one shortcut for a double tap on Save', async () => {
  const { services } = await renderForm();
  await fillValidFields();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');
  expect((await services.shortcuts.getStoredShortcuts()).customShortcuts).toHaveLength(1);
});

it('keeps the input when the save fails', async () => {
  await renderForm('database-error');
  await fillValidFields();
  await pressButton('Save');
  expect(screen.getByText('Couldn’t save the change. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/My alarms/);
});

describe('Try it', () => {
  it('launches the target without a title and without saving', async () => {
    const { platform, services } = await renderForm();
    await fillField('Intent action', 'android.intent.action.SHOW_ALARMS ');
    await pressButton('Try it');
    expect(platform.intents.startedTargets).toEqual(['android.intent.action.SHOW_ALARMS']);
    expect((await services.shortcuts.getStoredShortcuts()).customShortcuts).toEqual([]);
  });

  it('shows the field error for an invalid target', async () => {
    await renderForm();
    await fillField('Intent action', 'wifi settings');
    await pressButton('Try it');
    expect(screen.getByText(/Use the full name/)).toBeOnTheScreen();
  });

  it('clears that error once the target is corrected', async () => {
    await renderForm();
    await pressButton('Try it');
    await fillField('Intent action', 'android.settings.SETTINGS');
    expect(screen.queryByText('Enter an intent action')).toBeNull();
  });
});

describe('the app picker', () => {
  async function openAppPicker() {
    await selectOption('tab', 'App');
    await pressButton('Choose an app');
    await advanceTime(50);
  }

  it('fills the package name and an empty title', async () => {
    await renderForm();
    await openAppPicker();
    await fillField('Search apps', 'meteo');
    await pressButton(/^Météo/);
    expect(screen.getByLabelText('Package name')).toHaveDisplayValue('com.example.meteo');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Météo');
  });

  it('keeps a typed title', async () => {
    await renderForm();
    await fillField('Title', 'Weather');
    await openAppPicker();
    await pressButton(/^Météo/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Weather');
  });

  it('says so when the apps cannot be listed', async () => {
    await renderForm('intent-query-error');
    await openAppPicker();
    expect(screen.getByText(/You can still type a package name/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function openFormFromList() {
    const app = await renderApp({ initialUrl: '/shortcuts' });
    await pressButton('Add shortcut');
    return app;
  }

  it('keeps typed text when the user declines to discard it', async () => {
    await openFormFromList();
    await fillField('Title', 'Draft');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
  });

  it('returns to the list after Discard', async () => {
    const app = await openFormFromList();
    await fillField('Title', 'Draft');
    await pressButton('Back');
    await pressButton('Discard');
    expect(app.getPathname()).toBe('/shortcuts');
  });

  it('does not ask when nothing was typed', async () => {
    const app = await openFormFromList();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/shortcuts');
  });
});

it('does not open the editor for a built-in id', async () => {
  await renderApp({ initialUrl: '/shortcuts/display' });
  expect(screen.getByRole('heading', { name: 'Shortcut not found' })).toBeOnTheScreen();
});
