import { Badge } from '@/components/ui';

export function EstimatedBadge() {
  return <Badge label="Estimated" tone="warning" />;
}
