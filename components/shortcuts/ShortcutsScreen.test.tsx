import { act, screen } from 'expo-router/testing-library';

import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';
import { addShortcut, fillField, openShortcutOptions } from '@/test/shortcutActions';

const renderShortcuts = (...scenarios: string[]) => renderApp({ initialUrl: '/shortcuts', scenarios });
const searchShortcuts = (text: string) => fillField('Search shortcuts', text);

describe('launching', () => {
  it('starts the activity of a tapped shortcut', async () => {
    const { platform } = await renderShortcuts();
    await pressButton(/^Battery usage/);
    expect(platform.intents.startedTargets).toEqual(['android.intent.action.POWER_USAGE_SUMMARY']);
  });

  it('starts a second shortcut straight after the first', async () => {
    const { platform } = await renderShortcuts();
    await pressButton(/^All settings/);
    await pressButton(/^Display/);
    expect(platform.intents.startedTargets).toEqual([
      'android.settings.SETTINGS',
      'android.settings.DISPLAY_SETTINGS',
    ]);
  });

  it('shows a toast when the launch fails', async () => {
    await renderShortcuts('launch-error');
    await pressButton(/^Battery usage/);
    expect(screen.getByText('Couldn’t open Battery usage on this device')).toBeOnTheScreen();
  });

  it('offers About phone when developer options are off', async () => {
    const { platform } = await renderShortcuts('developer-options-off');
    await searchShortcuts('debugging');
    await pressButton(/^Developer options/);
    expect(screen.getByText(/tap Build number seven times/)).toBeOnTheScreen();
    await pressButton('About phone');
    expect(platform.intents.startedTargets).toEqual(['android.settings.DEVICE_INFO_SETTINGS']);
  });
});

describe('availability', () => {
  it('is queried once at launch, before the screen is opened', async () => {
    const { platform } = await renderApp({ initialUrl: '/settings' });
    expect(platform.intents.getQueryCount()).toBe(1);
  });

  it('says in the row why a shortcut is unavailable', async () => {
    await renderShortcuts();
    await searchShortcuts('Demo mode');
    expect(screen.getByText('Locked by the system')).toBeOnTheScreen();
  });

  it('explains a tap on an unavailable shortcut', async () => {
    await renderShortcuts();
    await searchShortcuts('Regulatory');
    await pressButton(/^Regulatory labels/);
    expect(screen.getByText('This device doesn’t have this page.')).toBeOnTheScreen();
  });

  it('is refreshed on resume', async () => {
    const { platform } = await renderShortcuts('developer-options-off');
    await searchShortcuts('debugging');
    expect(screen.getByText('Developer options off')).toBeOnTheScreen();
    act(() => platform.appLifecycle.setForeground(false));
    platform.intents.developerSetting.value = 1;
    act(() => platform.appLifecycle.setForeground(true));
    await advanceTime(50);
    expect(screen.getByText('Debugging and more')).toBeOnTheScreen();
  });

  it('leaves shortcuts launchable when the query fails', async () => {
    const { platform } = await renderShortcuts('intent-query-error');
    await pressButton(/^All settings/);
    expect(platform.intents.startedTargets).toEqual(['android.settings.SETTINGS']);
  });
});

describe('choices', () => {
  it('pins a favourite at the top', async () => {
    await renderShortcuts();
    await openShortcutOptions('Calculator');
    await pressButton('Add to favourites');
    await searchShortcuts('');
    expect(screen.getByRole('heading', { name: 'Favourites' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Calculator/ })).toBeOnTheScreen();
  });

  it('removes a hidden shortcut from the list', async () => {
    await renderShortcuts();
    await openShortcutOptions('Calculator');
    await pressButton(/^Hide/);
    expect(screen.getByRole('heading', { name: 'Only hidden shortcuts' })).toBeOnTheScreen();
  });

  it('lists a restored shortcut again', async () => {
    await renderShortcuts('populated');
    await pressButton('Hidden shortcuts');
    await pressButton('Restore Printing');
    await pressButton('Back');
    await searchShortcuts('printers');
    expect(screen.getByRole('button', { name: 'Options for Printing' })).toBeOnTheScreen();
  });

  it('restores every hidden shortcut at once', async () => {
    await renderApp({ initialUrl: '/shortcuts/hidden', scenarios: ['populated'] });
    await pressButton('Restore all');
    expect(screen.getByRole('heading', { name: 'Nothing is hidden' })).toBeOnTheScreen();
  });
});

it('returns to the full list from a search without results', async () => {
  await renderShortcuts();
  await searchShortcuts('teleport');
  await pressButton('Show all shortcuts');
  expect(screen.getByRole('button', { name: /^All settings/ })).toBeOnTheScreen();
});

describe('when the database cannot be opened', () => {
  it('says that stored shortcuts are not available', async () => {
    await renderShortcuts('database-error');
    expect(screen.getByText(/can’t open your own shortcuts/)).toBeOnTheScreen();
  });

  it('still launches a built-in shortcut', async () => {
    const { platform } = await renderShortcuts('database-error');
    await pressButton(/^All settings/);
    expect(platform.intents.startedTargets).toEqual(['android.settings.SETTINGS']);
  });
});

it('lists a shortcut that was added during a search for something else', async () => {
  await renderShortcuts();
  await searchShortcuts('teleport');
  await addShortcut('My alarms');
  expect(screen.getByRole('button', { name: /^My alarms/ })).toBeOnTheScreen();
});

it('lists a shortcut that was saved before the list had loaded', async () => {
  let releaseDatabase = () => {};
  const databaseReleased = new Promise<void>((resolve) => (releaseDatabase = resolve));
  await renderApp({
    initialUrl: '/shortcuts',
    prepare: async ({ services }) => void services.database.runTransaction(() => databaseReleased),
  });
  await addShortcut('My alarms');
  releaseDatabase();
  await advanceTime(50);
  await advanceTime(50);
  expect(screen.getByRole('button', { name: /^My alarms/ })).toBeOnTheScreen();
});
