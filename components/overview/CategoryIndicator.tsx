import { Bar, Sparkline } from '@/components/charts';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import type { Category } from '@/lib/live/categories';
import { getRangeAnchors, type SourceUnit } from '@/lib/live/chartScale';
import { getSeries, type ValueSelector } from '@/lib/live/liveSamples';
import { getMeanLoadPct, getPrimaryTemperature } from '@/lib/system/derived';

interface Trend {
  sourceUnit: SourceUnit;
  selectValue: ValueSelector;
}

const TRENDS: Partial<Record<Category, Trend>> = {
  cpu: { sourceUnit: 'pct', selectValue: ({ cpu }) => getMeanLoadPct(cpu) },
  temps: { sourceUnit: 'C', selectValue: (snapshot) => getPrimaryTemperature(snapshot)?.c ?? null },
  network: { sourceUnit: 'Bps', selectValue: ({ net }) => net.rxBps },
};

const SIZES = {
  small: { sampleCount: 20, lineHeight: 28, barHeight: 6 },
  large: { sampleCount: 60, lineHeight: 44, barHeight: 10 },
};

interface CategoryIndicatorProps {
  category: Category;
  pct: number | null;
  size: keyof typeof SIZES;
}

// It has its own subscription, so a moving line does not render the row around it again.
function TrendLine({ trend, color, size }: { trend: Trend; color: string; size: keyof typeof SIZES }) {
  const { sampleCount, lineHeight } = SIZES[size];
  const values = useLiveState(({ samples }) => getSeries(samples.slice(-sampleCount), trend.selectValue));
  const anchors = getRangeAnchors(trend.sourceUnit, values);
  return <Sparkline values={values} color={color} height={lineHeight} rangeIncludes={anchors} />;
}

export function hasIndicator(category: Category, pct: number | null): boolean {
  return category in TRENDS || pct !== null;
}

/** A trend line for a value that fluctuates, or a bar for a share. It fills its parent's width. */
export function CategoryIndicator({ category, pct, size }: CategoryIndicatorProps) {
  const color = useTheme().tones[category];
  const trend = TRENDS[category];
  if (trend) return <TrendLine trend={trend} color={color} size={size} />;
  return pct === null ? null : <Bar fraction={pct / 100} color={color} height={SIZES[size].barHeight} />;
}
