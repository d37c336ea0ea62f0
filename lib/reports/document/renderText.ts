import type { DetailField } from '@/lib/details/fields';

import type { DocumentCard, DocumentSection, ReportDocument } from './model';

const INDENT = '  ';

// "Label: value" rather than aligned columns, which a ticket's proportional font would break.
function renderField({ label, value, caption }: DetailField): string {
  return `${label}: ${value}${caption ? ` (${caption})` : ''}`;
}

function renderCard({
  title,
  caption,
  badge,
  headline,
  paragraphs = [],
  bars = [],
  curves = [],
  fields = [],
}: DocumentCard): string {
  const lines = [
    ...(caption ? [caption] : []),
    ...(headline ? [`${headline.value} ${headline.label}`] : []),
    ...paragraphs.flatMap((paragraph) => paragraph.split('\n')),
    ...bars.map(renderField),
    ...curves.map((curve) => `${curve.title}: ${curve.summary}`),
    ...fields.map(renderField),
  ];
  return [badge ? `${title} [${badge.label}]` : title, ...lines.map((line) => INDENT + line)].join('\n');
}

function renderSection({ title, cards }: DocumentSection): string {
  return `${title.toUpperCase()}\n${'-'.repeat(title.length)}\n${cards.map(renderCard).join('\n\n')}`;
}

export function renderText({
  title,
  note,
  deviceLabel,
  createdText,
  highlights,
  sections,
}: ReportDocument): string {
  const blocks = [
    `${title}\n${deviceLabel}\n${createdText}`,
    note,
    highlights.map(renderField).join('\n'),
    ...sections.map(renderSection),
    'Made with CoreGauge',
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
