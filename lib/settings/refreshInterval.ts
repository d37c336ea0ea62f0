import { MAX_REFRESH_MS, MIN_REFRESH_MS } from './settings';

export type RefreshIntervalInput =
  { outcome: 'accepted' | 'raised' | 'lowered'; refreshMs: number } | { outcome: 'refused' };

// A separator is accepted only between groups of three digits, so "1.5" and "1,5" are never read as 15.
const WHOLE_NUMBER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([,.'\s]\d{3})+)$/;

/** Reads a typed number of milliseconds and clamps it to the supported range. */
export function parseRefreshInterval(text: string): RefreshIntervalInput {
  const numberText = text.replace(/ms\s*$/i, '').trim();
  if (!WHOLE_NUMBER_PATTERN.test(numberText)) return { outcome: 'refused' };
  const refreshMs = Number(numberText.replace(/[^\d-]/g, ''));
  if (refreshMs < MIN_REFRESH_MS) return { outcome: 'raised', refreshMs: MIN_REFRESH_MS };
  if (refreshMs > MAX_REFRESH_MS) return { outcome: 'lowered', refreshMs: MAX_REFRESH_MS };
  return { outcome: 'accepted', refreshMs };
}
