const preset = require('@react-native/jest-preset');

const UNCOMPILED_PACKAGE_PATTERN = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
].join('|');

function createProject(platform, testMatch) {
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '^.+\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGE_PATTERN})/)`],
    setupFiles: [
      // First, because React Native reads the module proxy once, when it loads.
      '<rootDir>/test/support/fake-native/install.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // A .test.ts file has no component tree, so one platform is enough for it.
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  testTimeout: 90_000,
};
