import { systemClock } from '@/lib/platform/clock';
import type { SqlDriver } from '@/services/database/sqlDriver';
import type { Platform } from '@/services/platform/platform';

import { createFakeBenchmarkEngine } from './benchmarkEngine';
import { createFakeDevice } from './device';
import { createFakeHardwareControls } from './hardwareControls';
import { createFakeIntentLauncher } from './intentLauncher';
import { createFakeWidgetHost } from './widgetHost';

function createFakeKeepAwake() {
  const locks = new Set<symbol>();
  return {
    isAwake: () => locks.size > 0,
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    },
  };
}

/** Fails to open, as a corrupt file does, until the database is deleted. */
function createCorruptSqlDriver(sqlDriver: SqlDriver): SqlDriver {
  let isCorrupt = true;
  return {
    async openConnection() {
      if (isCorrupt) throw new Error('SQLITE_NOTADB: file is not a database');
      return sqlDriver.openConnection();
    },
    deleteDatabase: async () => void (isCorrupt = false),
  };
}

/** The demo phone: the parts of `Platform` that the browser preview and Jest both replace. */
export function createFakePlatform(scenarios: ReadonlySet<string>, sqlDriver: SqlDriver) {
  const deviceModule = createFakeDevice(scenarios);
  return {
    benchmarkEngine: createFakeBenchmarkEngine(scenarios, deviceModule),
    clock: systemClock,
    deviceModule,
    hardware: createFakeHardwareControls(scenarios),
    intents: createFakeIntentLauncher(scenarios),
    keepAwake: createFakeKeepAwake(),
    sqlDriver: scenarios.has('database-error') ? createCorruptSqlDriver(sqlDriver) : sqlDriver,
    widgetHost: createFakeWidgetHost(scenarios),
  } satisfies Partial<Platform>;
}
