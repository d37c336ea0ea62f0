import { useSetting } from '@/contexts/SettingsContext';
import type { Category } from '@/lib/live/categories';
import { getCategorySummary, type CategorySummary } from '@/lib/live/summaries';

import { useLiveValue } from './useLiveValue';

export function useCategorySummary(category: Category): CategorySummary | undefined {
  const tempUnit = useSetting('tempUnit');
  return useLiveValue((snapshot) => getCategorySummary(category, snapshot, tempUnit));
}
