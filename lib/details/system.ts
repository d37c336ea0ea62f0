import { formatDuration, formatInteger } from '@/lib/format/quantities';
import type { SystemInfo } from '@/lib/system/snapshot';

import { formatText, type DetailGroup } from './fields';

export function getSystemGroups(system: SystemInfo): DetailGroup[] {
  return [
    {
      title: 'Device',
      fields: [
        { label: 'Manufacturer', value: formatText(system.manufacturer) },
        { label: 'Model', value: formatText(system.model) },
        { label: 'Uptime', value: formatDuration(system.uptimeS), caption: 'Since the last restart' },
      ],
    },
    {
      title: 'Software',
      fields: [
        { label: 'Android version', value: formatText(system.osVersion) },
        { label: 'API level', value: formatInteger(system.apiLevel) },
        { label: 'Security patch', value: formatText(system.securityPatch) },
        { label: 'Kernel', value: formatText(system.kernelVersion) },
        { label: 'Build', value: formatText(system.buildId) },
      ],
    },
  ];
}
