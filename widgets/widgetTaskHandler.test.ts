import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { saveFastRefreshChoice } from '@/lib/widgets/refreshSchedule';
import { createRun } from '@/test/createRun';
import { createTestServices } from '@/test/createTestServices';
import { inspectPlacedWidget } from '@/test/widgetDrawing';

const MINUTE_MS = 60_000;

/** Services as the headless task has them: no screen has been rendered. */
async function startColdProcess(...scenarios: string[]) {
  jest.useRealTimers();
  const { services, platform } = await createTestServices({ scenarios });
  jest.useFakeTimers({ now: Date.parse('2027-01-11T09:00:00Z') });
  return {
    services,
    host: platform.widgetHost,
    deviceState: platform.deviceModule.state,
    getLastUpdate: async () => (await services.widgets.listConfigs())[0]?.lastUpdate,
  };
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('an update', () => {
  test('draws a light and a dark widget', async () => {
    const { host } = await startColdProcess();
    const { widgetId } = host.addWidget('storage');
    await jest.advanceTimersByTimeAsync(0);
    expect(inspectPlacedWidget(host, widgetId, 'light').rootProps).toMatchObject({
      backgroundColor: '#FFFFFF',
    });
    expect(inspectPlacedWidget(host, widgetId, 'dark').rootProps).toMatchObject({
      backgroundColor: '#141517',
    });
  });

  test('records the type and time', async () => {
    const { host, services } = await startColdProcess();
    host.addWidget('storage');
    await jest.advanceTimersByTimeAsync(0);
    expect(await services.widgets.listConfigs()).toEqual([
      { widgetId: 1, type: 'storage', lastUpdate: '2027-01-11T09:00:00.000Z' },
    ]);
  });

  test('reads only the source that its widget shows', async () => {
    const { host, deviceState } = await startColdProcess();
    host.addWidget('storage');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(deviceState.readCounts).toEqual({ readVolumes: 1 });
  });

  test.each(['cpu', 'temps', 'traffic'] as const)(
    'of the %s widget reads nothing in its first 3 s',
    async (type) => {
      const { host, deviceState } = await startColdProcess();
      host.addWidget(type);
      await jest.advanceTimersByTimeAsync(2999);
      expect(deviceState.totalReadCount).toBe(0);
      await jest.advanceTimersByTimeAsync(1);
      expect(deviceState.totalReadCount).toBeGreaterThan(0);
    },
  );

  test('of a new traffic widget shows Measuring, then the rates', async () => {
    const { host } = await startColdProcess();
    const { widgetId } = host.addWidget('traffic');
    expect(inspectPlacedWidget(host, widgetId).texts).toEqual(['Traffic', 'Measuring…']);
    await jest.advanceTimersByTimeAsync(6000);
    expect(inspectPlacedWidget(host, widgetId).texts.filter((text) => text.endsWith('B/s'))).toHaveLength(2);
  });

  test('keeps the previous reading on screen while it measures', async () => {
    const { host } = await startColdProcess();
    const { widgetId } = host.addWidget('cpu');
    await jest.advanceTimersByTimeAsync(5000);
    await host.requestUpdates();
    expect(inspectPlacedWidget(host, widgetId).texts).toContain('estimated');
  });

  test('uses the stored temperature unit', async () => {
    const { host, services, deviceState } = await startColdProcess();
    deviceState.battery.temperature = 300;
    await services.settings.saveSettings({ ...DEFAULT_SETTINGS, tempUnit: 'F' });
    const { widgetId } = host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(0);
    expect(inspectPlacedWidget(host, widgetId).texts).toContain('86.0 °F');
  });

  test('shows Not available when its source hangs', async () => {
    const { host, deviceState } = await startColdProcess();
    deviceState.faults.readVolumes = 'hang';
    const { widgetId } = host.addWidget('storage');
    await jest.advanceTimersByTimeAsync(5000);
    expect(inspectPlacedWidget(host, widgetId).texts).toContain('Not available');
  });

  test('draws when the database cannot open', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { host } = await startColdProcess('database-error');
    const { widgetId } = host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(0);
    expect(inspectPlacedWidget(host, widgetId).texts).toContain('78 %');
  });

  test('draws when the alarm cannot be scheduled', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { host } = await startColdProcess();
    jest.spyOn(host, 'setAlarmInterval').mockRejectedValue(new Error('Injected fault'));
    const { widgetId } = host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(0);
    expect(inspectPlacedWidget(host, widgetId).texts).toContain('78 %');
  });

  test('leaves a benchmark in progress running', async () => {
    const { host, services } = await startColdProcess();
    const run = createRun({ status: 'running' });
    await services.runs.saveRun(run);
    host.addWidget('cpu');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await services.runs.getRun(run.id)).toMatchObject({ status: 'running' });
  });

  test('after a resize draws the form for the new size', async () => {
    const { host } = await startColdProcess();
    const widget = host.addWidget('battery');
    host.resizeWidget(widget, { width: 110, height: 40 });
    await jest.advanceTimersByTimeAsync(0);
    expect(inspectPlacedWidget(host, widget.widgetId).texts).toEqual(['Battery', expect.any(String), '78 %']);
  });
});

