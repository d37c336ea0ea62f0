import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { saveFastRefreshChoice } from '@/lib/widgets/refreshSchedule';
import { pressButton } from '@/test/pressButton';
import { advanceTime, renderApp } from '@/test/renderApp';
import { inspectPlacedWidget } from '@/test/widgetDrawing';

const openWidgets = (...scenarios: string[]) => renderApp({ initialUrl: '/widgets', scenarios });
const getFastSwitch = () => screen.getByRole('switch', { name: /Faster updates/ });

async function pressFastSwitch() {
  fireEvent.press(getFastSwitch());
  await advanceTime(100);
}

async function openRoute(path: '/settings' | '/widgets') {
  act(() => router.navigate(path));
  await advanceTime(100);
}

async function clearAllData() {
  await openRoute('/settings');
  await pressButton(/Clear all data/);
  await pressButton('Clear data');
  await openRoute('/widgets');
}

describe('previews', () => {
  test('there is one for each widget', async () => {
    await openWidgets();
    expect(
      screen.getAllByRole('img', { name: /^(Battery|CPU|Storage|Traffic|Temperatures): .+Updated/ }),
    ).toHaveLength(5);
  });

  test('follow the live values', async () => {
    const { platform } = await openWidgets();
    platform.deviceModule.state.battery.level = 41;
    await advanceTime(6000);
    expect(screen.getByRole('img', { name: /^Battery: 41 %/ })).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('lists the widget with its last update', async () => {
    await openWidgets();
    expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
    await pressButton('Add Storage widget to home screen');
    expect(screen.getByText(/^Updated: Today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('a launcher without pinning gets instructions and no Add button', async () => {
    await openWidgets('no-pinning');
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
    expect(screen.getByText('Choose Widgets, then CoreGauge.')).toBeOnTheScreen();
  });

  test('a refusal by the launcher is reported', async () => {
    await openWidgets('widget-host-error');
    await pressButton('Add CPU widget to home screen');
    expect(screen.getByText(/didn’t accept the widget/)).toBeOnTheScreen();
  });

  test('placed widgets are listed when the database cannot open', async () => {
    await renderApp({
      initialUrl: '/widgets',
      scenarios: ['database-error'],
      prepare: ({ platform }) => platform.widgetHost.restoreWidget('cpu'),
    });
    expect(screen.getByText('No update recorded yet')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is cached in the settings at launch', async () => {
    const { services } = await renderApp({ scenarios: ['alarm-granted'] });
    expect(await services.settings.loadSettings()).toMatchObject({ widgetPermission: 'granted' });
  });

  test('is read again on resume', async () => {
    const { platform } = await openWidgets('alarm-granted');
    act(() => platform.appLifecycle.setForeground(false));
    platform.widgetHost.setPermission(false);
    act(() => platform.appLifecycle.setForeground(true));
    await advanceTime(100);
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    expect(screen.getByText('Every 30 min')).toBeOnTheScreen();
  });

  test('turns faster updates on when the user allows it again on Android 13', async () => {
    await openWidgets('alarm-revoked');
    await pressButton('Allow alarms');
    expect(getFastSwitch()).toBeChecked();
  });

  test('has no button before Android 12', async () => {
    await openWidgets('alarm-not-required');
    expect(screen.getByText('Not needed on this Android version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /alarm/ })).toBeNull();
  });

  test('says where to find its page when that does not open', async () => {
    const { platform } = await openWidgets();
    jest.spyOn(platform.widgetHost, 'openPermissionPage').mockRejectedValue(new Error('Injected fault'));
    await pressButton('Allow alarms');
    expect(screen.getByText(/Search Android’s Settings/)).toBeOnTheScreen();
  });
});

describe('the Faster updates switch', () => {
  test('starts the alarm where Android granted the permission by itself', async () => {
    const { platform } = await openWidgets('populated', 'alarm-pre-granted');
    expect(platform.widgetHost.isAlarmScheduled()).toBe(false);
    await pressFastSwitch();
    expect(platform.widgetHost.isAlarmScheduled()).toBe(true);
  });

  test('stops the alarm when turned off', async () => {
    const { platform } = await openWidgets('populated', 'alarm-granted');
    expect(platform.widgetHost.isAlarmScheduled()).toBe(true);
    await pressFastSwitch();
    expect(platform.widgetHost.isAlarmScheduled()).toBe(false);
  });

  test('stays off and says so when the choice cannot be stored', async () => {
    const { platform } = await openWidgets('alarm-pre-granted');
    jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error('Injected fault'));
    await pressFastSwitch();
    expect(getFastSwitch()).not.toBeChecked();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

test('placed widgets redraw when the temperature unit changes', async () => {
  const { platform } = await renderApp({ initialUrl: '/settings', scenarios: ['populated'] });
  fireEvent.press(screen.getByText('°F'));
  await advanceTime(100);
  expect(inspectPlacedWidget(platform.widgetHost, 1).texts).toContainEqual(expect.stringMatching(/ °F$/));
});

describe('Clear all data', () => {
  test('returns faster updates to their default', async () => {
    const { platform } = await renderApp({
      initialUrl: '/widgets',
      scenarios: ['populated', 'alarm-pre-granted'],
      prepare: ({ services }) => saveFastRefreshChoice(services, true),
    });
    expect(getFastSwitch()).toBeChecked();
    await clearAllData();
    expect(getFastSwitch()).not.toBeChecked();
    expect(platform.widgetHost.isAlarmScheduled()).toBe(false);
  });

  test('keeps the placed widgets listed', async () => {
    await openWidgets('populated');
    await clearAllData();
    expect(screen.getAllByText('No update recorded yet')).toHaveLength(3);
  });
});
