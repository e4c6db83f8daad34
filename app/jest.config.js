const preset = require('@react-native/jest-preset');

// A zone with clock changes, and the same on every machine.
process.env.TZ = 'Europe/Berlin';

const SHIPPED_UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform, tests) => ({
  ...preset,
  displayName: platform,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: [`<rootDir>/src/**/${tests}.{ts,tsx}`],
  haste: {...preset.haste, defaultPlatform: platform},
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    // The entry that Metro takes. Jest does not read a package's `react-native` field.
    '^react-native-webview$': 'react-native-webview/src/index.ts',
  },
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: require.resolve('./babel.config.js')},
    ],
    '\\.(png|ttf)$':
      require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  projects: [project('android', '*.test'), project('ios', '*.phone.test')],
  // The first test to draw a screen also compiles React Native's components.
  testTimeout: 120_000,
};