describe('removing a widget', () => {
  test('deletes only its record', async () => {
    const { host, services } = await startColdProcess();
    const batteryWidget = host.addWidget('battery');
    host.addWidget('storage');
    await jest.advanceTimersByTimeAsync(0);
    host.removeWidget(batteryWidget);
    await jest.advanceTimersByTimeAsync(0);
    expect(await services.widgets.listConfigs()).toMatchObject([{ type: 'storage' }]);
  });

  test('during its update leaves no record', async () => {
    const { host, services } = await startColdProcess();
    const widget = host.addWidget('cpu');
    await jest.advanceTimersByTimeAsync(1000);
    host.removeWidget(widget);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await services.widgets.listConfigs()).toEqual([]);
  });

  test('keeps the alarm while another widget remains', async () => {
    const { host } = await startColdProcess('alarm-granted');
    host.addWidget('storage');
    host.removeWidget(host.addWidget('battery'));
    await jest.advanceTimersByTimeAsync(0);
    expect(host.isAlarmScheduled()).toBe(true);
  });

  test('cancels the alarm when it was the last one', async () => {
    const { host } = await startColdProcess('alarm-granted');
    const widget = host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(0);
    expect(host.isAlarmScheduled()).toBe(true);
    host.removeWidget(widget);
    await jest.advanceTimersByTimeAsync(0);
    expect(host.isAlarmScheduled()).toBe(false);
  });
});

describe('the refresh interval', () => {
  test.each([
    ['alarm-granted', '2027-01-11T09:25:00.000Z'],
    ['alarm-revoked', '2027-01-11T09:00:00.000Z'],
    ['alarm-pre-granted', '2027-01-11T09:00:00.000Z'],
    ['alarm-not-required', '2027-01-11T09:00:00.000Z'],
  ])('by default with %s gives a last update of %s at 09:29', async (scenario, expectedUpdate) => {
    const { host, getLastUpdate } = await startColdProcess(scenario);
    host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(29 * MINUTE_MS);
    expect(await getLastUpdate()).toBe(expectedUpdate);
  });

  test.each(['alarm-pre-granted', 'alarm-not-required'])(
    'with %s is 5 min once the user opts in',
    async (scenario) => {
      const { host, services, getLastUpdate } = await startColdProcess(scenario);
      await saveFastRefreshChoice(services, true);
      host.addWidget('battery');
      await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
      expect(await getLastUpdate()).toBe('2027-01-11T09:05:00.000Z');
    },
  );

  test('becomes 5 min after a grant while the app is closed', async () => {
    const { host, getLastUpdate } = await startColdProcess();
    host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    host.setPermission(true);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(await getLastUpdate()).toBe('2027-01-11T09:10:00.000Z');
  });

  test('returns to 30 min after a revocation', async () => {
    const { host, getLastUpdate } = await startColdProcess('alarm-granted');
    host.addWidget('battery');
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
    host.setPermission(false);
    await jest.advanceTimersByTimeAsync(23 * MINUTE_MS);
    expect(await getLastUpdate()).toBe('2027-01-11T09:05:00.000Z');
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    expect(await getLastUpdate()).toBe('2027-01-11T09:30:00.000Z');
  });
});
