/** Parses a file that holds one integer. Empty or non-numeric content is null. */
export function parseInteger(text: string | null | undefined): number | null {
  if (!text) return null;
  const value = Number(text);
  // Number() converts blank text to 0.
  return Number.isSafeInteger(value) && (value !== 0 || text.trim() !== '') ? value : null;
}

/** `value` if it is within the inclusive range, else null. Android's sentinels are outside every range. */
export function filterRange(
  value: number | null | undefined,
  min: number,
  max = Number.MAX_SAFE_INTEGER,
): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

/** Trimmed text; null for blank text and for Android's placeholder "unknown". */
export function normaliseText(text: string | null | undefined): string | null {
  const trimmed = text?.trim();
  return trimmed && trimmed.toLowerCase() !== 'unknown' ? trimmed : null;
}

/** `value` ÷ `divisor`, rounded to an integer. */
export function divideRounded(value: number | null, divisor: number): number | null {
  return value === null ? null : Math.round(value / divisor);
}

const MAX_TEMPERATURE_STEP_C = 5;

/** Drivers report 0 for "no reading", so a value near 0 °C is valid only if the previous one was near it. */
export function isNearFreezing(previousC: number | null): boolean {
  return previousC !== null && Math.abs(previousC) <= MAX_TEMPERATURE_STEP_C;
}
