const [untransformed, ...others] = require('jest-expo/jest-preset').transformIgnorePatterns;

/** Every test runs twice: once as iOS and once as Android. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // Format.JS comes only as ES modules.
  transformIgnorePatterns: [untransformed.replace('expo|', 'expo|@formatjs|'), ...others],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
  // A worker grows with each suite, and Jest gives it only half a second to exit.
  workerIdleMemoryLimit: '600MB',
};
