import { createSeriesPaths, getAxisRange, getPlotY } from '@/components/charts/geometry';
import { THEMES } from '@/constants/design';
import { formatClock } from '@/lib/format/quantities';
import type { DocumentCurve } from '@/lib/reports/document/model';

import { html, type Markup } from './markup';

const PLOT_SIZE = { width: 270, height: 80 };
const TIME_AXIS_Y = PLOT_SIZE.height + 14;

export function renderCurve({
  title,
  tone,
  unit,
  values,
  intervalS,
  rangeIncludes,
  summary,
}: DocumentCurve): Markup {
  const color = THEMES.light.tones[tone];
  const range = getAxisRange([...values, ...rangeIncludes]);
  const { line, area } = createSeriesPaths(values, range, PLOT_SIZE);
  const gridLines = [range.min, (range.min + range.max) / 2, range.max].map((tick) => {
    const y = getPlotY(tick, range, PLOT_SIZE.height);
    return html`<path class="grid" d="M0 ${y}H${PLOT_SIZE.width}" />
      <text x="${PLOT_SIZE.width + 6}" y="${y + 3}">${Number(tick.toPrecision(6))} ${unit}</text>`;
  });
  return html`<figure>
    <figcaption><b>${title}</b> <small>${summary}</small></figcaption>
    <svg viewBox="-1 -8 320 106">
      ${gridLines}
      <path d="${area}" fill="${color}" fill-opacity="0.12" />
      <path class="line" d="${line}" stroke="${color}" />
      <text y="${TIME_AXIS_Y}">${formatClock(intervalS)}</text>
      <text x="${PLOT_SIZE.width}" y="${TIME_AXIS_Y}" text-anchor="end">
        ${formatClock(values.length * intervalS)}
      </text>
    </svg>
  </figure>`;
}
