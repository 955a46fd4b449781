/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@formatjs',
  'immer',
  'react-redux',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      // The real server runs in the same process, and its packages need the 'node' condition.
      testEnvironment: 'node',
      testEnvironmentOptions: {customExportConditions: ['react-native', 'node']},
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      resolver: '<rootDir>/test/support/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    },
  ],
};
