const PLATFORMS = ['android', 'ios'];

// These packages resolve to ES modules, which Jest cannot load untransformed.
const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const createProject = (platform, options) => ({
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [...PLATFORMS, 'native'] },
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/e2e/support/fontAsset.js',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setupNativeModules.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  roots: ['src', 'e2e'].map(directory => `<rootDir>/${directory}`),
  ...options,
});

module.exports = {
  testTimeout: 120_000,
  projects: PLATFORMS.map(platform =>
    createProject(platform, {
      displayName: platform,
      testMatch: ['<rootDir>/src/**/*.test.js'],
    }),
  ),
};
