/** Values at equal time steps, oldest first; null is a gap. */
export type SeriesValues = readonly (number | null)[];

export interface ValueRange {
  min: number;
  max: number;
}

export interface PlotSize {
  width: number;
  height: number;
}

const STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the lowest and highest value, or null when every value is a gap. */
export function getExtent(values: SeriesValues): ValueRange | null {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

/** Returns a range that holds every value and whose bottom, middle and top are round numbers. */
export function getAxisRange(values: SeriesValues): ValueRange {
  const { min, max } = getExtent(values) ?? { min: 0, max: 0 };
  const minStep = (max - min) / 2 || 1;
  for (let exponent = Math.floor(Math.log10(minStep)); ; exponent += 1) {
    for (const mantissa of STEP_MANTISSAS) {
      // Fractional steps are avoided where a whole one is close, so that tick labels stay short.
      if (exponent <= 0 && !Number.isInteger(mantissa)) continue;
      const step = mantissa * 10 ** exponent;
      const bottom = Math.floor(min / step) * step;
      if (step >= minStep && bottom + 2 * step >= max) return { min: bottom, max: bottom + 2 * step };
    }
  }
}

export function getPlotX(index: number, valueCount: number, width: number): number {
  return valueCount > 1 ? (index / (valueCount - 1)) * width : width;
}

export function getPlotY(value: number, { min, max }: ValueRange, height: number): number {
  const fraction = max > min ? (value - min) / (max - min) : 0.5;
  return (1 - clampFraction(fraction)) * height;
}

export function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Returns SVG path data for the line, the area under it, and the isolated values. A gap breaks the line. */
export function createSeriesPaths(values: SeriesValues, range: ValueRange, { width, height }: PlotSize) {
  let line = '';
  let area = '';
  let dots = '';
  values.forEach((value, index) => {
    if (value === null) return;
    const x = roundCoordinate(getPlotX(index, values.length, width));
    const point = `${x} ${roundCoordinate(getPlotY(value, range, height))}`;
    const isSegmentStart = (values[index - 1] ?? null) === null;
    const isSegmentEnd = (values[index + 1] ?? null) === null;
    if (isSegmentStart && isSegmentEnd) {
      // With a round line cap, a minimal segment is a dot.
      dots += `M${point}h0.1`;
      return;
    }
    line += (isSegmentStart ? 'M' : 'L') + point;
    area += `${isSegmentStart ? `M${x} ${height}` : ''}L${point}${isSegmentEnd ? `V${height}Z` : ''}`;
  });
  return { line, area, dots };
}
