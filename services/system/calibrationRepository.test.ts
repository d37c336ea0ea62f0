import { createFakeDevice } from '@/dev/fakes/device';
import { systemClock } from '@/lib/platform/clock';
import type { RawBattery } from '@/lib/system/deviceModule';
import { createTestServices } from '@/test/createTestServices';

import { createCalibrationRepository } from './calibrationRepository';
import { createSystemSource } from './systemSource';

const ON_BATTERY = { status: 3, plugged: 0 };
const CHARGING = { status: 2, plugged: 1 };

async function createPhone() {
  const { keyValueStore } = (await createTestServices()).platform;
  const device = createFakeDevice(new Set());
  device.state.hasNoise = false;
  /** Reads each of `readings` in a new `SystemSource`, as after a launch, and returns the last current. */
  async function readAfterLaunch(readings: RawBattery[]) {
    const source = createSystemSource(device, systemClock, createCalibrationRepository(keyValueStore));
    let currentMA: number | null = null;
    for (const reading of readings) {
      device.state.battery = reading;
      ({ currentMA } = await source.readBattery());
    }
    return currentMA;
  }
  return { keyValueStore, readAfterLaunch };
}

test('a phone that reports mA shows its charging current in a later launch', async () => {
  const { readAfterLaunch } = await createPhone();
  await readAfterLaunch([-440, -460, -450].map((currentNow) => ({ ...ON_BATTERY, currentNow })));

  expect(await readAfterLaunch([{ ...CHARGING, currentNow: 1500 }])).toBe(1500);
});

test('a corrupt calibration is ignored', async () => {
  const { keyValueStore, readAfterLaunch } = await createPhone();
  await keyValueStore.setItem('batteryCurrentCalibration', '{"isMilliamps":');

  expect(await readAfterLaunch([{ ...CHARGING, currentNow: 900_000 }])).toBe(900);
});
