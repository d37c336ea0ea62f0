import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import * as texts from '@/components/ui/AppText';
import * as rows from '@/components/ui/ListRow';
import * as summaries from '@/lib/live/summaries';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { advanceTime, renderApp } from '@/test/renderApp';

// The spies count renders and selector calls, and keep the real implementations.
jest.mock('@/components/ui/AppText', () => {
  const actual = jest.requireActual('@/components/ui/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});
jest.mock('@/components/ui/ListRow', () => {
  const actual = jest.requireActual('@/components/ui/ListRow');
  return { ...actual, RowContainer: jest.fn(actual.RowContainer) };
});
jest.mock('@/lib/live/summaries', () => {
  const actual = jest.requireActual('@/lib/live/summaries');
  return { ...actual, getCategorySummary: jest.fn(actual.getCategorySummary) };
});

const textSpy = jest.mocked(texts.AppText);
const rowSpy = jest.mocked(rows.RowContainer);
const selectorSpy = jest.mocked(summaries.getCategorySummary);

const getRow = (name: string | RegExp) => screen.getByRole('button', { name });
const countRenders = (labelPrefix: string) =>
  rowSpy.mock.calls.filter(([props]) => props['aria-label']?.startsWith(labelPrefix)).length;

async function pressAndSettle(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime(50);
}

describe('Overview', () => {
  test('a tick renders only the rows whose value changed', async () => {
    const { platform } = await renderApp();
    rowSpy.mockClear();

    for (const cpuUtilisation of [0.8, 0.9, 0.9, 1]) {
      platform.deviceModule.state.cpuUtilisation = cpuUtilisation;
      await advanceTime(1000);
    }

    expect(['System', 'CPU', 'Battery', 'Display', 'Storage'].map(countRenders)).toEqual([0, 3, 0, 0, 0]);
  });

  test('rows have no subscription while another tab has focus', async () => {
    await renderApp();
    await pressAndSettle(screen.getByLabelText('Settings'));
    selectorSpy.mockClear();

    await advanceTime(3000);

    expect(selectorSpy).not.toHaveBeenCalled();
  });

  test('rows are current as soon as the tab regains focus', async () => {
    const { platform } = await renderApp();
    await pressAndSettle(screen.getByLabelText('Settings'));
    platform.deviceModule.state.battery.level = 41;
    await advanceTime(3000);

    await pressAndSettle(screen.getByLabelText('Overview'));

    expect(getRow('Battery, 41 % · Discharging')).toBeOnTheScreen();
  });

  test('exact load is not labelled as estimated', async () => {
    await renderApp({ scenarios: ['exact-load'] });
    await advanceTime(1000);

    expect(getRow(/^CPU, \d+ % · /)).toBeOnTheScreen();
  });

  test('unreadable sources show "Not available" beside the readable ones', async () => {
    await renderApp({ scenarios: ['restricted'] });
    await advanceTime(3000);

    for (const name of [
      'CPU, Not available',
      'Temperatures, Not available',
      'Network, Not available',
      'Storage, 46.3 GB free',
    ]) {
      expect(getRow(name)).toBeOnTheScreen();
    }
  });

  test('rows read as loading before the first sample', async () => {
    await renderApp({ prepare: ({ platform }) => (platform.deviceModule.state.faults.readFiles = 'hang') });

    expect(screen.getAllByRole('button', { name: /, Measuring…$/ })).toHaveLength(8);
  });

  test('a row opens its Detail screen', async () => {
    const { getPathname } = await renderApp();

    await pressAndSettle(getRow(/^Battery, /));

    expect(getPathname()).toBe('/detail/battery');
  });
});

describe('Detail', () => {
  test('a long press copies the value, with a haptic and a toast', async () => {
    const { platform } = await renderApp({ initialUrl: '/detail/system' });

    fireEvent(getRow('Kernel, 6.1.99-android14-11'), 'longPress');
    await advanceTime(50);

    expect(platform.copyText).toHaveBeenCalledWith('6.1.99-android14-11');
    expect(platform.playLongPressHaptic).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Kernel copied')).toBeOnTheScreen();
  });

  test('an accessibility action copies the value', async () => {
    const { platform } = await renderApp({ initialUrl: '/detail/system' });

    await act(async () =>
      fireEvent(getRow('API level, 35'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
    );

    expect(platform.copyText).toHaveBeenCalledWith('35');
  });

  test('a failed copy is reported', async () => {
    const { platform } = await renderApp({ initialUrl: '/detail/system' });
    platform.copyText.mockRejectedValue(new Error('Clipboard is unavailable'));

    fireEvent(getRow('API level, 35'), 'longPress');
    await advanceTime(50);

    expect(screen.getByText('The value couldn’t be copied. Try again.')).toBeOnTheScreen();
  });

  test('a tick does not render a field whose value is unchanged', async () => {
    const { platform } = await renderApp({ initialUrl: '/detail/cpu' });
    rowSpy.mockClear();

    platform.deviceModule.state.cpuUtilisation = 1;
    await advanceTime(1000);

    expect(['Chip', 'Average frequency'].map(countRenders)).toEqual([0, 1]);
  });

  test('only the visible rows of 100 sensors are mounted', async () => {
    await renderApp({ initialUrl: '/detail/temps', scenarios: ['many-sensors'] });

    expect(getRow(/^CPU 0\.0, 4\d\.\d °C, cpu-0-0$/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /°C/ }).length).toBeLessThan(30);
  });

  test('a rate reads as loading until its first window has passed', async () => {
    await renderApp({ initialUrl: '/detail/network' });

    expect(screen.getByText('Download')).toBeOnTheScreen();
    expect(screen.queryAllByText('Not available')).toEqual([]);
  });

  test('an unreadable field shows "Not available" after the warm-up', async () => {
    await renderApp({ initialUrl: '/detail/network', scenarios: ['restricted'] });
    await advanceTime(3000);

    expect(screen.queryAllByText('Measuring…')).toEqual([]);
    expect(screen.getAllByText('Not available').length).toBeGreaterThan(0);
  });

  test('an unknown category shows the not-found screen', async () => {
    await renderApp({ initialUrl: '/detail/gpu' });

    expect(screen.getByRole('heading', { name: 'This page doesn’t exist' })).toBeOnTheScreen();
  });
});

test('hidden tabs render nothing during a benchmark run', async () => {
  const { services } = await renderApp({ scenarios: ['populated'] });
  for (const name of ['Monitor', 'Tests', 'Shortcuts', 'Reports', 'Widgets', 'Settings', 'Benchmark']) {
    await pressAndSettle(screen.getByRole('tab', { name }));
  }
  // A static screen covers the tabs in place of the run screen, so that any render is a hidden tab's.
  act(() => router.push('/about'));
  void services.runController.startRun({ kind: 'cpu' });
  await advanceTime(1000);
  textSpy.mockClear();

  for (let second = 0; second < 25; second += 1) await advanceTime(1000);

  expect(services.runController.getState().phase).toBe('running');
  expect(textSpy.mock.calls.map(([{ children }]) => children)).toEqual([]);
});

test.each(['/', '/detail/temps', '/detail/battery', '/monitor'])(
  '%s shows every temperature in °F',
  async (initialUrl) => {
    await renderApp({
      initialUrl,
      prepare: ({ services }) => services.settings.saveSettings({ ...DEFAULT_SETTINGS, tempUnit: 'F' }),
    });

    expect(screen.getAllByText(/\d °F/).length).toBeGreaterThan(0);
    expect(screen.queryAllByText(/°C/)).toEqual([]);
  },
);
