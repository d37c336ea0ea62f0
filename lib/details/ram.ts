import { formatRam } from '@/lib/format/quantities';
import type { Ram } from '@/lib/system/snapshot';

import { formatFlag, type DetailGroup } from './fields';

export function getRamGroups(ram: Ram): DetailGroup[] {
  return [
    {
      title: 'Memory',
      fields: [
        { label: 'Total', value: formatRam(ram.totalMB), caption: 'Usable by Android' },
        { label: 'Used', value: formatRam(ram.usedMB) },
        { label: 'Available', value: formatRam(ram.availableMB) },
        { label: 'Low on memory', value: formatFlag(ram.lowMemory, 'Yes', 'No') },
      ],
    },
    {
      title: 'Swap',
      fields: [
        { label: 'Swap total', value: formatRam(ram.swapTotalMB) },
        { label: 'Swap used', value: formatRam(ram.swapUsedMB) },
      ],
    },
  ];
}
