import { SvgWidget } from 'react-native-android-widget';

import type { WidgetSize } from '@/lib/widgets/widgetCatalog';

import type { Canvas } from './canvas';

const TRACK_OPACITY = 0.14;
const RING_STROKE_WIDTH = 7;
const MAX_CORE_SLOT_WIDTH = 12;

function toFraction(pct: number | null): number {
  return Math.min(Math.max((pct ?? 0) / 100, 0), 1);
}

function drawRect(x: number, y: number, width: number, height: number, radius: number, opacity = 1): string {
  if (width === 0 || height === 0) return '';
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill-opacity="${opacity}"/>`;
}

function Drawing({ canvas, width, height, shapes }: WidgetSize & { canvas: Canvas; shapes: string[] }) {
  // AndroidSVG rounds its picture's size up, and fitting that picture to the view would shorten a thin bar.
  const size = { width: Math.floor(width * canvas.scale), height: Math.floor(height * canvas.scale) };
  const attributes = `width="${size.width}" height="${size.height}" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none"`;
  const group = `<g fill="${canvas.accent}">${shapes.join('')}</g>`;
  return (
    <SvgWidget style={size} svg={`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${group}</svg>`} />
  );
}

export function RingGauge({
  canvas,
  pct,
  diameter,
}: {
  canvas: Canvas;
  pct: number | null;
  diameter: number;
}) {
  const center = diameter / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = toFraction(pct) * circumference;
  const circle = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke="${canvas.accent}" stroke-width="${RING_STROKE_WIDTH}"`;
  const track = `<circle ${circle} stroke-opacity="${TRACK_OPACITY}"/>`;
  const arc = `<circle ${circle} stroke-linecap="round" stroke-dasharray="${arcLength} ${circumference}" transform="rotate(-90 ${center} ${center})"/>`;
  // A dash of length 0 would still draw its round cap.
  return (
    <Drawing
      canvas={canvas}
      width={diameter}
      height={diameter}
      shapes={arcLength > 0 ? [track, arc] : [track]}
    />
  );
}

export function BarGauge({ canvas, pct, height }: { canvas: Canvas; pct: number | null; height: number }) {
  const { width } = canvas;
  const shapes = [
    drawRect(0, 0, width, height, height / 2, TRACK_OPACITY),
    drawRect(0, 0, width * toFraction(pct), height, height / 2),
  ];
  return <Drawing canvas={canvas} width={width} height={height} shapes={shapes} />;
}

interface CoreBarsProps extends WidgetSize {
  canvas: Canvas;
  loadPct: readonly (number | null)[];
}

/** One bar per core, aligned to the right. An offline core keeps its empty track. */
export function CoreBars({ canvas, loadPct, width, height }: CoreBarsProps) {
  const slotWidth = Math.min(width / loadPct.length, MAX_CORE_SLOT_WIDTH);
  const barWidth = slotWidth * 0.7;
  const shapes = loadPct.flatMap((pct, coreIndex) => {
    const x = width - barWidth - (loadPct.length - 1 - coreIndex) * slotWidth;
    const barHeight = height * toFraction(pct);
    return [
      drawRect(x, 0, barWidth, height, 2, TRACK_OPACITY),
      drawRect(x, height - barHeight, barWidth, barHeight, 2),
    ];
  });
  return <Drawing canvas={canvas} width={width} height={height} shapes={shapes} />;
}
