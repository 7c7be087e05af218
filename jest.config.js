const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };
const roots = ['<rootDir>/apps/mobile/src', '<rootDir>/dev', '<rootDir>/tools'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Logic tests (*.test.ts) load no React Native, so they start in about a second.
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      roots,
      testMatch: ['**/*.test.tsx'],
      // uuid ships only an ES module for React Native, so it joins the packages that the preset transforms.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(uuid|'),
      ),
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/apps/mobile/src/testing/setupScreenTests.js'],
      moduleNameMapper,
    },
  ],
};
