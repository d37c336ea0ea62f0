// Usage: npm run check:report -- FILE
// Prints the runs as an import would store them, or the refusal with exit status 1.
import { readFile, stat } from 'node:fs/promises';

import { REFUSAL_TITLE } from '@/lib/reports/importRefusal';
import { readReportFile } from '@/lib/reports/readReportFile';

async function checkReport(filePaths: string[]) {
  const [filePath] = filePaths;
  if (!filePath || filePaths.length > 1) throw new Error('Usage: npm run check:report -- FILE');
  const { size } = await stat(filePath);
  const content = await readReportFile({ sizeBytes: size, readBytes: () => readFile(filePath) });
  if (content.isValid) {
    console.log(JSON.stringify({ runs: content.runs }));
  } else {
    console.error(`${REFUSAL_TITLE}\n${content.cause}`);
    process.exitCode = 1;
  }
}

checkReport(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
