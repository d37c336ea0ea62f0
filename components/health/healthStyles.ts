import type { IconName } from '@/components/ui';
import type { StatusTone } from '@/constants/design';
import type { HealthSummary } from '@/lib/health/healthSummary';

export const HEALTH_STYLES: Record<HealthSummary['status'], { icon: IconName; tone: StatusTone }> = {
  good: { icon: 'check-circle-outline', tone: 'success' },
  incomplete: { icon: 'help-circle-outline', tone: 'neutral' },
  warning: { icon: 'alert-outline', tone: 'warning' },
  critical: { icon: 'alert-octagon-outline', tone: 'danger' },
};
