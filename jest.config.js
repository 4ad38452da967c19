const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = '@scure|d3-';

const sharedConfig = {
  testEnvironment: '<rootDir>/test/environment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
  ),
};

module.exports = {
  // The first render in a worker compiles every route.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      transform: { '\\.(mjs|js|ts)$': 'babel-jest' },
      testMatch: ['<rootDir>/{constants,content,dev,lib,store,test}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setup-native.ts'],
    })),
  ],
};
