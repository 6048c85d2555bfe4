const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only ES modules for React Native, so Babel has to see them.
const ES_MODULES = 'uuid|standard-navigation|country-to-currency';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
