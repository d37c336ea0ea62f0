import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readSync, unlinkSync, writeSync } from 'node:fs';

import { runCommand } from '@/scripts/native/runCommand';

const ERROR_PREFIX = 'error ';

export interface DriverProcess {
  /** Sends one command of cpp/host/engine_driver.cpp and returns its reply. Throws on an error reply. */
  sendCommand(...words: (string | number)[]): string;
  /** Cancels any job and waits until the process has exited. */
  close(): Promise<void>;
}

/** `BenchmarkEngine` is synchronous, and the pipes that Node creates for a child process are not. */
function createBlockingPipe(fifoPath: string) {
  runCommand('mkfifo', [fifoPath]);
  // Opening one end of a FIFO blocks until the other end is open.
  const bothEnds = openSync(fifoPath, 'r+');
  const pipe = { readEnd: openSync(fifoPath, 'r'), writeEnd: openSync(fifoPath, 'w') };
  closeSync(bothEnds);
  unlinkSync(fifoPath);
  return pipe;
}

function readLine(descriptor: number): string {
  const buffer = Buffer.alloc(4096);
  let line = '';
  while (!line.endsWith('\n')) {
    const byteCount = readSync(descriptor, buffer);
    if (byteCount === 0) throw new Error('engine_driver exited without a reply');
    line += buffer.toString('utf8', 0, byteCount);
  }
  return line.trimEnd();
}

export function startDriverProcess(driverPath: string, storageFilePath: string): DriverProcess {
  const commands = createBlockingPipe(`${storageFilePath}.commands`);
  const replies = createBlockingPipe(`${storageFilePath}.replies`);
  const child = spawn(driverPath, [storageFilePath], {
    stdio: [commands.readEnd, replies.writeEnd, 'inherit'],
  });
  const exit = once(child, 'exit');
  closeSync(commands.readEnd);
  closeSync(replies.writeEnd);

  return {
    sendCommand(...words) {
      writeSync(commands.writeEnd, `${words.join(' ')}\n`);
      const reply = readLine(replies.readEnd);
      if (reply.startsWith(ERROR_PREFIX)) throw new Error(reply.slice(ERROR_PREFIX.length));
      return reply;
    },

    async close() {
      closeSync(commands.writeEnd);
      await exit;
      closeSync(replies.readEnd);
    },
  };
}
