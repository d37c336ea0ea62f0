import { formatInteger, formatRefreshRate, NOT_AVAILABLE } from '@/lib/format/quantities';
import type { Display } from '@/lib/system/snapshot';

import type { DetailField, DetailGroup } from './fields';

/** "1080 × 2400" */
export function formatResolution({ widthPx, heightPx }: Pick<Display, 'widthPx' | 'heightPx'>): string {
  return widthPx === null || heightPx === null ? NOT_AVAILABLE : `${widthPx} × ${heightPx}`;
}

/** "420 dpi" */
export function formatDensity(densityDpi: number | null): string {
  return densityDpi === null ? NOT_AVAILABLE : `${formatInteger(densityDpi)} dpi`;
}

function formatHdrTypes(hdrTypes: Display['hdrTypes']): string {
  return hdrTypes === null ? NOT_AVAILABLE : hdrTypes.join(', ') || 'Not supported';
}

function getModeFields(modes: Display['modes']): DetailField[] {
  if (!modes?.length) return [{ label: 'Supported modes', value: NOT_AVAILABLE }];
  return modes.map((mode, index) => ({
    label: `Mode ${index + 1}`,
    value: `${formatResolution(mode)} · ${formatRefreshRate(mode.refreshHz)}`,
  }));
}

export function getDisplayGroups(display: Display): DetailGroup[] {
  return [
    {
      title: 'Screen',
      fields: [
        { label: 'Resolution', value: formatResolution(display) },
        { label: 'Density', value: formatDensity(display.densityDpi) },
        { label: 'Refresh rate', value: formatRefreshRate(display.refreshHz) },
        { label: 'HDR', value: formatHdrTypes(display.hdrTypes) },
      ],
    },
    { title: 'Display modes', fields: getModeFields(display.modes) },
  ];
}
