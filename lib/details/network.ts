import { formatByteRate, formatBytes } from '@/lib/format/quantities';
import { getNetworkTypeLabel } from '@/lib/system/labels';
import type { Network } from '@/lib/system/snapshot';

import type { DetailGroup } from './fields';

export function getNetworkGroups(net: Network): DetailGroup[] {
  return [
    {
      title: 'Connection',
      fields: [
        { label: 'Type', value: getNetworkTypeLabel(net.type) },
        { label: 'Download', value: formatByteRate(net.rxBps) },
        { label: 'Upload', value: formatByteRate(net.txBps) },
      ],
    },
    {
      title: 'Traffic since the last restart',
      fields: [
        { label: 'Received', value: formatBytes(net.rxTotalBytes) },
        { label: 'Sent', value: formatBytes(net.txTotalBytes) },
      ],
    },
  ];
}
