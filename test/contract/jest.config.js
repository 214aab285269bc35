// The contract suite runs in Node, against the in-memory API and against the real server.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  testMatch: ['**/*.contract.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'], caller: { isServer: true } },
    ],
  },
  globalSetup: '<rootDir>/test/contract/globalSetup.ts',
  maxWorkers: 2,
  testTimeout: 120_000,
};
