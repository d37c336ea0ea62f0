import { randomUUID } from 'node:crypto';

import { createFakeFileExchange } from '@/dev/fakes/fileExchange';
import { createFakePlatform } from '@/dev/fakes/platform';
import { seedDatabase } from '@/dev/seeds';
import { createServices } from '@/services/createServices';
import type { SqlDriver } from '@/services/database/sqlDriver';
import type { KeyValueStore } from '@/services/platform/platform';

import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createMemoryStore } from './memoryStore';
import { createSqlJsDriver } from './sqlJsDriver';

export interface TestServicesOptions {
  scenarios?: string[];
  /** Pass the storage of an earlier launch to simulate a restart. */
  sqlDriver?: SqlDriver;
  keyValueStore?: KeyValueStore;
}

/** The production services over the demo phone and an in-memory SQLite database. */
export async function createTestServices({
  scenarios = [],
  sqlDriver,
  keyValueStore,
}: TestServicesOptions = {}) {
  const scenarioSet = new Set(scenarios);
  const platform = {
    ...createFakePlatform(scenarioSet, sqlDriver ?? (await createSqlJsDriver())),
    appLifecycle: createFakeAppLifecycle(),
    files: createFakeFileExchange(scenarioSet),
    keyValueStore: keyValueStore ?? createMemoryStore(),
    copyText: jest.fn(async (_text: string) => undefined),
    createId: () => randomUUID(),
    playLongPressHaptic: jest.fn(),
    restartApp: jest.fn(),
  };
  const services = createServices(platform);
  await seedDatabase(services, scenarioSet);
  return { platform, services };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
