import type { BenchmarkRun } from '@/lib/benchmark/run';

import type { PickedFile } from './fileFormat';
import { readReportFile } from './readReportFile';

export interface ImportedRuns {
  status: 'imported';
  /** The file's finished runs, including those that were stored already. */
  runs: BenchmarkRun[];
  addedCount: number;
  unfinishedCount: number;
}

export type ImportResult =
  ImportedRuns | { status: 'refused'; cause: string } | { status: 'unreadable' } | { status: 'notSaved' };

interface RunStore {
  insertImportedRuns(runs: readonly BenchmarkRun[]): Promise<number>;
}

/** Stores all of the file's new runs, or none. Never rejects. */
export async function importReport(file: PickedFile, runStore: RunStore): Promise<ImportResult> {
  const content = await readReportFile(file).catch(() => null);
  if (!content) return { status: 'unreadable' };
  if (!content.isValid) return { status: 'refused', cause: content.cause };
  const { runs, unfinishedCount } = content;
  return runStore.insertImportedRuns(runs).then(
    (addedCount) => ({ status: 'imported', runs, addedCount, unfinishedCount }),
    () => ({ status: 'notSaved' }),
  );
}
