import type { ScreenState } from '@/e2e/support/screenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'health', path: '/health', scenario: 'populated' },
  { name: 'health-findings', path: '/health', scenario: 'findings' },
  { name: 'health-restricted', path: '/health', scenario: 'restricted,database-error' },
];
