import type { Services } from '@/services/createServices';

import { seedHistory } from './history';
import { seedLargeData } from './largeData';
import { seedReports } from './reports';
import { seedRuns } from './runs';
import { seedShortcuts } from './shortcuts';
import { seedTestResults } from './testResults';
import { seedWidgets } from './widgets';

/** Stores the sample data that `scenarios` ask for. Seeds use fixed ids, so a reload duplicates nothing. */
export async function seedDatabase(services: Services, scenarios: ReadonlySet<string>) {
  await seedWidgets(services, scenarios);
  if (scenarios.has('database-error')) return;
  await seedRuns(services.runs, scenarios);
  await seedTestResults(services, scenarios);
  await seedReports(services, scenarios);
  await seedShortcuts(services, scenarios);
  await seedHistory(services, scenarios);
  await seedLargeData(services, scenarios);
}
