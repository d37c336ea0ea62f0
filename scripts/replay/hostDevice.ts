import { readFile, statfs } from 'node:fs/promises';
import { availableParallelism, machine, release, tmpdir, type, uptime } from 'node:os';

import type { DeviceModule } from '@/lib/system/deviceModule';

import { createCaptureDevice } from './captureDevice';

/** Name, received bytes and transmitted bytes (fields 1 and 9) in a line of /proc/net/dev. */
const INTERFACE_LINE = /^ *(\S+): *(\d+)(?: +\d+){7} +(\d+)/gm;

/** A `DeviceModule` over this Linux machine. Sources that only Android has, such as the battery, are null. */
export function createHostDevice(): DeviceModule {
  return {
    ...createCaptureDevice(() => ({})),
    readFiles: (paths) => Promise.all(paths.map((path) => readFile(path, 'utf8').catch(() => null))),
    async readVolumes() {
      const { bsize, blocks, bavail } = await statfs(tmpdir());
      return [{ totalBytes: bsize * blocks, availableBytes: bsize * bavail, isRemovable: false }];
    },
    async readTraffic() {
      const lines = [...(await readFile('/proc/net/dev', 'utf8')).matchAll(INTERFACE_LINE)];
      const sumField = (group: number) =>
        lines.reduce((sum, line) => sum + (line[1] === 'lo' ? 0 : Number(line[group])), 0);
      return { rxBytes: sumField(2), txBytes: sumField(3) };
    },
    readBuild: async () => ({
      model: `${type()} host`,
      kernelVersion: release(),
      abi: machine(),
      processorCount: availableParallelism(),
    }),
    readUptimeMs: async () => uptime() * 1000,
  };
}
