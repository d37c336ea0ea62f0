// Usage: npm run test:native [-- NAME...]. Runs each NAME.check.ts in this directory with node:test.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const CHECK_SUFFIX = '.check.ts';

const requestedNames = process.argv.slice(2);
const fileNames =
  requestedNames.length > 0
    ? requestedNames.map((name) => name + CHECK_SUFFIX)
    : readdirSync(__dirname).filter((fileName) => fileName.endsWith(CHECK_SUFFIX));

// One file at a time, because the files share CMake build directories.
const nodeOptions = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
const checkPaths = fileNames.map((fileName) => join(__dirname, fileName));
process.exitCode =
  spawnSync(process.execPath, [...nodeOptions, ...checkPaths], { stdio: 'inherit' }).status ?? 1;
