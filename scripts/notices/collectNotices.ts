import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

/** One licence text and the bundled libraries that it covers. */
interface Notice {
  libraries: string[];
  licence: string;
  text: string;
}

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const packageSchema = z.object({ name: z.string(), license: z.string() });

/** Reads a licence file and joins its hard-wrapped lines, so that the text reflows on a phone. */
function readLicenceText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^-{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageNotice(packageDirectory: string): Notice {
  const { name, license } = packageSchema.parse(
    JSON.parse(readFileSync(join(packageDirectory, 'package.json'), 'utf8')),
  );
  const fileName = readdirSync(packageDirectory).find((entry) =>
    /^licen[cs]e(\.\w+|-MIT\.txt)?$/i.test(entry),
  );
  const text = fileName
    ? readLicenceText(join(packageDirectory, fileName))
    : `Published under the ${license} licence, with no separate notice in the package.`;
  return { libraries: [name], licence: license, text };
}

/** Fonts, and the Android libraries that Gradle adds; neither appears as a package in the source map. */
function readOtherNotices(): Notice[] {
  return [
    {
      libraries: ['Inter'],
      licence: 'OFL-1.1',
      text: readLicenceText('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    {
      libraries: [
        'Material Design Icons',
        'Material Symbols',
        'Material Components',
        'AndroidX',
        'AndroidSVG',
        'Kotlin',
        'OkHttp',
        'Gson',
      ],
      licence: 'Apache-2.0',
      text: readLicenceText('node_modules/@expo-google-fonts/material-symbols/LICENSE_FONT'),
    },
    { ...readPackageNotice('node_modules/react-native'), libraries: ['Hermes', 'Fresco'] },
    { libraries: ['SQLite'], licence: 'Public domain', text: 'SQLite is in the public domain.' },
  ];
}

/** The notices for a bundle with these `sourcePaths`. Libraries with the same text share one notice. */
export function collectNotices(sourcePaths: readonly string[]): Notice[] {
  const packageDirectories = new Set(
    sourcePaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path) ?? []),
  );
  const noticeByKey = new Map<string, Notice>();
  for (const notice of [...readOtherNotices(), ...[...packageDirectories].sort().map(readPackageNotice)]) {
    const key = notice.licence + notice.text;
    const earlierLibraries = noticeByKey.get(key)?.libraries ?? [];
    noticeByKey.set(key, {
      ...notice,
      libraries: [...new Set([...earlierLibraries, ...notice.libraries])],
    });
  }
  return [...noticeByKey.values()];
}
