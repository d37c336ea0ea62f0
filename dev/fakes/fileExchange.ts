import type { FileExchange, TextFile } from '@/services/files/fileExchange';

export function createFakeFileExchange(_scenarios: ReadonlySet<string>) {
  const sharedFiles: TextFile[] = [];
  const fileExchange: FileExchange = {
    shareTextFile: async (file) => void sharedFiles.push(file),
    deleteCachedFiles: async () => void sharedFiles.splice(0),
  };
  return { ...fileExchange, sharedFiles };
}
