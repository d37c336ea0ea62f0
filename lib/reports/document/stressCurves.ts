import { getSpeedPctCurve } from '@/lib/benchmark/curves';
import type { BenchmarkRun } from '@/lib/benchmark/run';
import { convertTemperature, formatInteger } from '@/lib/format/quantities';
import type { TempUnit } from '@/lib/settings/settings';
import { getSensorGroupLabel } from '@/lib/system/labels';

import type { DocumentCurve } from './model';

/** Empty when `curve` has no value. */
function summariseCurve(curve: Omit<DocumentCurve, 'summary'>): DocumentCurve[] {
  const values = curve.values.filter((value) => value !== null);
  if (values.length === 0) return [];
  const summary = `${formatInteger(Math.min(...values))} to ${formatInteger(Math.max(...values))} ${curve.unit}`;
  return [{ ...curve, summary }];
}

export function getStressCurves(
  { kind, curves, tempGroup }: BenchmarkRun,
  tempUnit: TempUnit,
): DocumentCurve[] {
  if (kind !== 'stress' || !curves) return [];
  const { intervalS } = curves;
  return [
    ...summariseCurve({
      title: 'Share of peak speed',
      tone: 'cpu',
      unit: '%',
      values: getSpeedPctCurve(curves),
      intervalS,
      rangeIncludes: [0, 100],
    }),
    ...summariseCurve({
      title: tempGroup ? `${getSensorGroupLabel(tempGroup)} temperature` : 'Temperature',
      tone: 'temps',
      unit: `°${tempUnit}`,
      values: curves.tempC.map((tempC) => (tempC === null ? null : convertTemperature(tempC, tempUnit))),
      intervalS,
      rangeIncludes: [],
    }),
  ];
}
