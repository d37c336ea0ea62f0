import type { IconName } from '@/components/ui';

export interface Destination {
  /** The file name in app/(rail). */
  routeName: string;
  label: string;
  icon: IconName;
}

export const DESTINATION_GROUPS: { title: string; destinations: Destination[] }[] = [
  {
    title: 'Live',
    destinations: [
      { routeName: 'index', label: 'Overview', icon: 'view-dashboard-outline' },
      { routeName: 'monitor', label: 'Monitor', icon: 'chart-line' },
    ],
  },
  {
    title: 'Diagnose',
    destinations: [
      { routeName: 'benchmark', label: 'Benchmark', icon: 'speedometer' },
      { routeName: 'tests', label: 'Tests', icon: 'cellphone-check' },
    ],
  },
  {
    title: 'Tools',
    destinations: [
      { routeName: 'shortcuts', label: 'Shortcuts', icon: 'open-in-app' },
      { routeName: 'reports', label: 'Reports', icon: 'file-document-outline' },
      { routeName: 'widgets', label: 'Widgets', icon: 'widgets-outline' },
    ],
  },
];

export const SETTINGS_DESTINATION: Destination = {
  routeName: 'settings',
  label: 'Settings',
  icon: 'cog-outline',
};
