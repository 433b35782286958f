const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'core'),
  displayName: 'conformance',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/conformance/**/*.test.ts'],
  testTimeout: 300_000,
};
