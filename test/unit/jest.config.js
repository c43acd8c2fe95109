const { base } = require('../jest.base');

module.exports = {
  projects: [
    {
      ...base,
      roots: ['<rootDir>/test/unit'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/unit/seed.js'],
    },
    require('./ui/jest.config'),
  ],
};
