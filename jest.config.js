const {transformIgnorePatterns} = require('jest-expo/jest-preset');

const screenTests =
  '<rootDir>/test/(acceptance|screens)/.*(?<!\\.browser)\\.test\\.js$';
const deviceTests = '<rootDir>/test/deviceServices/';
const serverTests = [
  '<rootDir>/test/(browser|integration)/.*\\.test\\.js$',
  '<rootDir>/test/.*\\.browser\\.test\\.js$',
];

const common = {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
};

// Jest runs these once, and only when it selects a test of such a project.
const withServer = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testPathIgnorePatterns: [deviceTests, screenTests, ...serverTests],
    },
    ...['android', 'ios'].map(platform => ({
      ...common,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [`${deviceTests}*.test.js`],
      setupFilesAfterEnv: [`${deviceTests}nativeModules.js`],
    })),
    {
      ...common,
      ...withServer,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/{acceptance,screens}/**/*.test.js'],
      testPathIgnorePatterns: serverTests,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.js'],
      // Node's build of axios makes real requests.
      moduleNameMapper: {'^axios$': require.resolve('axios')},
      transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
        pattern.replace('(.pnpm|', '(@shopify/flash-list|@openspacelabs|'),
      ),
    },
    {
      ...common,
      ...withServer,
      displayName: 'browser',
      testMatch: [
        '<rootDir>/test/{browser,integration}/**/*.test.js',
        '<rootDir>/test/**/*.browser.test.js',
      ],
    },
  ],
};
