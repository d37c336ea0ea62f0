import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { runExpo } from './generatedProject';

const OUTPUT_DIRECTORY = 'build/android-bundle';
const SCRIPT_DIRECTORY = join(OUTPUT_DIRECTORY, '_expo/static/js/android');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

function readJsonFile(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Builds the production bundle and describes it. */
export function exportProductionBundle() {
  runExpo([
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const bytecodeName = readdirSync(SCRIPT_DIRECTORY).find((fileName) => fileName.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`No .hbc file in ${SCRIPT_DIRECTORY}`);
  const bytecodePath = join(SCRIPT_DIRECTORY, bytecodeName);
  const assets = Object.values(assetMapSchema.parse(readJsonFile(join(OUTPUT_DIRECTORY, 'assetmap.json'))));
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: sourceMapSchema.parse(readJsonFile(`${bytecodePath}.map`)).sources,
    fontNames: assets
      .filter(({ type }) => type === 'ttf')
      .map(({ name }) => name)
      .sort(),
  };
}
