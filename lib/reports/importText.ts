import { formatInteger } from '@/lib/format/quantities';

import { REFUSAL_TITLE } from './importRefusal';
import type { ImportedRuns, ImportResult } from './importReport';

function formatRunCount(runCount: number): string {
  return `${formatInteger(runCount)} ${runCount === 1 ? 'run' : 'runs'}`;
}

function describeImportedRuns({ runs, addedCount, unfinishedCount }: ImportedRuns) {
  const deviceLabels = new Set(runs.map((run) => run.deviceLabel));
  const source = deviceLabels.size === 1 ? runs[0]?.deviceLabel : `${deviceLabels.size} devices`;
  const knownCount = runs.length - addedCount;
  const sentences = [
    addedCount > 0 && `Results from ${source} are in your benchmark history, marked “Imported”.`,
    knownCount > 0 &&
      `${formatRunCount(knownCount)} ${knownCount === 1 ? 'was' : 'were'} already on this phone.`,
    unfinishedCount > 0 && `Left out ${formatRunCount(unfinishedCount)} that had not finished.`,
  ].filter(Boolean);
  return {
    title: addedCount > 0 ? `${formatRunCount(addedCount)} added` : 'No runs added',
    message: sentences.join(' ') || 'This report holds no benchmark runs.',
  };
}

export function describeImportResult(result: ImportResult): { title: string; message: string } {
  switch (result.status) {
    case 'imported':
      return describeImportedRuns(result);
    case 'refused':
      return { title: REFUSAL_TITLE, message: result.cause };
    case 'unreadable':
      return {
        title: 'The file couldn’t be opened',
        message: 'If it is in cloud storage, download it to this phone and try again.',
      };
    case 'notSaved':
      return {
        title: 'The runs couldn’t be saved',
        message: 'Nothing was added. If storage is full, free some space and try again.',
      };
  }
}
