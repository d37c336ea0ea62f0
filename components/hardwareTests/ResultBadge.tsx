import { Badge } from '@/components/ui';
import type { StatusTone } from '@/constants/design';
import { RESULT_LABELS, type TestOutcome } from '@/lib/hardwareTests/testResult';

export const RESULT_TONES: Record<TestOutcome, StatusTone> = {
  pass: 'success',
  fail: 'danger',
  skipped: 'neutral',
};

export function ResultBadge({ result }: { result: TestOutcome }) {
  return <Badge label={RESULT_LABELS[result]} tone={RESULT_TONES[result]} hasDot />;
}
