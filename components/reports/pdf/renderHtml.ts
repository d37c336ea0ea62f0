import { SECTION_STYLES } from '@/components/reports/sectionStyles';
import { APP_ICON_SVG, getTint, THEMES } from '@/constants/design';
import type { DetailField } from '@/lib/details/fields';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type {
  DocumentBadge,
  DocumentBar,
  DocumentCard,
  DocumentSection,
  ReportDocument,
} from '@/lib/reports/document/model';

import { html } from './markup';
import { renderCurve } from './renderCurve';
import { STYLE_SHEET } from './styleSheet';

const { tones, toneTexts } = THEMES.light;

// The print WebView blocks no request by itself.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
/** A card with more fields may continue in the next column. */
const MAX_UNBROKEN_FIELDS = 24;

function renderLabelAndValue({ label, caption, value }: DetailField) {
  return html`<span class="label muted">${label} <small>${caption && `· ${caption}`}</small></span>
    <span class="value ${value === NOT_AVAILABLE ? 'muted' : ''}">${value}</span>`;
}

function renderBar(bar: DocumentBar) {
  return html`<div class="bar">
    <div class="row">${renderLabelAndValue(bar)}</div>
    <div class="track"><div style="width: ${((bar.fraction ?? 0) * 100).toFixed(1)}%"></div></div>
  </div>`;
}

function renderBadge({ label, tone }: DocumentBadge) {
  return html`<span class="badge" style="color: ${toneTexts[tone]}; background: ${getTint(tones[tone])}"
    >${label}</span
  >`;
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
}: DocumentCard) {
  return html`<div class="card ${fields.length + bars.length > MAX_UNBROKEN_FIELDS ? 'long' : ''}">
    <div class="row">
      <h3>${title}</h3>
      ${badge && renderBadge(badge)}
    </div>
    ${caption && html`<small>${caption}</small>`}
    ${headline && html`<div class="figure">${headline.value} <small>${headline.label}</small></div>`}
    ${paragraphs.map((paragraph) => html`<p class="text">${paragraph}</p>`)} ${bars.map(renderBar)}
    <div class="curves">${curves.map(renderCurve)}</div>
    <div class="fields">
      ${fields.map((field) => html`<div class="field row">${renderLabelAndValue(field)}</div>`)}
    </div>
  </div>`;
}

function renderSection({ key, title, cards }: DocumentSection) {
  const layout = key === 'benchmarks' || cards.length === 1 ? 'wide' : 'columns';
  return html`<section>
    <h2 style="border-color: ${tones[SECTION_STYLES[key].tone]}">${title}</h2>
    <div class="${layout}">${cards.map(renderCard)}</div>
  </section>`;
}

function renderHighlight({ label, value, caption }: DetailField) {
  return html`<div class="card">
    <div class="muted">${label}</div>
    <div class="figure">${value}</div>
    <small>${caption}</small>
  </div>`;
}

/** A self-contained page for printing to A4. */
export function renderHtml({
  title,
  note,
  deviceLabel,
  createdText,
  highlights,
  sections,
}: ReportDocument): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${{ source: `<style>${STYLE_SHEET}</style>` }}
      </head>
      <body>
        <div class="masthead row">
          <div class="brand">${{ source: APP_ICON_SVG }}CoreGauge</div>
          <div class="muted">${createdText}</div>
        </div>
        <h1 dir="auto">${title}</h1>
        <div class="device muted">${deviceLabel}</div>
        ${note && html`<p class="note text">${note}</p>`}
        <div class="highlights">${highlights.map(renderHighlight)}</div>
        ${sections.map(renderSection)}
      </body>
    </html>`.source;
}
