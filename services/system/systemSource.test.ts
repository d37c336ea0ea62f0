import { createFakeDevice, type FakeDevice } from '@/dev/fakes/device';
import { systemClock } from '@/lib/platform/clock';
import { EMPTY_SECTIONS } from '@/lib/system/emptySections';
import { getZonePath, PROC_STAT_PATH } from '@/lib/system/paths';
import { snapshotSchema } from '@/lib/system/snapshot';

import { createSystemSource } from './systemSource';

function createSource(...scenarios: string[]) {
  const device = createFakeDevice(new Set(scenarios));
  return { device, state: device.state, source: createSystemSource(device, systemClock) };
}

async function runToCompletion<Result>(promise: Promise<Result>) {
  await jest.runAllTimersAsync();
  return promise;
}

function failEveryMethod({ state, ...methods }: FakeDevice, fault: 'throw' | 'hang') {
  state.faults = Object.fromEntries(Object.keys(methods).map((method) => [method, fault]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['exact-load', 'restricted', 'overheating', 'findings', 'many-sensors'])(
  'the %s phone gives a valid snapshot',
  async (scenario) => {
    const snapshot = await runToCompletion(createSource(scenario).source.readSnapshot());
    expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
  },
);

test('a fresh snapshot has measured load and every rate', async () => {
  const { cpu, net, storageActivity } = await runToCompletion(
    createSource('exact-load').source.readSnapshot(),
  );
  expect([
    ...cpu.loadPct,
    net.rxBps,
    net.txBps,
    storageActivity.readBps,
    storageActivity.writeBps,
  ]).not.toContain(null);
});

test('a fresh read leaves the baseline of the periodic readers unchanged', async () => {
  const { source, state } = createSource();
  const readers = source.createSectionReaders();
  state.files[PROC_STAT_PATH] = 'cpu0 0 0 0 0';
  await readers.cpu();
  state.files[PROC_STAT_PATH] = 'cpu0 100 0 0 0';
  await runToCompletion(source.readCpu());
  state.files[PROC_STAT_PATH] = 'cpu0 100 0 0 100';
  expect((await readers.cpu()).loadPct[0]).toBe(50);
});

test.each(['throw', 'hang'] as const)(
  'every section is empty when every native method has the fault "%s"',
  async (fault) => {
    const { source, device } = createSource();
    failEveryMethod(device, fault);
    expect(await runToCompletion(source.readSnapshot())).toEqual({
      takenAt: expect.any(String),
      ...EMPTY_SECTIONS,
    });
  },
);

test('static values are loaded after an earlier attempt failed', async () => {
  const { source, device, state } = createSource();
  failEveryMethod(device, 'throw');
  await runToCompletion(source.readSnapshot());
  state.faults = {};
  const { cpu, system, temps } = await runToCompletion(source.readSnapshot());
  expect([cpu.cores, system.model, temps?.length]).toEqual([8, 'Demo phone', 11]);
});

test('build values are read once', async () => {
  const { source, state } = createSource();
  await source.readSystem();
  await source.readSystem();
  expect(state.readCounts.readBuild).toBe(1);
});

test('reading one section calls no other source', async () => {
  const { source, state } = createSource();
  await source.readBattery();
  expect(state.readCounts).toEqual({ readBattery: 1 });
});

test('interface counters are read only while a VPN is active', async () => {
  const { source, state } = createSource();
  const readers = source.createSectionReaders();
  await readers.net();
  state.traffic.transports = [1, 4];
  await readers.net();
  expect(state.readCounts.readInterfaces).toBe(1);
});

test('zones after a gap in the indexes are found', async () => {
  const { source, state } = createSource();
  state.files = { [getZonePath(60, 'type')]: 'npu', [getZonePath(60, 'temp')]: '35000' };
  expect(await source.readTemps()).toContainEqual({ sensor: 'npu', c: 35, id: 'npu#60', group: 'other' });
});

test('all 100 zones of a large device are read', async () => {
  expect(await createSource('many-sensors').source.readTemps()).toHaveLength(100);
});

test('each ignored zone has its reason', async () => {
  const ignoredZones = await createSource().source.readIgnoredZones();
  expect(ignoredZones.map(({ sensor, reason }) => `${sensor}: ${reason}`)).toEqual([
    'soc: not_temperature',
    'vbat: not_temperature',
    'cpu-hw-trip-0: constant',
    'sdr0: placeholder',
  ]);
});

test('absent hardware is reported', async () => {
  expect(await createSource('no-torch').source.readHardwarePresence()).toEqual({
    hasTorch: false,
    hasVibrator: true,
  });
});

test('hardware counts as present when its query fails', async () => {
  const { source, device } = createSource('no-torch');
  failEveryMethod(device, 'throw');
  expect(await source.readHardwarePresence()).toEqual({ hasTorch: true, hasVibrator: true });
});
