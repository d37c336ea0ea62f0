import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './fileExchange';

const A4_SIZE_PT = { width: 595, height: 842 };

/** Throws for a provider that streams through a pipe, because a file handle must seek. */
function readLeadingBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

export function createAndroidFileExchange(): FileExchange {
  const outputDirectory = new Directory(Paths.cache, 'shared');
  // expo-print's own output directory. A failed or interrupted render leaves a file there.
  const printDirectory = new Directory(Paths.cache, 'Print');

  // A shared file is not deleted afterwards: the receiving app can read it after `shareAsync` resolves.
  function prepareOutputFile(fileName: string): File {
    outputDirectory.create({ idempotent: true });
    return new File(outputDirectory, fileName);
  }

  return {
    async shareTextFile({ fileName, mimeType, content }) {
      const file = prepareOutputFile(fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ fileName, html }) {
      // Without `textZoom`, the WebView applies the system font scale to the page.
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
      const file = prepareOutputFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    async pickFile() {
      // Providers give JSON files various MIME types. The cache copy would precede the size check.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      // Some providers report 0 for a size that they do not know.
      const sizeBytes = asset.size || null;
      return {
        sizeBytes,
        async readBytes(maxByteCount) {
          const file = new File(asset.uri);
          // `bytes` is asynchronous and reads pipes too, but has no upper bound.
          return sizeBytes === null ? readLeadingBytes(file, maxByteCount) : file.bytes();
        },
      };
    },

    async deleteCachedFiles() {
      for (const directory of [outputDirectory, printDirectory]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}
