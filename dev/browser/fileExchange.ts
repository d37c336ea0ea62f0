import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange, TextFile } from '@/services/files/fileExchange';

async function downloadFile({ fileName, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** In the browser preview, sharing a file downloads it. A PDF arrives as the HTML that a phone prints. */
export const browserFileExchange: FileExchange = {
  shareTextFile: downloadFile,
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html }),
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  deleteCachedFiles: async () => undefined,
};
