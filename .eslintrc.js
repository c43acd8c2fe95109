const forbid = (target, ...from) => ({
  target,
  from,
  message: 'Imports run one way: see docs/architecture.md.',
});

const DEVICE_LIBRARIES = [
  'firebase',
  'firebase/*',
  'expo',
  'expo/*',
  'expo-*',
  '@notifee/*',
  '@invertase/*',
  '@thehale/*',
  '@react-native-async-storage/*',
  '@react-native-google-signin/*',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  ...[
    'config',
    'image-picker',
    'keychain',
    'maps',
    'permissions',
    'share',
    'sound',
    'tts',
  ].map(name => `react-native-${name}`),
];

const restrict = (message, group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    curly: 'off',
    'no-bitwise': 'off',
    'no-void': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          forbid(
            ['src', 'functions', 'tools', 'App.tsx', 'index.js'],
            'dev',
            'test',
            'bench',
          ),
          forbid('src', 'functions', 'tools'),
          forbid('functions', 'tools'),
          forbid('src/core', 'src/i18n'),
          forbid(
            ['src/core', 'src/i18n', 'functions'],
            'src/shared',
            'src/store',
            'src/features',
            'src/platform',
          ),
          forbid('src/shared', 'src/store', 'src/features', 'src/platform'),
          forbid('src/store', 'src/features', 'src/platform'),
          forbid(['src/features', 'App.tsx', 'tools'], 'src/platform'),
          forbid('src/platform', 'src/store', 'src/features'),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/platform/**'],
      rules: restrict(
        'Only src/platform talks to a device library or Firebase.',
        DEVICE_LIBRARIES,
      ),
    },
    {
      files: ['src/core/**', 'src/i18n/**'],
      rules: restrict('This code runs on the phone and on the server.', [
        ...DEVICE_LIBRARIES,
        'react',
        'react-*',
        '@react-*',
        'firebase-*',
        'node:*',
      ]),
    },
    { files: ['dev/**', 'test/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
