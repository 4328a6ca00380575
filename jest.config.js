const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const INTEGRATION_TEST_PATTERN = '\\.integration\\.test\\.tsx?$';
const ES_MODULE_PACKAGES = ['mrz', 'make-plural', '@shopify/flash-list', '@exodus/bytes', 'saxen'];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Reading a global is slow in Jest's sandbox, and the query builder reads these in its inner loops.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'Symbol'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/dev/jest/mockNativeLibraries.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testPathIgnorePatterns: [INTEGRATION_TEST_PATTERN],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Only components and adapters import React Native, so a second run of the rest would execute the same code.
      testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: [INTEGRATION_TEST_PATTERN],
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      preset: 'jest-expo/ios',
      // Node's export conditions give axios and ws their real network transports.
      testEnvironment: 'node',
      testMatch: ['**/*.integration.test.ts?(x)'],
    },
  ],
  // A screen's first test also compiles the modules that the screen loads on demand.
  testTimeout: 120_000,
  collectCoverageFrom: ['src/{domain,services}/**/*.ts', '!**/testing/**', '!**/*.test.ts'],
  coverageReporters: ['text-summary', 'json-summary', 'lcov'],
  coverageThreshold: {
    './src/domain/': { lines: 90 },
    './src/services/': { lines: 90 },
  },
};
