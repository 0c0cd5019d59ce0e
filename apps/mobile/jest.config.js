const preset = require('@react-native/jest-preset');

const UNCOMPILED_PACKAGE_PATTERN = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'standard-navigation',
].join('|');

function createProject(platform, testMatch) {
  return {
    ...preset,
    id: `worthrobe-${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.(m?js|tsx?)$': '<rootDir>/test/support/transformer.js',
      '\\.png$': '@react-native/jest-preset/jest/assetFileTransformer',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGE_PATTERN})/)`],
    // A global is slow to look up inside Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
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
  maxWorkers: '100%',
  testTimeout: 90_000,
};
