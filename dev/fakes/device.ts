import { type Clock, systemClock } from '@/lib/platform/clock';
import type { DeviceModule } from '@/lib/system/deviceModule';

import { createDemoFiles } from './device/demoFiles';
import { createDemoState, type DeviceMethod, type FakeDeviceState } from './device/demoState';
import { getCounter, getWave } from './device/signals';

export interface FakeDevice extends DeviceModule {
  state: FakeDeviceState;
}

const INITIAL_UPTIME_MS = ((3 * 24 + 4) * 60 + 12) * 60_000;

/**
 * The native module of "Demo phone", an eight-core phone on Android 15. Scenarios: exact-load, restricted,
 * overheating, findings, charging, low-battery, low-storage, many-sensors, no-torch, no-vibrator.
 */
export function createFakeDevice(scenarios: ReadonlySet<string>, clock: Clock = systemClock): FakeDevice {
  const state = createDemoState(scenarios);
  const files = createDemoFiles(scenarios, state);
  let startMs = clock.getMonotonicMs();

  function getTimeS() {
    const nowMs = clock.getMonotonicMs();
    // Installing Jest's fake timers restarts the monotonic clock at 0.
    startMs = Math.min(startMs, nowMs);
    return (nowMs - startMs) / 1000;
  }

  function addNoise(value: number | null | undefined, relativeAmplitude: number, seed: number) {
    // Sentinels such as Integer.MIN_VALUE must stay exact.
    if (typeof value !== 'number' || value === -(2 ** 31) || !state.hasNoise) return value;
    return Math.round(value * (1 + relativeAmplitude * getWave(getTimeS(), seed)));
  }

  function readFile(path: string, timeS: number): string | null {
    const content = path in state.files ? state.files[path] : files.get(path)?.(timeS);
    return content === null || content === undefined ? null : `${content}\n`;
  }

  async function callMethod<Result>(method: DeviceMethod, getResult: () => Result): Promise<Result> {
    state.readCounts[method] = (state.readCounts[method] ?? 0) + 1;
    state.totalReadCount += 1;
    if (state.faults[method] === 'throw') throw new Error(`Injected fault in ${method}`);
    return state.faults[method] === 'hang' ? new Promise<never>(() => undefined) : getResult();
  }

  return {
    state,
    readFiles: (paths) =>
      callMethod('readFiles', () => {
        const timeS = getTimeS();
        return paths.map((path) => readFile(path, timeS));
      }),
    readBattery: () =>
      callMethod('readBattery', () => ({
        ...state.battery,
        currentNow: addNoise(state.battery.currentNow, 0.25, 1),
      })),
    readMemory: () =>
      callMethod('readMemory', () => ({
        ...state.memory,
        availableBytes: addNoise(state.memory.availableBytes, 0.04, 2),
      })),
    readVolumes: () => callMethod('readVolumes', () => state.volumes),
    readTraffic: () =>
      callMethod('readTraffic', () => ({
        rxBytes: 8.4e9 + getCounter(getTimeS(), 1_100_000, 3),
        txBytes: 920e6 + getCounter(getTimeS(), 140_000, 4),
        ...state.traffic,
      })),
    readInterfaces: () => callMethod('readInterfaces', () => state.interfaces),
    readDisplay: () => callMethod('readDisplay', () => state.display),
    readBuild: () => callMethod('readBuild', () => state.build),
    readThermalStatus: () => callMethod('readThermalStatus', () => state.thermalStatus),
    readUptimeMs: () => callMethod('readUptimeMs', () => INITIAL_UPTIME_MS + getTimeS() * 1000),
    hasTorch: () => callMethod('hasTorch', () => state.hasTorch),
    hasVibrator: () => callMethod('hasVibrator', () => state.hasVibrator),
  };
}
