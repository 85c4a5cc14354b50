const sharedOptions = { roots: ['<rootDir>/test'] };

module.exports = {
  // On a cold cache, the first component test of a worker transforms React Native itself.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/', '<rootDir>/build/'],
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/components/support/idleCallbacks.ts',
      ],
      // Jest ignores this package's "react-native" entry, and its "main" has outdated worklets.
      moduleNameMapper: {
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      },
      // Immer resolves to an ES module, which the preset does not transform.
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|standard-navigation|immer))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      ],
    },
  ],
};
