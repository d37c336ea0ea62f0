import { fireEvent, screen } from 'expo-router/testing-library';

import type { MetricSample } from '@/lib/sampling/samples';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createSampleRepository } from '@/services/samples/sampleRepository';
import type { TestServices } from '@/test/createTestServices';
import { advanceTime, renderApp } from '@/test/renderApp';

const MINUTE_MS = 60_000;
const GIBIBYTE = 2 ** 30;

const renderMonitor = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ initialUrl: '/monitor', ...options });
const getChart = (name: string | RegExp) => screen.getByRole('img', { name });

async function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

function setRamUsed({ platform }: TestServices, usedGiB: number) {
  platform.deviceModule.state.hasNoise = false;
  platform.deviceModule.state.memory.availableBytes = (7.5 - usedGiB) * GIBIBYTE;
}

/** Stores one sample that is `ageMinutes` old. */
function storeSample(
  { services }: TestServices,
  kind: MetricSample['kind'],
  value: number,
  ageMinutes: number,
) {
  const ts = Math.floor((Date.now() - ageMinutes * MINUTE_MS) / 10_000) * 10_000;
  return createSampleRepository(services.database).insertSamples([{ ts, kind, value }]);
}

describe('live charts', () => {
  test('each core has a chart', async () => {
    await renderMonitor();

    expect(screen.getAllByRole('button', { name: /^Core \d, \d+ %$/ })).toHaveLength(8);
  });

  test('selecting a core shows it in the large chart', async () => {
    await renderMonitor();

    await pressControl('button', /^Core 7/);

    expect(getChart(/^Core 7: from \d+ %/)).toBeOnTheScreen();
  });

  test('Pause freezes the charts', async () => {
    const app = await renderMonitor({ prepare: (testServices) => setRamUsed(testServices, 4) });
    await pressControl('button', 'Pause');

    setRamUsed(app, 6);
    await advanceTime(3000);

    expect(getChart('RAM used: from 4.0 GB to 4.0 GB')).toBeOnTheScreen();
  });

  test('Resume shows the samples that were taken during the pause', async () => {
    const app = await renderMonitor({ prepare: (testServices) => setRamUsed(testServices, 4) });
    await pressControl('button', 'Pause');
    setRamUsed(app, 6);
    await advanceTime(2000);
    setRamUsed(app, 4);
    await advanceTime(2000);

    await pressControl('button', 'Resume');

    expect(getChart('RAM used: from 4.0 GB to 6.0 GB')).toBeOnTheScreen();
  });

  test('the screen stays awake only while Monitor has focus', async () => {
    const { platform } = await renderMonitor();
    expect(platform.keepAwake.isAwake()).toBe(true);

    fireEvent.press(screen.getByLabelText('Overview'));
    await advanceTime(50);

    expect(platform.keepAwake.isAwake()).toBe(false);
  });

  test('a rate is not called unavailable before its first window has passed', async () => {
    await renderMonitor();

    expect(screen.getByLabelText(/^Network, Measuring…/)).toBeOnTheScreen();
  });

  test('a rate reads as loading after a return from the background', async () => {
    const { platform } = await renderMonitor();
    await advanceTime(5000);
    platform.appLifecycle.setForeground(false);
    await advanceTime(5000);

    platform.appLifecycle.setForeground(true);
    await advanceTime(50);

    expect(screen.getByLabelText('Download, Measuring…')).toBeOnTheScreen();
  });

  test('each unreadable source says so', async () => {
    await renderMonitor({ scenarios: ['restricted'] });
    await advanceTime(3000);

    for (const title of [
      'CPU load',
      'CPU frequency',
      'Network',
      'Storage activity',
      'Battery',
      'Other sensors',
    ]) {
      expect(screen.getByLabelText(new RegExp(`^${title}, Not available`))).toBeOnTheScreen();
    }
  });

  test('only the visible charts of 100 sensors are mounted', async () => {
    await renderMonitor({ scenarios: ['many-sensors'] });

    expect(getChart(/^CPU 0\.0: from/)).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: /°C/ }).length).toBeLessThan(30);
  });
});

