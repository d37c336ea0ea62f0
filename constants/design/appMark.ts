/** The gauge-and-chip mark on a 108 × 108 canvas, inside the 66-unit safe zone of an adaptive icon. */
export function createMarkElements(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-linecap="round">
    <path d="M36.3 74.7A25 25 0 1 1 71.7 74.7" stroke-width="6.5" opacity="0.35"/>
    <path d="M36.3 74.7A25 25 0 0 1 71.7 39.3" stroke-width="6.5"/>
    <path d="M60.5 50.5L65 46" stroke-width="4"/>
    <rect x="47" y="50" width="14" height="14" rx="3.5" stroke-width="3.5"/>
    <path d="M51.5 65v3.5M56.5 65v3.5M46 54.5h-3.5M46 59.5h-3.5M62 59.5h3.5M51.5 49v-3.5" stroke-width="2.2"/>
  </g>`;
}

const MARK_BACKGROUND = '#2563EB';

/** The mark in white on its rounded blue tile. */
export const APP_ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="14 14 80 80">
  <rect x="14" y="14" width="80" height="80" rx="20" fill="${MARK_BACKGROUND}"/>${createMarkElements('#FFFFFF')}
</svg>`;
