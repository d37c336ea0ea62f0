const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'contexts',
  'hooks',
  'lib',
  'modules',
  'plugins',
  'services',
  'widgets',
];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'scripts', 'test'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'CoreGauge makes no network requests.';

/** Restricts `files` to the project directories in `allowed`; those in `typeOnly` may supply types. */
function restrictImports(files, { allowed, typeOnly = [], extraPatterns = [] }) {
  const directoryPatterns = [...SOURCE_DIRECTORIES, ...TOOLING_DIRECTORIES]
    .filter((directory) => !allowed.includes(directory))
    .map((directory) => ({
      regex: `^@/${directory}(/|$)`,
      allowTypeImports: typeOnly.includes(directory),
      message: 'See the import directions in docs/architecture.md.',
    }));
  const patterns = [
    ...directoryPatterns,
    ...extraPatterns,
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ prefix.' },
    { regex: '^(expo/fetch|expo-file-system/legacy|expo-updates)$', message: NETWORK_MESSAGE },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['android/', 'build/', 'dist/', '**/.expo/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', ...SOURCE_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'The dev entry hands fakes in; app code has no development branch.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync', 'getResolvedSharedPayloadsAsync'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        { object: 'Platform', property: 'OS', message: 'App code targets Android only.' },
      ],
    },
  },
  restrictImports(['index.tsx'], { allowed: SOURCE_DIRECTORIES }),
  restrictImports(['app/**/*.tsx'], { allowed: ['components', 'contexts', 'hooks'] }),
  restrictImports(['components/**/*.{ts,tsx}'], {
    allowed: ['components', 'constants', 'contexts', 'hooks', 'lib', 'widgets'],
    typeOnly: ['services'],
  }),
  restrictImports(['components/{ui,charts}/**/*.{ts,tsx}'], {
    allowed: ['components', 'constants', 'contexts'],
    extraPatterns: [
      {
        regex: '^@/(components/(?!ui|charts)|contexts/(?!ThemeContext))',
        message: 'The design system has no feature knowledge.',
      },
    ],
  }),
  restrictImports(['constants/**/*.ts'], { allowed: ['constants'] }),
  restrictImports(['{contexts,hooks}/**/*.{ts,tsx}'], {
    allowed: ['constants', 'contexts', 'hooks', 'lib'],
    typeOnly: ['services'],
  }),
  restrictImports(['lib/**/*.ts'], {
    allowed: ['lib'],
    extraPatterns: [{ regex: '^(@?expo|@?react)', message: 'lib/ is pure TypeScript.' }],
  }),
  restrictImports(['services/**/*.{ts,tsx}'], { allowed: ['lib', 'modules', 'services'] }),
  restrictImports(['widgets/**/*.{ts,tsx}'], {
    allowed: ['constants', 'lib', 'widgets'],
    typeOnly: ['services'],
  }),
  restrictImports(['modules/**/*.ts'], { allowed: ['modules'], typeOnly: ['lib'] }),
  restrictImports(['plugins/**/*.ts'], { allowed: ['lib', 'plugins'] }),
]);
