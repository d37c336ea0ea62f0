// Usage: npm run test:android [-- NAME...]. Generates the Android project, then runs each NAME.check.ts here.
import { listModulePaths } from '@/scripts/listModules';
import { runNodeTests } from '@/scripts/runNodeTests';

import { runExpo } from './generatedProject';

runExpo(['prebuild', '--platform', 'android', '--no-install', '--clean']);
runNodeTests(listModulePaths(__dirname, '.check.ts', process.argv.slice(2)), 2);
