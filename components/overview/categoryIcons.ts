import type { IconName } from '@/components/ui';
import type { Category } from '@/lib/live/categories';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  system: 'cellphone',
  cpu: 'chip',
  ram: 'memory',
  battery: 'battery-outline',
  display: 'monitor-screenshot',
  storage: 'harddisk',
  temps: 'thermometer',
  network: 'swap-vertical',
};
