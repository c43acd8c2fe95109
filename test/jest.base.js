const path = require('node:path');

/** Packages that ship only ES modules, which Jest has to compile. */
const ES_MODULES = [
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'n2words',
  'osm-pbf-parser-node',
  'p-timeout',
  'pbf',
];

module.exports = {
  ES_MODULES,
  base: {
    rootDir: path.join(__dirname, '..'),
    testEnvironment: 'node',
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  },
};
