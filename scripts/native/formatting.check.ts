import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { runKotlinTool } from './kotlinToolchain';
import { CPP_DIRECTORY, findFiles, KOTLIN_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

test('every Kotlin file parses and passes ktlint', () => {
  const paths = [KOTLIN_DIRECTORY, join(PROJECT_DIRECTORY, 'scripts')].flatMap((directory) =>
    findFiles(directory, /\.kt$/),
  );
  assert.doesNotThrow(() => runKotlinTool('ktlint', paths));
});

test('every C++ file is formatted', () => {
  const paths = findFiles(CPP_DIRECTORY, /\.(cpp|h)$/);
  assert.doesNotThrow(() => runCommand('clang-format', ['--dry-run', '--Werror', ...paths]));
});
