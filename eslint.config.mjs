import reactNative from '@react-native/eslint-config/flat';
import tseslint from 'typescript-eslint';

const HERMES = 'Hermes, the phone’s JavaScript engine, lacks this.';
const TESTS = ['**/test/**', 'e2e/**'];

export default [
  {
    ignores: ['dist', 'data', 'map/build', 'e2e/results', 'app/android', 'app/ios', 'app/vendor'],
  },
  ...reactNative.map(config => ({ ...config, files: inApp(config.files) })),
  ...tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['app/**'],
    rules: { 'no-void': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Code that runs on the phone. Node and Chromium have all of these, so no test would notice.
    files: ['app/App.tsx', 'app/src/**', 'domain/src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({ name, message: HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map(entry => ({ ...entry, message: HERMES })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES }],
    },
  },
  {
    // Screens are built from the app's other modules, and only the navigator knows of them.
    files: ['app/src/**'],
    ignores: ['app/src/{navigation,screens}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/screens/**'] }] },
  },
  {
    files: ['domain/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@kochi/*', 'node:*', 'react*'] }] },
  },
];

/** Confines a shared config's file patterns to the app workspace. */
function inApp(patterns = ['**/*.{js,ts,tsx}']) {
  return patterns.map(pattern => ['app/**', pattern]);
}
