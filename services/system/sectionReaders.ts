import type { Clock } from '@/lib/platform/clock';
import { createBatteryConverter } from '@/lib/system/battery';
import { createCurrentConverter } from '@/lib/system/batteryCurrent';
import { convertDisplay, convertSystemInfo, convertThermalStatus } from '@/lib/system/deviceInfo';
import type { DeviceModule } from '@/lib/system/deviceModule';
import { EMPTY_SECTIONS, type SectionName, type Sections } from '@/lib/system/emptySections';
import { convertMemory } from '@/lib/system/memory';
import { createNetworkConverter, getNetworkType } from '@/lib/system/network';
import { DISKSTATS_PATH, MEMINFO_PATH } from '@/lib/system/paths';
import { convertVolumes, createActivityConverter } from '@/lib/system/storage';
import type { SectionReaders } from '@/lib/system/systemSource';

import { cacheResult } from './cacheResult';
import type { CalibrationRepository } from './calibrationRepository';
import { createCpuReaderFactory } from './cpuReader';

interface ReaderDependencies {
  deviceModule: DeviceModule;
  clock: Clock;
  readFiles: DeviceModule['readFiles'];
  readTemps: SectionReaders['temps'];
  calibrations?: CalibrationRepository;
}

async function readOrNull<Result>(read: () => Promise<Result>): Promise<Result | null> {
  try {
    return await read();
  } catch {
    return null;
  }
}

function guardSection<Name extends SectionName>(name: Name, read: () => Promise<Sections[Name]>) {
  return async () => (await readOrNull(read)) ?? EMPTY_SECTIONS[name];
}

/** Static values and detected units are shared by all readers; rate baselines belong to one set of readers. */
export function createSectionReadersFactory({
  deviceModule,
  clock,
  readFiles,
  readTemps,
  calibrations,
}: ReaderDependencies) {
  const getBuild = cacheResult(() => deviceModule.readBuild());
  const readBuild = () => readOrNull(getBuild);
  const readFile = async (path: string) => (await readOrNull(() => readFiles([path], true)))?.[0];
  const createCpuReader = createCpuReaderFactory(readFiles, readBuild);
  const getBatteryConverter = cacheResult(async () =>
    createBatteryConverter(
      createCurrentConverter(await calibrations?.loadCalibration(), calibrations?.saveCalibration),
    ),
  );

  return function createSectionReaders(): SectionReaders {
    const convertTraffic = createNetworkConverter();
    const convertDiskstats = createActivityConverter();
    return {
      cpu: guardSection('cpu', createCpuReader()),
      ram: guardSection('ram', async () =>
        convertMemory(await readOrNull(() => deviceModule.readMemory()), await readFile(MEMINFO_PATH)),
      ),
      battery: guardSection('battery', async () => {
        const convertBattery = await getBatteryConverter();
        return convertBattery(await deviceModule.readBattery());
      }),
      display: guardSection('display', async () => convertDisplay(await deviceModule.readDisplay())),
      storage: guardSection('storage', async () => convertVolumes(await deviceModule.readVolumes())),
      storageActivity: guardSection('storageActivity', async () =>
        convertDiskstats(await readFile(DISKSTATS_PATH), clock.getMonotonicMs()),
      ),
      temps: guardSection('temps', readTemps),
      thermalStatus: guardSection('thermalStatus', async () =>
        convertThermalStatus(await deviceModule.readThermalStatus()),
      ),
      net: guardSection('net', async () => {
        const traffic = await deviceModule.readTraffic();
        const interfaces =
          getNetworkType(traffic) === 'vpn' ? await readOrNull(() => deviceModule.readInterfaces()) : null;
        return convertTraffic(traffic, interfaces, clock.getMonotonicMs());
      }),
      system: guardSection('system', async () =>
        convertSystemInfo(await readBuild(), await readOrNull(() => deviceModule.readUptimeMs())),
      ),
    };
  };
}
