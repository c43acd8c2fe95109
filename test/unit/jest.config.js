const { base } = require('../jest.base');

module.exports = {
  ...base,
  roots: ['<rootDir>/test/unit'],
  setupFiles: ['<rootDir>/test/unit/seed.js'],
};
