const { base } = require('../jest.base');

module.exports = {
  ...base,
  roots: ['<rootDir>/test/server'],
  globalSetup: '<rootDir>/test/server/support/start.ts',
  globalTeardown: '<rootDir>/test/server/support/stop.ts',
  // The files share one database.
  maxWorkers: 1,
  testTimeout: 120_000,
};
