module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  // The first screen test of a run also transforms every module that the routes import.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
