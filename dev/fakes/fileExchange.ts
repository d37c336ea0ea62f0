import type { PickedFile } from '@/lib/reports/fileFormat';
import type { FileExchange, PdfSource, TextFile } from '@/services/files/fileExchange';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileExchange(scenarios: ReadonlySet<string>) {
  const sharedFiles: TextFile[] = [];
  const sharedPdfs: PdfSource[] = [];
  /** Each call of `pickFile` takes the first entry; with none, the user cancels. */
  const filesToPick: PickedFile[] = [];

  function writeToCache<Entry>(entries: Entry[], entry: Entry) {
    if (scenarios.has('share-error')) throw new Error('ENOSPC: no space left on device');
    entries.push(entry);
  }

  const fileExchange: FileExchange = {
    shareTextFile: async (file) => writeToCache(sharedFiles, file),
    sharePdf: async (source) => writeToCache(sharedPdfs, source),
    pickFile: async () => filesToPick.shift() ?? null,
    async deleteCachedFiles() {
      sharedFiles.length = 0;
      sharedPdfs.length = 0;
    },
  };
  return { ...fileExchange, sharedFiles, sharedPdfs, filesToPick };
}
