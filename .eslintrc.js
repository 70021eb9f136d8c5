const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'src/ must not depend on development code.',
};
const DEVICE_ADAPTERS = {
  group: ['**/device', '**/device/**'],
  message: 'Get device adapters from useDevice().',
};
const NATIVE_MODULES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-otp-verify',
    'react-native-share',
    'react-native-video',
  ],
  message: 'Only src/device/ imports native modules. Use useDevice().',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Only src/navigation/ and other screens import screens.',
};
const INTERFACE = {
  group: ['**/components/**', '**/navigation/**'],
  message: 'The store, services and utils must not depend on the interface.',
};
const STATE = {
  group: ['**/features/**', '**/store', '**/store/**'],
  message: 'Services must not depend on the store or on features.',
};
const APP_RESTRICTIONS = [DEVELOPMENT_CODE, DEVICE_ADAPTERS, NATIVE_MODULES];

// Node and Chromium have these, so tests and the preview would hide their absence.
const MISSING_IN_HERMES = {
  globals: [
    'crypto',
    'document',
    'localStorage',
    'structuredClone',
    'TextDecoder',
    'window',
  ],
  staticMembers: [
    'AbortSignal.any',
    'AbortSignal.timeout',
    'Array.fromAsync',
    'Intl.DisplayNames',
    'Intl.DurationFormat',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Map.groupBy',
    'Object.groupBy',
    'Promise.withResolvers',
    'URL.canParse',
    'URL.parse',
  ],
  methods: [
    'difference',
    'formatRange',
    'formatToParts',
    'intersection',
    'isSubsetOf',
    'toSorted',
    'union',
  ],
};
const HERMES_MESSAGE = 'Hermes does not provide this on both platforms.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_IN_HERMES.globals.map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_IN_HERMES.staticMembers.map(member => {
      const [object, property] = member.split('.');
      return { object, property, message: HERMES_MESSAGE };
    }),
    ...MISSING_IN_HERMES.methods.map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'eslint:recommended', 'prettier'],
  env: { es2022: true },
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'build/',
    'coverage/',
    'src/store/generated/',
  ],
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        ...restrictImports(...APP_RESTRICTIONS),
        ...HERMES_RULES,
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ":matches(BinaryExpression > Literal[value='web'], Property[key.name='web'])",
            message: 'src/ must not branch on the web platform.',
          },
        ],
      },
    },
    {
      files: ['src/{components,constants,features,i18n}/**'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports(...APP_RESTRICTIONS, SCREENS),
    },
    {
      files: ['src/{store,utils}/**'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports(...APP_RESTRICTIONS, SCREENS, INTERFACE),
    },
    {
      files: ['src/services/**'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports(...APP_RESTRICTIONS, SCREENS, INTERFACE, STATE),
    },
    {
      files: ['src/device/**'],
      excludedFiles: ['*.test.js'],
      rules: restrictImports(DEVELOPMENT_CODE, SCREENS, INTERFACE, STATE),
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', './*.js'],
      env: { browser: true, node: true },
    },
    { files: ['e2e/**', '*.test.js'], env: { jest: true, node: true } },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
