const { join, dirname } = require('node:path');

const inPackage = (name, path) => join(dirname(require.resolve(`${name}/package.json`)), path);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/mock-phone.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/around-each-test.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: join(__dirname, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))',
  ],
  // Tests talk to a real server, so the network libraries run their Node builds.
  moduleNameMapper: {
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
    '^ws$': join(
      dirname(require.resolve('ws', { paths: [require.resolve('engine.io-client')] })),
      'index.js',
    ),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: join(__dirname, '../../scripts/before-tests.cjs'),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
