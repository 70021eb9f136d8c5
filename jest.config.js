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

const createProject = (platform, setupFiles = []) => ({
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [...PLATFORMS, 'native'] },
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/e2e/support/fontAsset.js',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/e2e/support/setupNativeModules.js',
    ...setupFiles,
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  roots: ['src', 'e2e'].map(directory => `<rootDir>/${directory}`),
});

const DEV_SERVER_HOOKS = {
  globalSetup: '<rootDir>/e2e/support/globalSetup.js',
  globalTeardown: '<rootDir>/e2e/support/globalTeardown.js',
};

const createUnitProject = platform => ({
  ...createProject(platform),
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.js'],
});

const createAcceptanceProject = platform => ({
  ...createProject(platform, ['<rootDir>/e2e/support/setupAcceptance.js']),
  ...DEV_SERVER_HOOKS,
  displayName: `acceptance-${platform}`,
  testMatch: ['<rootDir>/e2e/acceptance/**/*.test.js'],
});

const browserProject = {
  ...DEV_SERVER_HOOKS,
  displayName: 'browser',
  roots: ['<rootDir>/e2e'],
  testMatch: ['<rootDir>/e2e/browser/**/*.test.js'],
  transform: {},
};

const servicesProject = {
  displayName: 'services',
  globalSetup: '<rootDir>/e2e/services/support/globalSetup.js',
  roots: ['<rootDir>/e2e'],
  testMatch: ['<rootDir>/e2e/services/*.test.js'],
  transform: {},
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    ...PLATFORMS.map(createUnitProject),
    ...PLATFORMS.map(createAcceptanceProject),
    browserProject,
    servicesProject,
  ],
};
