import type { Category } from '@/lib/live/categories';
import type { TempUnit } from '@/lib/settings/settings';
import type { Snapshot } from '@/lib/system/snapshot';

import { getBatteryGroups } from './battery';
import { getCpuGroups } from './cpu';
import { getDisplayGroups } from './display';
import type { DetailGroup } from './fields';
import { getNetworkGroups } from './network';
import { getRamGroups } from './ram';
import { getStorageGroups } from './storage';
import { getSystemGroups } from './system';
import { getTemperatureGroups } from './temperatures';

export function getCategoryGroups(category: Category, snapshot: Snapshot, tempUnit: TempUnit): DetailGroup[] {
  switch (category) {
    case 'system':
      return getSystemGroups(snapshot.system);
    case 'cpu':
      return getCpuGroups(snapshot.cpu);
    case 'ram':
      return getRamGroups(snapshot.ram);
    case 'battery':
      return getBatteryGroups(snapshot.battery, tempUnit);
    case 'display':
      return getDisplayGroups(snapshot.display);
    case 'storage':
      return getStorageGroups(snapshot);
    case 'temps':
      return getTemperatureGroups(snapshot, tempUnit);
    case 'network':
      return getNetworkGroups(snapshot.net);
  }
}
