import type { FileExchange } from '@/services/files/fileExchange';

/** In the browser preview, sharing a file downloads it. */
export const browserFileExchange: FileExchange = {
  async shareTextFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  deleteCachedFiles: async () => undefined,
};
