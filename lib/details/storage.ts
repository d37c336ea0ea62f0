import { formatByteRate, formatStorage } from '@/lib/format/quantities';
import type { Snapshot, StorageVolume } from '@/lib/system/snapshot';

import type { DetailGroup } from './fields';

function getVolumeGroup(title: string, volume: StorageVolume | undefined): DetailGroup {
  return {
    title,
    fields: [
      { label: 'Total', value: formatStorage(volume?.totalMB) },
      { label: 'Used', value: formatStorage(volume && volume.totalMB - volume.freeMB) },
      { label: 'Free', value: formatStorage(volume?.freeMB) },
    ],
  };
}

/** Volumes are numbered only when there are several of the same kind. */
function getVolumeTitle(volume: StorageVolume, volumes: readonly StorageVolume[]): string {
  const title = volume.kind === 'internal' ? 'Internal storage' : 'Removable storage';
  const sameKindVolumes = volumes.filter(({ kind }) => kind === volume.kind);
  return sameKindVolumes.length > 1 ? `${title} ${sameKindVolumes.indexOf(volume) + 1}` : title;
}

export function getStorageGroups({
  storage,
  storageActivity,
}: Pick<Snapshot, 'storage' | 'storageActivity'>): DetailGroup[] {
  const volumeGroups = storage?.length
    ? storage.map((volume) => getVolumeGroup(getVolumeTitle(volume, storage), volume))
    : [getVolumeGroup('Internal storage', undefined)];
  return [
    ...volumeGroups,
    {
      title: 'Activity',
      fields: [
        { label: 'Reading', value: formatByteRate(storageActivity.readBps) },
        { label: 'Writing', value: formatByteRate(storageActivity.writeBps) },
      ],
    },
  ];
}
