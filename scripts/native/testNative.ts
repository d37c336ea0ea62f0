// Usage: npm run test:native [-- NAME...]. Runs each NAME.check.ts in this directory with node:test.
import { listModulePaths } from '@/scripts/listModules';
import { runNodeTests } from '@/scripts/runNodeTests';

// One file at a time, because the files share CMake build directories.
runNodeTests(listModulePaths(__dirname, '.check.ts', process.argv.slice(2)), 1);
