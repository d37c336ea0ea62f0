import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { waitForDuration } from '@/lib/platform/clock';

const STARTUP_TIMEOUT_MS = 180_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Waits for the page, then requests its bundle so that no flow's timeout includes the cold build. */
async function waitForBundle(baseUrl: string) {
  const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const html = await fetch(baseUrl).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (bundlePath) {
      const response = await fetch(baseUrl + bundlePath);
      const body = await response.text();
      if (!response.ok)
        throw new Error(`Bundling failed with status ${response.status}: ${body.slice(0, 2000)}`);
      return;
    }
    await waitForDuration(500);
  }
  throw new Error(`${baseUrl} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Runs `operation` against `npm run dev -- ...expoArgs`. DEV_SERVER_URL selects a server that is already running. */
export async function runWithDevServer<Result>(
  operation: (baseUrl: string) => Promise<Result>,
  expoArgs: readonly string[] = [],
): Promise<Result> {
  if (process.env.DEV_SERVER_URL) {
    await waitForBundle(process.env.DEV_SERVER_URL);
    return operation(process.env.DEV_SERVER_URL);
  }
  const port = await findFreePort();
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(port), ...expoArgs], {
    env: { ...process.env, BROWSER: 'none' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  // npm does not forward signals to Metro, so the whole process group is terminated.
  process.once(
    'exit',
    () => server.pid !== undefined && server.exitCode === null && process.kill(-server.pid),
  );
  process.once('SIGINT', () => process.exit(130));
  server.unref();
  const baseUrl = `http://localhost:${port}`;
  await waitForBundle(baseUrl);
  return operation(baseUrl);
}
