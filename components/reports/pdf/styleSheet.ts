import { THEMES } from '@/constants/design';

const { colors, tones } = THEMES.light;

// Margins stand in for flex `gap`, which the WebView of an old phone lacks. The font is the system's.
export const STYLE_SHEET = `
@page {
  size: A4;
  margin: 14mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 9px Roboto, sans-serif; color: ${colors.muted}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
body { font: 11px/1.45 Roboto, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
small, .muted { color: ${colors.muted}; }
small { font-size: 9.5px; font-weight: 400; }
.row { display: flex; justify-content: space-between; align-items: baseline; }
.row > * { min-width: 0; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; }

.masthead { align-items: center; padding-bottom: 10px; border-bottom: 2px solid ${tones.accent}; }
.brand { display: flex; align-items: center; font-size: 14px; font-weight: 700; }
.brand svg { width: 26px; height: 26px; margin-right: 8px; }
h1 { margin-top: 16px; font-size: 24px; line-height: 1.2; }
.device { margin-top: 2px; font-size: 13px; }
.note { margin-top: 12px; padding: 9px 12px; border-radius: 8px; background: ${colors.inset}; }
.highlights { display: flex; margin: 12px -4px 0; }
.highlights .card { flex: 1; margin: 0 4px; }
.figure { font-size: 19px; font-weight: 700; }

section { margin-top: 16px; }
.card, .field { break-inside: avoid; }
h2 { margin-bottom: 8px; padding-left: 8px; border-left: 3px solid; font-size: 14px; line-height: 1.2; break-after: avoid; }
.columns { column-count: 2; column-gap: 8px; }
.card { margin-bottom: 8px; padding: 9px 12px; border: 1px solid ${colors.border}; border-radius: 8px; }
.card.long { break-inside: auto; }
.card p { margin-top: 3px; }
h3 { font-size: 12px; }
.badge { flex: none; margin-left: 8px; padding: 1px 7px; border-radius: 4px; font-size: 9.5px; font-weight: 700; }

.fields { margin-top: 5px; }
.wide .fields { column-count: 2; column-gap: 24px; }
.field { padding: 3px 0; border-top: 1px solid ${colors.inset}; }
.field .label { flex: none; max-width: 76%; }
.value { margin-left: 12px; font-weight: 700; text-align: right; }
.value.muted { font-weight: 400; }
.bar { margin: 6px 0 8px; break-inside: avoid; }
.bar .value { flex: none; }
.track, .track div { height: 7px; border-radius: 4px; }
.track { margin-top: 2px; background: ${colors.inset}; }
.track div { background: ${tones.accent}; }

.curves { display: flex; margin: 0 -12px; }
figure { width: 50%; padding: 8px 12px 2px; }
figure svg { display: block; width: 100%; }
figure text { font-size: 9px; fill: ${colors.muted}; }
.grid { stroke: ${colors.border}; }
.line { fill: none; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }
`;
