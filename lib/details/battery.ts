import {
  formatCharge,
  formatCurrent,
  formatInteger,
  formatPercent,
  formatPower,
  formatTemperature,
  formatVoltage,
} from '@/lib/format/quantities';
import type { TempUnit } from '@/lib/settings/settings';
import { getBatteryHealthLabel, getBatteryStatusLabel, getPowerSourceLabel } from '@/lib/system/labels';
import type { Battery } from '@/lib/system/snapshot';

import { formatFlag, formatText, type DetailGroup } from './fields';

export function getBatteryGroups(battery: Battery, tempUnit: TempUnit): DetailGroup[] {
  return [
    {
      title: 'Charge',
      fields: [
        { label: 'Level', value: formatPercent(battery.pct) },
        { label: 'Status', value: getBatteryStatusLabel(battery.status) },
        { label: 'Power source', value: getPowerSourceLabel(battery.powerSource) },
        { label: 'Remaining charge', value: formatCharge(battery.capacityMAh) },
        { label: 'Battery Saver', value: formatFlag(battery.batterySaver, 'On', 'Off') },
      ],
    },
    {
      title: 'Power',
      fields: [
        { label: 'Voltage', value: formatVoltage(battery.voltageMV) },
        { label: 'Current', value: formatCurrent(battery.currentMA), caption: 'Negative when draining' },
        { label: 'Power', value: formatPower(battery.powerW) },
      ],
    },
    {
      title: 'Condition',
      fields: [
        { label: 'Health', value: getBatteryHealthLabel(battery.health) },
        { label: 'Temperature', value: formatTemperature(battery.tempC, tempUnit) },
        {
          label: 'Estimated full capacity',
          value: formatCharge(battery.estimatedFullCapacityMAh),
          caption: 'From charge and level',
        },
        { label: 'Charge cycles', value: formatInteger(battery.cycleCount) },
        { label: 'Technology', value: formatText(battery.technology) },
      ],
    },
  ];
}
