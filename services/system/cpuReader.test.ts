import type { RawBuild } from '@/lib/system/deviceModule';
import {
  CPU_ONLINE_PATH,
  CPU_PRESENT_PATH,
  CPUINFO_PATH,
  getCoreOnlinePath,
  getCpufreqPath,
  PROC_STAT_PATH,
} from '@/lib/system/paths';

import { createCpuReaderFactory } from './cpuReader';

function createReader(files: Record<string, string>, build: RawBuild = {}) {
  const readFiles = jest.fn(async (paths: readonly string[], _keepOpen: boolean) =>
    paths.map((path) => files[path] ?? null),
  );
  return { readCpu: createCpuReaderFactory(readFiles, async () => build)(), readFiles };
}

function createCoreFiles(coreId: number, freqMHz: number, maxFreqMHz: number, relatedIds = `${coreId}`) {
  return {
    [getCpufreqPath(coreId, 'scaling_cur_freq')]: `${freqMHz * 1000}\n`,
    [getCpufreqPath(coreId, 'cpuinfo_max_freq')]: `${maxFreqMHz * 1000}\n`,
    [getCpufreqPath(coreId, 'related_cpus')]: `${relatedIds}\n`,
    [getCpufreqPath(coreId, 'scaling_governor')]: 'walt\n',
  };
}

const formatBlock = (coreId: number, part: string) =>
  `processor\t: ${coreId}\nCPU implementer\t: 0x41\nCPU part\t: ${part}\n\n`;
const SHARED_BLOCK_CPUINFO = `Processor\t: AArch64\nprocessor\t: 0\n${formatBlock(1, '0xd08')}`;
const TWO_CORES = {
  [CPU_PRESENT_PATH]: '0-1\n',
  ...createCoreFiles(0, 500, 2000),
  ...createCoreFiles(1, 1500, 3000),
};

test('load is estimated from the frequency when /proc/stat is unreadable', async () => {
  expect(await createReader(TWO_CORES).readCpu()).toMatchObject({ loadPct: [25, 50], loadEstimated: true });
});

test('measured load follows the cpuN label when a core has no line', async () => {
  const files = { ...TWO_CORES, [PROC_STAT_PATH]: 'cpu0 0 0 0 0\ncpu1 0 0 0 0\n' };
  const { readCpu } = createReader(files);
  await readCpu();
  files[PROC_STAT_PATH] = 'cpu1 30 0 0 70\n';
  expect(await readCpu()).toMatchObject({ loadPct: [null, 30], loadEstimated: false });
});

test('per-core arrays are indexed by position among the present cores', async () => {
  const { readCpu } = createReader({ [CPU_PRESENT_PATH]: '0,4-5\n', ...createCoreFiles(4, 900, 1800) });
  expect((await readCpu()).freqMHz).toEqual([null, 900, null]);
});

test('the stale frequency of an offline core is null', async () => {
  const { readCpu } = createReader({ ...TWO_CORES, [getCoreOnlinePath(1)]: '0\n' });
  expect((await readCpu()).freqMHz).toEqual([500, null]);
});

test('a core outside the online list has no estimated load', async () => {
  const { readCpu } = createReader({ ...TWO_CORES, [CPU_ONLINE_PATH]: '0\n' });
  expect((await readCpu()).loadPct).toEqual([25, null]);
});

test.each([
  [1, 2],
  [8, 8],
])('with two cores in cpuinfo and %d from the runtime there are %d', async (processorCount, expected) => {
  const { readCpu } = createReader({ [CPUINFO_PATH]: SHARED_BLOCK_CPUINFO }, { processorCount });
  expect((await readCpu()).cores).toBe(expected);
});

test('a core that comes online later gets its name and limits', async () => {
  const files = {
    [CPU_PRESENT_PATH]: '0-1\n',
    [CPUINFO_PATH]: formatBlock(0, '0xd03'),
    ...createCoreFiles(0, 500, 2000),
  };
  const { readCpu } = createReader(files);
  await readCpu();
  Object.assign(files, createCoreFiles(1, 1500, 3000), { [CPUINFO_PATH]: formatBlock(1, '0xd09') });
  expect((await readCpu()).clusters).toEqual([
    { coreIndexes: [0], coreName: 'Cortex-A53', minFreqMHz: null, maxFreqMHz: 2000, governor: 'walt' },
    { coreIndexes: [1], coreName: 'Cortex-A73', minFreqMHz: null, maxFreqMHz: 3000, governor: 'walt' },
  ]);
});

test('static files that never become readable are retried only three times', async () => {
  const { readCpu, readFiles } = createReader({
    [CPU_PRESENT_PATH]: '0\n',
    [getCpufreqPath(0, 'scaling_cur_freq')]: '500000\n',
  });
  for (let tick = 0; tick < 10; tick += 1) await readCpu();
  expect(
    readFiles.mock.calls.filter(([paths]) => paths.includes(getCpufreqPath(0, 'cpuinfo_max_freq'))),
  ).toHaveLength(4);
});

test('an offline core joins the cluster that shares its clock', async () => {
  const { readCpu } = createReader({
    [CPU_PRESENT_PATH]: '0-2\n',
    ...createCoreFiles(0, 500, 2000, '0 1 2'),
  });
  expect((await readCpu()).clusters).toMatchObject([{ coreIndexes: [0, 1, 2], maxFreqMHz: 2000 }]);
});

test('a shared cpuinfo block names no core when the clusters differ', async () => {
  const { readCpu } = createReader({ ...TWO_CORES, [CPUINFO_PATH]: SHARED_BLOCK_CPUINFO });
  expect((await readCpu()).clusters.map(({ coreName }) => coreName)).toEqual([null, null]);
});

test('a shared cpuinfo block names the only cluster', async () => {
  const { readCpu } = createReader({
    [CPUINFO_PATH]: SHARED_BLOCK_CPUINFO,
    ...createCoreFiles(0, 500, 2000, '0 1'),
  });
  expect((await readCpu()).clusters).toMatchObject([{ coreName: 'Cortex-A72' }]);
});

test('cores with no name and no limits form no cluster', async () => {
  expect((await createReader({ [CPU_PRESENT_PATH]: '0-7\n' }).readCpu()).clusters).toEqual([]);
});

test.each([
  ['SM8450', 'Hardware\t: Board A\n', 'SM8450'],
  ['unknown', 'Hardware\t: Board A\n', 'Board A'],
  ['unknown', 'model name\t: ARMv8 Processor rev 4 (v8l)\n', 'qcom'],
])('SOC_MODEL %s with cpuinfo %j gives chip name %s', async (socModel, cpuinfo, expected) => {
  const { readCpu } = createReader({ [CPUINFO_PATH]: cpuinfo }, { socModel, hardware: 'qcom' });
  expect((await readCpu()).model).toBe(expected);
});
