import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { compileKotlinProgram, runKotlinProgram } from './kotlinToolchain';
import { KOTLIN_DIRECTORY } from './paths';

const jarPath = compileKotlinProgram('fileReader', [
  join(KOTLIN_DIRECTORY, 'BatchFileReader.kt'),
  join(__dirname, 'FileReaderProbe.kt'),
]);
const output = runKotlinProgram(jarPath, [dirname(jarPath)]);
const results = new Map(Array.from(output.matchAll(/^(\w+)\t(.*)$/gm), ([, name, result]) => [name, result]));

const EXPECTED_RESULTS = [
  [
    'a missing file or a directory is null and leaves the rest of its batch intact',
    'batch',
    '[1, null, null, 1]',
  ],
  ['an open file gives its current content, also when that is shorter', 'changedContent', '[12345, 6, ]'],
  ['a polled file is opened once', 'openCount', '1'],
  ['a file that is read once is closed', 'isOpenAfterSingleRead', 'false'],
  ['close releases a polled file', 'isOpenAfterClose', 'false'],
  ['a file larger than the buffer is read whole', 'largeFileLength', '100000'],
  [
    'the retry delay of a missing file doubles up to 8 s',
    'backoffTimes',
    '[0, 400, 1200, 2800, 6000, 12400, 20400, 28400]',
  ],
  ['a file that returns is read again within 8 s', 'fileReturns', '2'],
  ['a single read ignores the back-off', 'singleReadDuringBackoff', '2'],
  ['a descriptor that fails is replaced', 'invalidDescriptor', '[null, 1]'],
  ['a denied file is never opened again', 'deniedOpenCount', '1'],
  ['a file that was readable before is retried after a denial', 'temporaryDenial', '1'],
  ['a blocked file does not block another thread', 'besideBlockedOpen', '1'],
  ['repeated reads of a sysfs attribute match a plain read', 'matchesSysfs', 'true'],
  ['an open procfs file gives new content on each read', 'procfsChanges', 'true'],
] as const;

for (const [behaviour, scenario, expected] of EXPECTED_RESULTS) {
  test(behaviour, () => assert.equal(results.get(scenario), expected));
}

test('a procfs file that arrives in several short reads is read whole', () => {
  assert.equal(
    Number(results.get('procfsLineCount')),
    readFileSync('/proc/cpuinfo', 'utf8').split('\n').length,
  );
});
