const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'core'),
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/native/*.test.ts'],
  testTimeout: 900_000,
};
