// Prints one Snapshot as a JSON line per capture file, or for this machine, through the production SystemSource.
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { systemClock } from '@/lib/platform/clock';
import { captureSchema } from '@/lib/system/capture';
import { createSystemSource } from '@/services/system/systemSource';

import { createHostDevice } from './replay/hostDevice';
import { replayCapture } from './replay/replayCapture';

async function readSnapshot(argument: string) {
  if (argument === '--host') return createSystemSource(createHostDevice(), systemClock).readSnapshot();
  // TextDecoder removes a byte order mark, which JSON.parse rejects.
  const json = new TextDecoder().decode(await readFile(argument));
  return replayCapture(captureSchema.parse(JSON.parse(json)));
}

async function printSnapshots(commandArguments: string[]) {
  if (commandArguments.length === 0) {
    console.error('Usage: npm run replay -- FILE... | --host');
    process.exitCode = 2;
  }
  for (const argument of commandArguments) {
    try {
      console.log(JSON.stringify(await readSnapshot(argument)));
    } catch (error) {
      console.error(`${argument}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
      process.exitCode = 1;
    }
  }
}

void printSnapshots(process.argv.slice(2));
