const expoPreset = require('jest-expo/ios/jest-preset');

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bugsnag',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'victory',
  'd3-',
  'internmap',
];

module.exports = {
  // With a cold cache, the first screen test compiles the whole app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/__tests__/support/timeZoneEnvironment.js',
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo/ios',
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/mockNativeModules.tsx'],
    },
  ],
};
