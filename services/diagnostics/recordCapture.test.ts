import { createFakeDevice } from '@/dev/fakes/device';
import { systemClock } from '@/lib/platform/clock';
import { captureSchema } from '@/lib/system/capture';
import { replayCapture } from '@/scripts/replay/replayCapture';
import { createSystemSource } from '@/services/system/systemSource';

import { recordCapture } from './recordCapture';

beforeEach(() => jest.useFakeTimers());

async function recordFileContent(device: ReturnType<typeof createFakeDevice>) {
  const recording = recordCapture(device, systemClock);
  await jest.runAllTimersAsync();
  return JSON.stringify(await recording);
}

it.each(['default', 'exact-load', 'restricted', 'many-sensors'])(
  'replays to the live values of the %s phone',
  async (scenario) => {
    const device = createFakeDevice(new Set([scenario]));
    const readers = Object.entries(createSystemSource(device, systemClock).createSectionReaders());
    const readSections = async () =>
      Object.fromEntries(await Promise.all(readers.map(async ([name, read]) => [name, await read()])));
    await readSections();
    const fileContent = await recordFileContent(device);
    const expectedSections = await readSections();

    const { takenAt: _takenAt, ...replayedSections } = await replayCapture(
      captureSchema.parse(JSON.parse(fileContent)),
    );
    expect(replayedSections).toEqual(expectedSections);
  },
);

it('keeps no identifier from /proc/cpuinfo', async () => {
  const device = createFakeDevice(new Set());
  device.state.files['/proc/cpuinfo'] =
    'processor\t: 0\nCPU part\t: 0xd05\n\nHardware\t: MT6771\nSerial\t\t: 00c0ffee1234\nChipid\t: 77aa';
  const { samples } = JSON.parse(await recordFileContent(device));
  expect(samples[0].files['/proc/cpuinfo']).toBe('processor\t: 0\nCPU part\t: 0xd05\n\nHardware\t: MT6771\n');
});

it('omits a source that hangs and records the others', async () => {
  const device = createFakeDevice(new Set());
  device.state.faults.readBattery = 'hang';
  const { samples } = JSON.parse(await recordFileContent(device));
  expect(samples[1].battery).toBeUndefined();
  expect(samples[1].display.widthPx).toBe(1080);
});
