const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sse',
  'react-native-vision-camera*',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'src/ must not import dev/, test/ or e2e/.',
};
const DEVICE_CODE = {
  group: [...DEVICE_LIBRARIES, '**/native/*', '!@react-navigation/native/*'],
  message: 'Only src/native/ imports device libraries. Use an interface from src/services/.',
};
const USER_INTERFACE_CODE = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'Imports point from screens to hooks to services and domain.',
  allowTypeImports: true,
};
const REACT_CODE = {
  group: ['react', 'react-native', '**/hooks/**', '**/contexts/**'],
  message: 'src/domain/ contains pure logic without React.',
};

// TypeScript, Node and the preview have these, so only a phone would reveal their absence.
const UNAVAILABLE_ON_PHONE = [
  'Identifier[name=/^(structuredClone|DOMException|ReadableStream|Buffer)$/]',
  'MemberExpression[property.name=/^(toSorted|throwIfAborted|randomUUID|subtle)$/]',
  'MemberExpression[object.name="AbortSignal"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|PluralRules)$/]',
].map(selector => ({ selector, message: 'Do not rely on this API in Hermes and React Native.' }));

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', '*.generated.*', '.data/', '/screenshots/', 'playwright-report/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    // Values that depend on the theme, safe area or layout are computed inline.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: { 'no-restricted-syntax': ['error', ...UNAVAILABLE_ON_PHONE] },
    },
    restrictImports(['src/**'], [DEVELOPMENT_CODE, DEVICE_CODE]),
    restrictImports(
      ['src/hooks/**', 'src/services/**'],
      [DEVELOPMENT_CODE, DEVICE_CODE, USER_INTERFACE_CODE],
    ),
    restrictImports(
      ['src/domain/**'],
      [DEVELOPMENT_CODE, DEVICE_CODE, USER_INTERFACE_CODE, REACT_CODE],
    ),
    restrictImports(['src/native/**'], [DEVELOPMENT_CODE]),
  ],
};
