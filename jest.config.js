const sharedOptions = { roots: ['<rootDir>/test'] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
