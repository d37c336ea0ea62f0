import { SENSOR_GROUPS, type Snapshot, type Temperature } from '@/lib/system/snapshot';

export type Sensor = Omit<Temperature, 'c'>;

// Each visible chart looks its sensor up in 60 snapshots per tick, so each `temps` array is indexed once.
const temperaturesById = new WeakMap<readonly Temperature[], Map<string, number>>();

export function getSensorTempC({ temps }: Snapshot, sensorId: string): number | null {
  if (!temps) return null;
  if (!temperaturesById.has(temps)) temperaturesById.set(temps, new Map(temps.map(({ id, c }) => [id, c])));
  return temperaturesById.get(temps)?.get(sensorId) ?? null;
}

/**
 * Adds the sensors that appear in `temps` for the first time, ordered by group. None is removed, so a zone
 * that is unreadable for a tick keeps its chart. Returns `sensors` itself when nothing is added.
 */
export function mergeSensors(sensors: readonly Sensor[], temps: Snapshot['temps']): readonly Sensor[] {
  const knownIds = new Set(sensors.map(({ id }) => id));
  const added = (temps ?? []).filter(({ id }) => !knownIds.has(id));
  if (added.length === 0) return sensors;
  const merged = [...sensors, ...added.map(({ id, sensor, group }) => ({ id, sensor, group }))];
  return SENSOR_GROUPS.flatMap((group) => merged.filter((sensor) => sensor.group === group));
}
