import { spawnSync } from 'node:child_process';

/** Runs `testPaths` with node:test, `concurrency` files at a time, and sets this process's exit code. */
export function runNodeTests(testPaths: readonly string[], concurrency: number, env = process.env) {
  const nodeOptions = ['--import=tsx', '--test', `--test-concurrency=${concurrency}`, '--test-reporter=spec'];
  process.exitCode =
    spawnSync(process.execPath, [...nodeOptions, ...testPaths], { env, stdio: 'inherit' }).status ?? 1;
}
