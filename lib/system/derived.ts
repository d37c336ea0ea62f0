import { calculateMean } from '@/lib/math/statistics';

import { getSensorGroupLabel } from './labels';
import type { Cpu, SensorGroup, Snapshot, SystemInfo, Temperature } from './snapshot';

type ThermalSections = Pick<Snapshot, 'temps' | 'battery'>;

export interface PrimaryTemperature {
  /** The sensor group's label, such as "CPU". */
  label: string;
  /** The zone type, or "battery" for the battery broadcast. */
  sensor: string;
  c: number;
}

const PRIMARY_GROUPS: readonly SensorGroup[] = ['cpu', 'battery', 'gpu', 'surface'];

/** Mean over the online cores. */
export function getMeanLoadPct(cpu: Pick<Cpu, 'loadPct'>): number | null {
  return calculateMean(cpu.loadPct);
}

/** Mean over the online cores. */
export function getMeanFreqMHz(cpu: Pick<Cpu, 'freqMHz'>): number | null {
  return calculateMean(cpu.freqMHz);
}

function getHottestSensors({ temps, battery }: ThermalSections) {
  const hottestByGroup: Partial<Record<SensorGroup, Pick<Temperature, 'sensor' | 'c'>>> = {};
  for (const temperature of temps ?? []) {
    const hottest = hottestByGroup[temperature.group];
    if (!hottest || temperature.c > hottest.c) hottestByGroup[temperature.group] = temperature;
  }
  if (battery.tempC !== null) hottestByGroup.battery = { sensor: 'battery', c: battery.tempC };
  return hottestByGroup;
}

/** The hottest CPU zone, else the battery. Not the maximum of all zones: a faulty one would dominate it. */
export function getPrimaryTemperature(snapshot: ThermalSections): PrimaryTemperature | null {
  const hottestByGroup = getHottestSensors(snapshot);
  for (const group of PRIMARY_GROUPS) {
    const hottest = hottestByGroup[group];
    if (hottest) return { label: getSensorGroupLabel(group), sensor: hottest.sensor, c: hottest.c };
  }
  return null;
}

/** Each group's maximum in °C. The battery broadcast takes precedence over battery zones. */
export function getGroupTemperatures(snapshot: ThermalSections): Record<SensorGroup, number | null> {
  const { cpu, gpu, battery, surface, modem, power, other } = getHottestSensors(snapshot);
  return {
    cpu: cpu?.c ?? null,
    gpu: gpu?.c ?? null,
    battery: battery?.c ?? null,
    surface: surface?.c ?? null,
    modem: modem?.c ?? null,
    power: power?.c ?? null,
    other: other?.c ?? null,
  };
}

/** "Samsung SM-S911B". The manufacturer is omitted when the model already starts with it. */
export function getDeviceLabel({ manufacturer, model }: Pick<SystemInfo, 'manufacturer' | 'model'>): string {
  if (!manufacturer) return model ?? 'Unknown device';
  if (model?.toLowerCase().startsWith(manufacturer.toLowerCase())) return model;
  const brand = manufacturer.charAt(0).toUpperCase() + manufacturer.slice(1);
  return model ? `${brand} ${model}` : brand;
}
