import { type Clock, getIsoTimestamp, waitForDuration } from '@/lib/platform/clock';
import type { DeviceModule } from '@/lib/system/deviceModule';
import { EMPTY_SECTIONS, SECTION_NAMES, type SectionName, type Sections } from '@/lib/system/emptySections';
import { TRAFFIC_WINDOW_MS } from '@/lib/system/network';
import { resolveWithin } from '@/lib/system/resolveWithin';
import type { SectionReaders, SystemSource } from '@/lib/system/systemSource';

import type { CalibrationRepository } from './calibrationRepository';
import { createSectionReadersFactory } from './sectionReaders';
import { createThermalReader } from './thermalReader';

export const READ_TIMEOUT_MS = 3000;
const RATE_WINDOW_MS = 1000;
/** A timer can fire slightly early by the monotonic clock, which would leave the traffic window too short. */
const TIMER_MARGIN_MS = 50;

/** For each section with a rate: given a first reading, the delay before the second; 0 if none is needed. */
const SECOND_READ_DELAYS: { [Name in SectionName]?: (first: Sections[Name]) => number } = {
  cpu: ({ cores, loadEstimated }) => (cores === null || loadEstimated ? 0 : RATE_WINDOW_MS),
  storageActivity: () => RATE_WINDOW_MS,
  net: ({ rxTotalBytes, txTotalBytes }) =>
    (rxTotalBytes ?? txTotalBytes) === null ? 0 : TRAFFIC_WINDOW_MS + TIMER_MARGIN_MS,
};

/** Without `calibrations`, the battery current's unit and sign are detected anew in each process. */
export function createSystemSource(
  deviceModule: DeviceModule,
  clock: Clock,
  calibrations?: CalibrationRepository,
): SystemSource {
  const readFiles: DeviceModule['readFiles'] = async (paths, keepOpen) =>
    deviceModule.readFiles(paths, keepOpen);
  const { readTemps, getIgnoredZones } = createThermalReader(readFiles);
  const createSectionReaders = createSectionReadersFactory({
    deviceModule,
    clock,
    readFiles,
    readTemps,
    calibrations,
  });

  async function readSection<Name extends SectionName>(name: Name): Promise<Sections[Name]> {
    const read: SectionReaders[Name] = createSectionReaders()[name];
    const first = await resolveWithin(read(), READ_TIMEOUT_MS, EMPTY_SECTIONS[name]);
    const delayMs = SECOND_READ_DELAYS[name]?.(first) ?? 0;
    if (delayMs === 0) return first;
    await waitForDuration(delayMs);
    return resolveWithin(read(), READ_TIMEOUT_MS, first);
  }

  async function readSections(): Promise<Sections> {
    const entries = await Promise.all(SECTION_NAMES.map(async (name) => [name, await readSection(name)]));
    return Object.fromEntries(entries);
  }

  // On failure the hardware counts as present: its test then stays reachable and reports the fault.
  const readPresence = (read: () => Promise<boolean>) =>
    resolveWithin(Promise.resolve().then(read), READ_TIMEOUT_MS, true);

  return {
    readCpu: () => readSection('cpu'),
    readRam: () => readSection('ram'),
    readBattery: () => readSection('battery'),
    readDisplay: () => readSection('display'),
    readStorage: () => readSection('storage'),
    readTemps: () => readSection('temps'),
    readNetwork: () => readSection('net'),
    readSystem: () => readSection('system'),
    readSnapshot: async () => ({ takenAt: getIsoTimestamp(clock), ...(await readSections()) }),
    async readHardwarePresence() {
      const [hasTorch, hasVibrator] = await Promise.all([
        readPresence(() => deviceModule.hasTorch()),
        readPresence(() => deviceModule.hasVibrator()),
      ]);
      return { hasTorch, hasVibrator };
    },
    async readIgnoredZones() {
      // A zone's value can be the reason, so the zones are read first.
      await readSection('temps');
      return resolveWithin(getIgnoredZones(), READ_TIMEOUT_MS, []);
    },
    createSectionReaders,
  };
}
