import { rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import type { BenchmarkEngine } from '@/lib/benchmark/engine';
import { buildEngineTarget } from '@/scripts/native/engineBuild';
import { NATIVE_BUILD_DIRECTORY } from '@/scripts/native/paths';

import { startDriverProcess } from './driverProcess';

/** Builds the C++ engine for this machine and keeps it running until `operation` settles. */
export async function runWithHostEngine<Result>(
  operation: (engine: BenchmarkEngine) => Promise<Result>,
): Promise<Result> {
  const driverPath = join(buildEngineTarget('host', 'engine_driver'), 'engine_driver');
  // Not in the system's temporary directory, which may be a memory file system.
  const storageFilePath = join(NATIVE_BUILD_DIRECTORY, `storage-${process.pid}.tmp`);
  const driver = startDriverProcess(driverPath, storageFilePath);
  try {
    return await operation({
      startCpuJob: (...args) => void driver.sendCommand('cpu', ...args),
      startStorageJob: (...args) => void driver.sendCommand('storage', ...args),
      pollStatus: () => JSON.parse(driver.sendCommand('poll')),
      cancelJob: () => void driver.sendCommand('cancel'),
      deleteLeftoverFile: () => rm(storageFilePath, { force: true }),
      async getAvailableBytes() {
        const { bavail, bsize } = await statfs(NATIVE_BUILD_DIRECTORY);
        return bavail * bsize;
      },
    });
  } finally {
    await driver.close();
  }
}
