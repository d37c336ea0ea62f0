import type { FakeDeviceState } from './device/demoState';

const THROTTLE_ONSET_MS = 40_000;
const THROTTLED_SPEED = 0.76;

/** Milliseconds of full-speed work that the demo phone does in the first `elapsedMs` of a CPU job. */
export function getWorkDoneMs(elapsedMs: number): number {
  const throttledMs = Math.max(0, elapsedMs - THROTTLE_ONSET_MS);
  return elapsedMs - throttledMs * (1 - THROTTLED_SPEED) + 20 * Math.sin(elapsedMs / 2000) ** 2;
}

/**
 * Makes the demo phone busy, warm and eventually throttled. Heat is added to the current raw values, and
 * only while `state.hasNoise`, so that a test can still set exact temperatures.
 */
export function createDemoLoad(state: FakeDeviceState, maxChipRiseMilliC: number) {
  let chipRiseMilliC = 0;
  let batteryRiseDeciC = 0;
  let idleCurrent = state.battery.currentNow;

  function setHeat(fraction: number) {
    const nextChipRise = Math.round(maxChipRiseMilliC * fraction);
    const nextBatteryRise = Math.round(90 * fraction ** 4);
    for (const [zoneType, value] of Object.entries(state.zones)) {
      if (value !== null && /^cpu-\d/.test(zoneType))
        state.zones[zoneType] = value + nextChipRise - chipRiseMilliC;
    }
    if (typeof state.battery.temperature === 'number')
      state.battery.temperature += nextBatteryRise - batteryRiseDeciC;
    chipRiseMilliC = nextChipRise;
    batteryRiseDeciC = nextBatteryRise;
  }

  return {
    applyLoad(elapsedMs: number) {
      if (state.cpuUtilisation === null) idleCurrent = state.battery.currentNow;
      if (typeof idleCurrent === 'number') state.battery.currentNow = idleCurrent * 4;
      state.cpuUtilisation = elapsedMs > THROTTLE_ONSET_MS ? 0.7 : 1;
      setHeat(state.hasNoise ? 1 - Math.exp(-elapsedMs / 20_000) : 0);
    },
    removeLoad() {
      if (state.cpuUtilisation !== null) state.battery.currentNow = idleCurrent;
      state.cpuUtilisation = null;
      setHeat(0);
    },
  };
}
