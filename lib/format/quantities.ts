// One formatter per quantity. They run on every tick, so they avoid Intl, which is slow under Hermes.
import type { TempUnit } from '@/lib/settings/settings';

export const NOT_AVAILABLE = 'Not available';

type Quantity = number | null | undefined;

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'];

function isAvailable(value: Quantity): value is number {
  return Number.isFinite(value);
}

/** `toFixed` with the minus sign U+2212, and without a negative zero. */
function formatDecimal(value: number, fractionDigits: number): string {
  const text = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(text) !== 0 ? `−${text}` : text;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "12,480" */
export function formatInteger(value: Quantity): string {
  if (!isAvailable(value)) return NOT_AVAILABLE;
  return formatDecimal(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "37 %" */
export function formatPercent(pct: Quantity): string {
  return isAvailable(pct) ? `${formatDecimal(pct, 0)} %` : NOT_AVAILABLE;
}

/** "691 MHz", "2.1 GHz". `fractionDigits` applies to GHz. */
export function formatFrequency(freqMHz: Quantity, fractionDigits = 1): string {
  if (!isAvailable(freqMHz)) return NOT_AVAILABLE;
  if (Math.round(freqMHz) < 1000) return `${formatDecimal(freqMHz, 0)} MHz`;
  return `${formatDecimal(freqMHz / 1000, fractionDigits)} GHz`;
}

export function convertTemperature(tempC: number, unit: TempUnit): number {
  return unit === 'F' ? (tempC * 9) / 5 + 32 : tempC;
}

/** "41.2 °C", "106.2 °F" */
export function formatTemperature(tempC: Quantity, unit: TempUnit, fractionDigits = 1): string {
  if (!isAvailable(tempC)) return NOT_AVAILABLE;
  return `${formatDecimal(convertTemperature(tempC, unit), fractionDigits)} °${unit}`;
}

/** Binary units: "512 MB", "7.4 GB". */
export function formatRam(sizeMB: Quantity): string {
  if (!isAvailable(sizeMB)) return NOT_AVAILABLE;
  if (Math.round(sizeMB) < 1024) return `${formatInteger(sizeMB)} MB`;
  return `${formatDecimal(sizeMB / 1024, 1)} GB`;
}

/** Decimal units, with one fraction digit below 100: "512 B", "61.4 GB", "128 GB". */
export function formatBytes(byteCount: Quantity): string {
  if (!isAvailable(byteCount)) return NOT_AVAILABLE;
  let value = byteCount;
  let unitIndex = 0;
  // 999.5 would round to "1000", so it moves to the next unit.
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${formatDecimal(value, unitIndex > 0 && value < 99.95 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}

/** Decimal units, from a size in MB (10⁶ bytes): "61.4 GB". */
export function formatStorage(sizeMB: Quantity): string {
  return isAvailable(sizeMB) ? formatBytes(sizeMB * 1e6) : NOT_AVAILABLE;
}

/** "1.2 MB/s" */
export function formatByteRate(bytesPerSecond: Quantity): string {
  return isAvailable(bytesPerSecond) ? `${formatBytes(bytesPerSecond)}/s` : NOT_AVAILABLE;
}

/** The two largest units: "30 s", "6 min 24 s", "5 min", "3 d 4 h". */
export function formatDuration(durationS: Quantity): string {
  if (!isAvailable(durationS)) return NOT_AVAILABLE;
  const totalS = Math.max(0, Math.round(durationS));
  const joinUnits = (major: number, majorUnit: string, minor: number, minorUnit: string) =>
    `${Math.floor(major)} ${majorUnit}${minor >= 1 ? ` ${Math.floor(minor)} ${minorUnit}` : ''}`;
  if (totalS >= 86_400) return joinUnits(totalS / 86_400, 'd', (totalS % 86_400) / 3600, 'h');
  if (totalS >= 3600) return joinUnits(totalS / 3600, 'h', (totalS % 3600) / 60, 'min');
  if (totalS >= 60) return joinUnits(totalS / 60, 'min', totalS % 60, 's');
  return `${totalS} s`;
}

/** Elapsed time as a stopwatch shows it: "06:24". */
export function formatClock(durationS: Quantity): string {
  if (!isAvailable(durationS)) return NOT_AVAILABLE;
  const totalS = Math.max(0, Math.floor(durationS));
  return `${padTwoDigits(Math.floor(totalS / 60))}:${padTwoDigits(totalS % 60)}`;
}

/** "3,510 mAh" */
export function formatCharge(chargeMAh: Quantity): string {
  return isAvailable(chargeMAh) ? `${formatInteger(chargeMAh)} mAh` : NOT_AVAILABLE;
}

/** "−412 mA" */
export function formatCurrent(currentMA: Quantity): string {
  return isAvailable(currentMA) ? `${formatInteger(currentMA)} mA` : NOT_AVAILABLE;
}

/** "−1.7 W" */
export function formatPower(powerW: Quantity): string {
  return isAvailable(powerW) ? `${formatDecimal(powerW, 1)} W` : NOT_AVAILABLE;
}

/** "4.12 V" */
export function formatVoltage(voltageMV: Quantity): string {
  return isAvailable(voltageMV) ? `${formatDecimal(voltageMV / 1000, 2)} V` : NOT_AVAILABLE;
}

/** "120 Hz" */
export function formatRefreshRate(refreshHz: Quantity): string {
  return isAvailable(refreshHz) ? `${formatDecimal(refreshHz, 0)} Hz` : NOT_AVAILABLE;
}
