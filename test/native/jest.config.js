const { base, ES_MODULES } = require('../jest.base');

const UNCOMPILED = [
  ...ES_MODULES,
  '@?(react-native|expo)[^/]*',
  '@?firebase',
  '@invertase',
  '@thehale',
];

/** The same tests run once for each phone, with that phone's files of every library. */
const phone = os => ({
  ...base,
  displayName: os,
  preset: '@react-native/jest-preset',
  testEnvironment: '@react-native/jest-preset/jest/react-native-env',
  haste: { defaultPlatform: os, platforms: [os, 'native'] },
  roots: ['<rootDir>/test/native/services'],
  setupFilesAfterEnv: ['<rootDir>/test/native/phone/install.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
});

module.exports = {
  // Two, so that both release bundles are built at once.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    phone('android'),
    phone('ios'),
    {
      ...base,
      displayName: 'build',
      roots: [
        '<rootDir>/test/native/projects',
        '<rootDir>/test/native/release',
      ],
    },
  ],
};
