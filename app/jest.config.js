const shared = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest',
    '^kochi-gate$': '<rootDir>/test/support/gate.json',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@bam.tech|@bugsnag|@gorhom|uuid))',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    // The preset loads iOS's files, and a test of both platforms switches `Platform.OS` itself.
    { ...shared, testMatch: ['**/*.test.{ts,tsx}'] },
    {
      ...shared,
      displayName: 'android',
      testMatch: ['**/wholeApp.test.tsx'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
    },
  ],
};