describe('history', () => {
  test('a first launch explains when history records', async () => {
    await renderMonitor();

    await pressControl('tab', '1 h');

    expect(screen.getByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
  });

  test('new samples appear without any input', async () => {
    await renderMonitor({ prepare: (testServices) => setRamUsed(testServices, 4) });
    await pressControl('tab', '1 h');

    await advanceTime(30_000);
    await advanceTime(50);

    expect(getChart('RAM used: from 4.0 GB to 4.0 GB')).toBeOnTheScreen();
  });

  test('a range includes only its own samples', async () => {
    await renderMonitor({
      async prepare(testServices) {
        await storeSample(testServices, 'ramUsedMB', 6144, 30);
        await storeSample(testServices, 'ramUsedMB', 7168, 90);
      },
    });

    await pressControl('tab', '1 h');
    expect(screen.getByLabelText('Maximum, 6.0 GB')).toBeOnTheScreen();
    await pressControl('tab', '6 h');
    expect(screen.getByLabelText('Maximum, 7.0 GB')).toBeOnTheScreen();
  });

  test('estimated load is labelled', async () => {
    await renderMonitor({
      prepare: (testServices) => storeSample(testServices, 'cpuLoadEstimatedPct', 50, 5),
    });

    await pressControl('tab', '1 h');

    expect(screen.getByText('Estimated')).toBeOnTheScreen();
  });

  test('temperatures follow the °F setting', async () => {
    await renderMonitor({
      async prepare(testServices) {
        await testServices.services.settings.saveSettings({ ...DEFAULT_SETTINGS, tempUnit: 'F' });
        await storeSample(testServices, 'cpuTempC', 80, 5);
      },
    });

    await pressControl('tab', '1 h');

    expect(screen.getByLabelText('Maximum, 176.0 °F')).toBeOnTheScreen();
    expect(screen.queryAllByText(/°C/)).toEqual([]);
  });

  describe.each([
    ['forwards', 30 * 60 * MINUTE_MS],
    ['backwards', -30 * 60 * MINUTE_MS],
  ])('after the wall clock jumps %s', (_direction, jumpMs) => {
    async function jumpWallClock() {
      jest.setSystemTime(Date.now() + jumpMs);
      await advanceTime(1000);
      await advanceTime(50);
    }

    test('samples keep their age', async () => {
      await renderMonitor({
        async prepare(testServices) {
          await storeSample(testServices, 'ramUsedMB', 6144, 30);
          await storeSample(testServices, 'ramUsedMB', 7168, 90);
        },
      });

      await jumpWallClock();
      await pressControl('tab', '1 h');

      expect(screen.getByLabelText('Maximum, 6.0 GB')).toBeOnTheScreen();
    });

    test('a run keeps its marker', async () => {
      const { services } = await renderMonitor();
      await pressControl('tab', '1 h');
      void services.runController.startRun({ kind: 'cpu' });
      await advanceTime(35_000);

      await jumpWallClock();

      expect(screen.getByText(/^CPU Score \d\d:\d\d$/)).toBeOnTheScreen();
    });
  });

  test('a database that cannot open shows "Not available"', async () => {
    await renderMonitor({ scenarios: ['database-error'] });

    await pressControl('tab', '24 h');

    expect(screen.getByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });

  test('Export CSV shares the range, including the samples not yet written', async () => {
    const { platform } = await renderMonitor({
      async prepare(testServices) {
        setRamUsed(testServices, 4);
        await storeSample(testServices, 'ramUsedMB', 6144, 30);
        await storeSample(testServices, 'ramUsedMB', 7168, 90);
      },
    });
    await pressControl('tab', '1 h');

    await pressControl('button', 'Export CSV');

    const [file] = platform.files.sharedFiles;
    const ramColumn = file?.content
      .trim()
      .split('\r\n')
      .map((line) => line.split(',')[4]);
    expect(file?.mimeType).toBe('text/csv');
    expect(ramColumn).toEqual(['ram_used_mib', '6144', '4096']);
  });

  test('a failed export is reported', async () => {
    await renderMonitor({ scenarios: ['database-error'] });
    await pressControl('tab', '1 h');

    await pressControl('button', 'Export CSV');

    expect(screen.getByText('The history couldn’t be exported. Try again.')).toBeOnTheScreen();
  });
});
