import {
  convertTemperature,
  formatByteRate,
  formatFrequency,
  formatPercent,
  formatPower,
  formatRam,
  formatTemperature,
} from '@/lib/format/quantities';
import { findMaximum } from '@/lib/math/statistics';
import type { TempUnit } from '@/lib/settings/settings';

/** The unit of a series before it is converted for display. */
export type SourceUnit = 'pct' | 'MHz' | 'MB' | 'Bps' | 'C' | 'W';

type Values = readonly (number | null)[];

interface ChartScale {
  unit: string;
  toAxisValue(sourceValue: number): number;
  toSourceValue(axisValue: number): number;
}

/** A temperature axis spans at least twice this, so that sensor noise does not look like a swing. */
const TEMPERATURE_MARGIN_C = 2;

export function formatSourceValue(value: number | null, sourceUnit: SourceUnit, tempUnit: TempUnit): string {
  switch (sourceUnit) {
    case 'pct':
      return formatPercent(value);
    case 'MHz':
      return formatFrequency(value, 2);
    case 'MB':
      return formatRam(value);
    case 'Bps':
      return formatByteRate(value);
    case 'C':
      return formatTemperature(value, tempUnit);
    case 'W':
      return formatPower(value);
  }
}

function createLinearScale(unit: string, divisor: number): ChartScale {
  return { unit, toAxisValue: (value) => value / divisor, toSourceValue: (value) => value * divisor };
}

export function getChartScale(sourceUnit: SourceUnit, values: Values, tempUnit: TempUnit): ChartScale {
  switch (sourceUnit) {
    case 'pct':
      return createLinearScale('%', 1);
    case 'MHz':
      return createLinearScale('GHz', 1000);
    case 'MB':
      return createLinearScale('GB', 1024);
    case 'Bps':
      return (findMaximum(values) ?? 0) < 1e6
        ? createLinearScale('kB/s', 1e3)
        : createLinearScale('MB/s', 1e6);
    case 'C':
      return {
        unit: `°${tempUnit}`,
        toAxisValue: (tempC) => convertTemperature(tempC, tempUnit),
        toSourceValue: (value) => (tempUnit === 'F' ? ((value - 32) * 5) / 9 : value),
      };
    case 'W':
      return createLinearScale('W', 1);
  }
}

/** Source values that the vertical range must hold besides `values`. */
export function getRangeAnchors(sourceUnit: SourceUnit, values: Values): number[] {
  if (sourceUnit === 'pct') return [0, 100];
  if (sourceUnit === 'Bps') return [0, 2000];
  if (sourceUnit !== 'C') return [0];
  const maxC = findMaximum(values);
  return maxC === null ? [] : [maxC - TEMPERATURE_MARGIN_C, maxC + TEMPERATURE_MARGIN_C];
}
