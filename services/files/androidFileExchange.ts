import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './fileExchange';

export function createAndroidFileExchange(): FileExchange {
  const outputDirectory = new Directory(Paths.cache, 'shared');
  return {
    async shareTextFile({ fileName, mimeType, content }) {
      outputDirectory.create({ idempotent: true });
      const file = new File(outputDirectory, fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async deleteCachedFiles() {
      if (outputDirectory.exists) outputDirectory.delete();
    },
  };
}
