import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { createRun } from '@/test/createRun';
import { advanceTime, renderApp } from '@/test/renderApp';

async function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function clearAllData() {
  await pressControl('button', /Clear all data/);
  await pressControl('button', 'Clear data');
}

it('keeps a setting over a restart', async () => {
  const { platform, unmount } = await renderApp({ initialUrl: '/settings' });
  await pressControl('tab', 'Dark');
  unmount();
  await renderApp({ initialUrl: '/settings', keyValueStore: platform.keyValueStore });
  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

it('says when a setting cannot be stored', async () => {
  const { platform } = await renderApp({ initialUrl: '/settings' });
  jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('tab', '°F');
  expect(screen.getByText(/This setting couldn’t be saved/)).toBeOnTheScreen();
});

describe('a typed refresh interval', () => {
  const typeInterval = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('Refresh interval'), text);
  const hideKeyboard = () => act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));

  it('is stored when Back hides the keyboard', async () => {
    const { services } = await renderApp({ initialUrl: '/settings' });
    typeInterval('2000');
    await hideKeyboard();
    expect((await services.settings.loadSettings()).refreshMs).toBe(2000);
  });

  it('is stored when another tab is selected', async () => {
    const { services } = await renderApp({ initialUrl: '/settings' });
    typeInterval('2000');
    await pressControl('tab', 'Overview');
    expect((await services.settings.loadSettings()).refreshMs).toBe(2000);
  });

  it('has no clamp message after Clear all data', async () => {
    await renderApp({ initialUrl: '/settings' });
    typeInterval('100');
    await hideKeyboard();
    expect(screen.getByText(/That’s too fast/)).toBeOnTheScreen();
    await clearAllData();
    expect(screen.queryByText(/That’s too fast/)).toBeNull();
  });
});

describe('Clear all data', () => {
  it('deletes nothing when the confirmation is cancelled', async () => {
    const { services } = await renderApp({
      initialUrl: '/settings',
      prepare: ({ services }) => services.runs.saveRun(createRun()),
    });
    await pressControl('button', /Clear all data/);
    await pressControl('button', 'Cancel');
    expect(await services.runs.getHistoryPage({ limit: 10 })).toHaveLength(1);
  });

  it('empties a history that is already on screen', async () => {
    await renderApp({ initialUrl: '/benchmark', scenarios: ['populated'] });
    await pressControl('tab', 'Settings');
    await clearAllData();
    await pressControl('tab', 'Benchmark');
    expect(screen.getByText('Run your first benchmark')).toBeOnTheScreen();
  });

  it('resets the settings', async () => {
    await renderApp({ initialUrl: '/settings' });
    await pressControl('tab', '°F');
    await clearAllData();
    expect(screen.getByRole('tab', { name: '°C' })).toBeSelected();
  });

  it('replaces a corrupt database', async () => {
    const { services } = await renderApp({ initialUrl: '/settings', scenarios: ['database-error'] });
    await clearAllData();
    expect(await services.runs.getHistoryPage({ limit: 10 })).toEqual([]);
  });

  it('stops an active run and stores nothing of it', async () => {
    const { platform, services } = await renderApp({ initialUrl: '/settings' });
    void services.runController.startRun({ kind: 'cpu' });
    await advanceTime(3000);
    expect(platform.benchmarkEngine.pollStatus().state).toBe('running');
    await clearAllData();
    await advanceTime(35_000);
    expect(platform.benchmarkEngine.pollStatus().state).toBe('cancelled');
    expect(await services.runs.getHistoryPage({ limit: 10 })).toEqual([]);
  });
});

describe('Data sources', () => {
  it('names the load method and each ignored zone', async () => {
    await renderApp({ initialUrl: '/data-sources' });
    await advanceTime(3000);
    expect(screen.getByText('Estimated from clock speed')).toBeOnTheScreen();
    expect(screen.getByText('11 used, 4 ignored')).toBeOnTheScreen();
    expect(screen.getByText('Reports a fixed limit, not a measurement')).toBeOnTheScreen();
  });

  it('shares one capture of two samples after a double tap', async () => {
    const { platform } = await renderApp({ initialUrl: '/data-sources' });
    await advanceTime(3000);
    const button = screen.getByRole('button', { name: 'Share sensor readings' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(3000);
    expect(platform.files.sharedFiles.map(({ content }) => JSON.parse(content).samples.length)).toEqual([2]);
  });
});
