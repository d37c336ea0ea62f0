import type { SeriesValues } from './geometry';

export interface ChartSeries {
  label: string;
  color: string;
  /** Every series of a chart has the same length. */
  values: SeriesValues;
}

/** A dashed vertical line. */
export interface ChartMarker {
  /** Horizontal position from 0 to 1. */
  fraction: number;
  color: string;
  label?: string;
}
