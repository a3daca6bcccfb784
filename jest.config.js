const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@shopify',
  '@standard-schema',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  // RTK Query's cache and polling timers would otherwise outlive their test.
  fakeTimers: { enableGlobally: true },
  // The first test of a file also pays for transpiling React Native's lazy imports.
  testTimeout: 60_000,
};
