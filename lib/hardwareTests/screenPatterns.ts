// Test signals, not theme colours: each primary drives exactly one kind of subpixel.
const BLACK = '#000000';
const WHITE = '#FFFFFF';

export const SCREEN_COLORS = [
  { name: 'Red', color: '#FF0000' },
  { name: 'Green', color: '#00FF00' },
  { name: 'Blue', color: '#0000FF' },
  { name: 'White', color: WHITE },
  { name: 'Black', color: BLACK },
  { name: 'Grey', color: '#808080' },
] as const;

export const SWEEP_PASSES = [
  { name: 'Black', backgroundColor: BLACK, bandColor: WHITE },
  { name: 'White', backgroundColor: WHITE, bandColor: BLACK },
] as const;

/** A pixel changes twice in a pass, far below the three flashes a second that WCAG 2.3.1 allows. */
export const SWEEP_PASS_DURATION_MS = 15_000;
export const SWEEP_BAND_HEIGHT = 96;

/** The band's top edge: wholly above the screen at `progress` 0 and wholly below it at 1. */
export function getBandOffset(progress: number, screenHeight: number): number {
  'worklet';
  return progress * (screenHeight + SWEEP_BAND_HEIGHT) - SWEEP_BAND_HEIGHT;
}

export const BACKLIGHT_COLOR = WHITE;
export const BACKLIGHT_STEP_COUNT = 100;
export const BACKLIGHT_STEP_MS = 120;
/** Some phones switch the panel off at 0. */
const MIN_BRIGHTNESS = 0.01;

/** Falls from 1 to the minimum and rises again. The curve is quadratic, as the eye resolves dim levels best. */
export function getBacklightLevel(stepIndex: number): number {
  const distanceFromMidpoint = (2 * stepIndex) / BACKLIGHT_STEP_COUNT - 1;
  return Math.max(MIN_BRIGHTNESS, distanceFromMidpoint ** 2);
}
