// Usage: npm run test:e2e [-- NAME...]. Runs each e2e/flows/NAME.flow.ts against the dev server.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { listModulePaths } from '@/scripts/listModules';

import { runWithDevServer } from './support/devServer';

void runWithDevServer(async (baseUrl) => {
  const flowPaths = listModulePaths(join(__dirname, 'flows'), '.flow.ts', process.argv.slice(2));
  const { status } = spawnSync(
    process.execPath,
    ['--import=tsx', '--test', '--test-concurrency=2', '--test-reporter=spec', ...flowPaths],
    {
      env: { ...process.env, DEV_SERVER_URL: baseUrl },
      stdio: 'inherit',
    },
  );
  process.exit(status ?? 1);
});
