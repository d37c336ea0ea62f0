import { redactCpuinfo } from '@/lib/diagnostics/redactCpuinfo';
import { waitForDuration, type Clock } from '@/lib/platform/clock';
import { captureSchema, type Capture, type CaptureSample } from '@/lib/system/capture';
import type { DeviceModule } from '@/lib/system/deviceModule';
import { TRAFFIC_WINDOW_MS } from '@/lib/system/network';
import { CPUINFO_PATH } from '@/lib/system/paths';
import { resolveWithin } from '@/lib/system/resolveWithin';
import { createSystemSource, READ_TIMEOUT_MS } from '@/services/system/systemSource';

const SAMPLE_DELAY_MS = TRAFFIC_WINDOW_MS + 100;

/** Wraps `device` so that each raw result is also written to the sample that was current at the call. */
function createRecordingDevice(device: DeviceModule, getSample: () => CaptureSample): DeviceModule {
  async function recordValue<Key extends keyof CaptureSample, Value extends CaptureSample[Key]>(
    key: Key,
    read: Promise<Value>,
  ) {
    const sample = getSample();
    const value = await read;
    sample[key] = value;
    return value;
  }
  return {
    async readFiles(paths, keepOpen) {
      const files = (getSample().files ??= {});
      const contents = await device.readFiles(paths, keepOpen);
      paths.forEach((path, index) => {
        const content = contents[index];
        if (typeof content === 'string')
          files[path] = path === CPUINFO_PATH ? redactCpuinfo(content) : content;
      });
      return contents;
    },
    readBattery: () => recordValue('battery', device.readBattery()),
    readMemory: () => recordValue('memory', device.readMemory()),
    readVolumes: () => recordValue('volumes', device.readVolumes()),
    readTraffic: () => recordValue('traffic', device.readTraffic()),
    readInterfaces: () => recordValue('interfaces', device.readInterfaces()),
    readDisplay: () => recordValue('display', device.readDisplay()),
    readBuild: () => recordValue('build', device.readBuild()),
    readThermalStatus: () => recordValue('thermalStatus', device.readThermalStatus()),
    readUptimeMs: () => recordValue('uptimeMs', device.readUptimeMs()),
    hasTorch: () => device.hasTorch(),
    hasVibrator: () => device.hasVibrator(),
  };
}

/** Records two raw samples in the format of `npm run replay`. A new source reads the static files too. */
export async function recordCapture(device: DeviceModule, clock: Clock): Promise<Capture> {
  const samples: CaptureSample[] = [];
  let currentSample: CaptureSample = {};
  const startMs = clock.getMonotonicMs();
  const readers = createSystemSource(
    createRecordingDevice(device, () => currentSample),
    clock,
  ).createSectionReaders();

  async function recordSample() {
    currentSample = { elapsedMs: Math.round(clock.getMonotonicMs() - startMs) };
    samples.push(currentSample);
    await resolveWithin<unknown>(
      Promise.all(Object.values(readers).map((read) => read())),
      READ_TIMEOUT_MS,
      null,
    );
  }

  await recordSample();
  await waitForDuration(SAMPLE_DELAY_MS);
  await recordSample();
  // Parsing drops any field that the format does not name.
  return captureSchema.parse({ samples });
}
