import { z } from 'zod';

import { type BenchmarkRun, benchmarkRunSchema } from '@/lib/benchmark/run';

import { MAX_REPORT_BYTES, type PickedFile, REPORT_VERSION } from './fileFormat';
import { describeFieldIssue, describeNewerVersion, describeOversize, REFUSAL_CAUSES } from './importRefusal';

/** Gives UTC. A space before the time and an offset without a colon are accepted; no offset is ambiguous. */
const timestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((timestamp) => new Date(timestamp).toISOString())
  // The conversion can move a time out of the years 0000 to 9999.
  .pipe(z.iso.datetime());

// An import stores only the runs, so the snapshot and the tests are not examined: another release or
// tool may fill them with other fields and values.
const envelopeSchema = z.object({
  version: z.literal(REPORT_VERSION),
  id: z.string(),
  title: z.string(),
  createdAt: timestampSchema,
  sections: z.array(z.unknown()),
  deviceLabel: z.string(),
  snapshot: z.object({}),
  runs: z.array(z.unknown()),
});

const importedRunSchema = benchmarkRunSchema.extend({ startedAt: timestampSchema });

const versionSchema = z.object({ version: z.unknown().nonoptional() });

export type ReportFileContent =
  | {
      isValid: true;
      /** As they are to be stored: imported, with unique ids and UTC times. */
      runs: BenchmarkRun[];
      /** Runs left out because their status is `running`. */
      unfinishedCount: number;
    }
  | { isValid: false; cause: string };

/** Its message is the cause that the user reads. */
class RefusalError extends Error {}

async function readWithinLimit(file: PickedFile): Promise<Uint8Array> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_REPORT_BYTES) {
    throw new RefusalError(describeOversize(file.sizeBytes));
  }
  const bytes = await file.readBytes(MAX_REPORT_BYTES + 1);
  if (bytes.length > MAX_REPORT_BYTES) throw new RefusalError(REFUSAL_CAUSES.oversize);
  return bytes;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError(REFUSAL_CAUSES.notUtf8);
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new RefusalError(REFUSAL_CAUSES.empty);
  try {
    return JSON.parse(text);
  } catch {
    // UTF-16 without a byte-order mark decodes as UTF-8 with NUL characters.
    throw new RefusalError(text.includes('\0') ? REFUSAL_CAUSES.notUtf8 : REFUSAL_CAUSES.notJson);
  }
}

function checkVersion(json: unknown) {
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new RefusalError(REFUSAL_CAUSES.notReport);
  if (typeof version === 'number' && version > REPORT_VERSION) {
    throw new RefusalError(describeNewerVersion(version));
  }
}

function parseFields<Output>(schema: z.ZodType<Output>, value: unknown, path: PropertyKey[]): Output {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  throw new RefusalError(describeFieldIssue(result.error.issues[0]!, path));
}

function extractRuns(json: unknown): ReportFileContent {
  const runsById = new Map<string, BenchmarkRun>();
  let unfinishedCount = 0;
  // One run at a time, so that the first fault ends the work.
  for (const [index, value] of parseFields(envelopeSchema, json, []).runs.entries()) {
    const run = parseFields(importedRunSchema, value, ['runs', index]);
    run.imported = true;
    if (run.status === 'running') unfinishedCount += 1;
    else if (!runsById.has(run.id)) runsById.set(run.id, run);
  }
  return { isValid: true, runs: [...runsById.values()], unfinishedCount };
}

/** Validates the whole file. Rejects only if `file.readBytes` does. */
export async function readReportFile(file: PickedFile): Promise<ReportFileContent> {
  try {
    const json = parseJson(decodeText(await readWithinLimit(file)));
    checkVersion(json);
    return extractRuns(json);
  } catch (error) {
    if (error instanceof RefusalError) return { isValid: false, cause: error.message };
    throw error;
  }
}
