import type { DeviceModule } from '@/lib/system/deviceModule';
import { getZonePath } from '@/lib/system/paths';
import type { Snapshot } from '@/lib/system/snapshot';
import {
  convertZoneReadings,
  createThermalZone,
  type IgnoredZone,
  type ThermalZone,
} from '@/lib/system/thermalZones';

import { cacheResult } from './cacheResult';

const PROBE_BATCH_SIZE = 32;
const MAX_ZONE_COUNT = 512;

/** Probes zone indexes until a whole batch is unreadable: indexes have gaps, and single zones can be denied. */
async function discoverZones(readFiles: DeviceModule['readFiles']) {
  const allZones: ThermalZone[] = [];
  const polledZones: ThermalZone[] = [];
  const polledPaths: string[] = [];
  for (let firstIndex = 0; firstIndex < MAX_ZONE_COUNT; firstIndex += PROBE_BATCH_SIZE) {
    const typePaths = Array.from({ length: PROBE_BATCH_SIZE }, (_, offset) =>
      getZonePath(firstIndex + offset, 'type'),
    );
    const sensors = (await readFiles(typePaths, false)).map((content) => content?.trim());
    if (!sensors.some(Boolean)) break;
    sensors.forEach((sensor, offset) => {
      if (!sensor) return;
      const zone = createThermalZone(sensor, firstIndex + offset);
      allZones.push(zone);
      if (zone.typeRejection) return;
      polledZones.push(zone);
      polledPaths.push(getZonePath(firstIndex + offset, 'temp'));
    });
  }
  return { allZones, polledZones, polledPaths };
}

export function createThermalReader(readFiles: DeviceModule['readFiles']) {
  const getZones = cacheResult(() => discoverZones(readFiles));
  return {
    async readTemps(): Promise<Snapshot['temps']> {
      const { polledZones, polledPaths } = await getZones();
      const temperatures = convertZoneReadings(polledZones, await readFiles(polledPaths, true));
      return temperatures.length > 0 ? temperatures : null;
    },
    /** The zones that the last `readTemps` omitted. */
    async getIgnoredZones(): Promise<IgnoredZone[]> {
      const { allZones } = await getZones();
      return allZones.flatMap(({ id, sensor, rejection }) =>
        rejection ? [{ id, sensor, reason: rejection }] : [],
      );
    },
  };
}
