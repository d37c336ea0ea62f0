// Usage: npm run test:e2e [-- NAME...]. Runs each e2e/flows/NAME.flow.ts against the dev server.
import { join } from 'node:path';

import { listModulePaths } from '@/scripts/listModules';
import { runNodeTests } from '@/scripts/runNodeTests';

import { runWithDevServer } from './support/devServer';

void runWithDevServer(async (baseUrl) => {
  const flowPaths = listModulePaths(join(__dirname, 'flows'), '.flow.ts', process.argv.slice(2));
  runNodeTests(flowPaths, 2, { ...process.env, DEV_SERVER_URL: baseUrl });
});
