const { base, ES_MODULES } = require('../../jest.base');

const UNCOMPILED = [
  ...ES_MODULES,
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
];

/** Tests that render components, which need React Native's own set-up. */
module.exports = {
  ...base,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/test/unit'],
  testMatch: ['**/*.test.tsx'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
};
