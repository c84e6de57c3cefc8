const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Under Jest, expo/fetch is a stub that reaches no server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|@shopify/flash-list|gifted-charts-core|'),
  ),
};

const createAcceptanceProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/acceptance/**/*.test.tsx'],
  globalSetup: '<rootDir>/tests/acceptance/support/start-server.ts',
  globalTeardown: '<rootDir>/tests/acceptance/support/stop-server.ts',
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    },
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
  ],
};
