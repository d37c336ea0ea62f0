import { Badge } from '@/components/ui';
import { RESULT_LABELS, RESULT_TONES, type TestOutcome } from '@/lib/hardwareTests/testResult';

export function ResultBadge({ result }: { result: TestOutcome }) {
  return <Badge label={RESULT_LABELS[result]} tone={RESULT_TONES[result]} hasDot />;
}
