// Usage: npm run test:android [-- NAME...]. Generates the Android project, then runs each NAME.check.ts here.
import { spawnSync } from 'node:child_process';

import { listModulePaths } from '@/scripts/listModules';

import { runExpo } from './generatedProject';

runExpo(['prebuild', '--platform', 'android', '--no-install', '--clean']);
const checkPaths = listModulePaths(__dirname, '.check.ts', process.argv.slice(2));
const { status } = spawnSync(
  process.execPath,
  ['--import=tsx', '--test', '--test-reporter=spec', ...checkPaths],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
