module.exports = {
  preset: 'jest-expo/android',
  testTimeout: 60_000,
  setupFiles: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  // Chromium flows and build assertions use node:test and have their own commands.
  modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/build/', '<rootDir>/e2e/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
