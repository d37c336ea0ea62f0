import type { TempUnit } from '@/lib/settings/settings';

import type { Category } from './categories';
import { getDisplayedValue, isWarmingUp, MEASURING } from './liveSamples';
import type { LiveState } from './liveStore';
import { getCategorySummary, type CategorySummary } from './summaries';

const PENDING_SUMMARY: CategorySummary = {
  value: MEASURING,
  headline: MEASURING,
  caption: null,
  pct: null,
  isEstimated: false,
};

/** The newest snapshot's summary. A missing value is pending until the warm-up has ended. */
export function getLiveSummary(
  category: Category,
  { snapshot, samples }: LiveState,
  tempUnit: TempUnit,
): CategorySummary {
  if (!snapshot) return PENDING_SUMMARY;
  const summary = getCategorySummary(category, snapshot, tempUnit);
  const isPending = isWarmingUp(samples);
  return {
    ...summary,
    value: getDisplayedValue(summary.value, isPending),
    headline: getDisplayedValue(summary.headline, isPending),
  };
}
