import { formatTemperature, NOT_AVAILABLE } from '@/lib/format/quantities';
import type { TempUnit } from '@/lib/settings/settings';
import { getSensorGroupLabel, getSensorLabel, getThermalStatusLabel } from '@/lib/system/labels';
import { SENSOR_GROUPS, type Snapshot, type Temperature } from '@/lib/system/snapshot';

import type { DetailGroup } from './fields';

interface TemperatureSections extends Pick<Snapshot, 'temps' | 'thermalStatus'> {
  /** Omit it for a snapshot without the battery section. */
  battery?: Pick<Snapshot['battery'], 'tempC'>;
}

function getSensorGroups(temps: readonly Temperature[], tempUnit: TempUnit): DetailGroup[] {
  return SENSOR_GROUPS.map((group) => ({
    title: `${getSensorGroupLabel(group)} sensors`,
    fields: temps
      .filter((temperature) => temperature.group === group)
      .map(({ sensor, c }) => ({
        label: getSensorLabel(sensor),
        value: formatTemperature(c, tempUnit),
        caption: sensor,
      })),
  })).filter(({ fields }) => fields.length > 0);
}

export function getTemperatureGroups(
  { temps, thermalStatus, battery }: TemperatureSections,
  tempUnit: TempUnit,
): DetailGroup[] {
  return [
    {
      title: 'Reported by Android',
      fields: [
        { label: 'Thermal status', value: getThermalStatusLabel(thermalStatus) },
        ...(battery
          ? [{ label: 'Battery temperature', value: formatTemperature(battery.tempC, tempUnit) }]
          : []),
      ],
    },
    ...(temps?.length
      ? getSensorGroups(temps, tempUnit)
      : [{ title: 'Sensors', fields: [{ label: 'Chip and board sensors', value: NOT_AVAILABLE }] }]),
  ];
}
