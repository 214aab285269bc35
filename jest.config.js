const path = require('node:path');

const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  'expo.*',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [path.join(__dirname, 'test/setup.tsx')],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    // Metro bundles this source, in which Babel finds the worklets; the CommonJS build hides them.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
});

// A fixed zone makes formatted times the same on every machine.
process.env.TZ = 'Europe/Madrid';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
