import type { CaptureSample } from '@/lib/system/capture';
import type { DeviceModule } from '@/lib/system/deviceModule';

/** A `DeviceModule` that answers from the sample that `getSample` returns at the time of each call. */
export function createCaptureDevice(getSample: () => CaptureSample): DeviceModule {
  return {
    async readFiles(paths) {
      const { files } = getSample();
      return paths.map((path) => files?.[path] ?? null);
    },
    readBattery: async () => getSample().battery ?? null,
    readMemory: async () => getSample().memory ?? null,
    readVolumes: async () => getSample().volumes ?? null,
    readTraffic: async () => getSample().traffic ?? null,
    readInterfaces: async () => getSample().interfaces ?? null,
    readDisplay: async () => getSample().display ?? null,
    readBuild: async () => getSample().build ?? null,
    readThermalStatus: async () => getSample().thermalStatus ?? null,
    readUptimeMs: async () => getSample().uptimeMs ?? null,
    hasTorch: async () => false,
    hasVibrator: async () => false,
  };
}
