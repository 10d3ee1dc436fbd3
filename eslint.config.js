const expo = require('eslint-config-expo/flat');
const accessibility = require('eslint-plugin-jsx-a11y');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SRC = 'apps/mobile/src';
const CORE = 'packages/core/src/**/*.ts';
const SHIPPED = [CORE, `${SRC}/**/*.{ts,tsx}`, 'apps/mobile/app/**/*.tsx', 'apps/mobile/index.tsx'];
const TESTS = ['**/*.test.ts'];

/** Top to bottom. A layer imports only from those below it. */
const LAYERS = ['components', 'hooks', 'store', 'services', 'db', 'platform'].map(
  (name) => `${SRC}/${name}`,
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/expo-env.d.ts']),
  expo,
  // tsc checks this, and the rule cannot follow expo-notifications' re-exports.
  { rules: { 'import/namespace': 'off' } },
  {
    files: ['**/*.tsx'],
    plugins: { 'jsx-a11y': accessibility },
    rules: {
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
      'jsx-a11y/aria-role': 'error',
    },
  },
  {
    files: [...TESTS, 'apps/mobile/test/**'],
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      // A log could carry a note or a treatment's name.
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: '.', from: ['apps/mobile/dev', 'apps/mobile/test'] },
            { target: 'packages', from: 'apps' },
            { target: [...LAYERS.slice(0, 3), 'apps/mobile/app'], from: `${SRC}/db` },
            ...LAYERS.slice(1).map((target, index) => ({
              target,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED,
    ignores: [...TESTS, `${SRC}/platform/system-clock.ts`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Ask the Clock.',
        },
        {
          selector: 'MemberExpression[object.name=/^Date(Time)?$/][property.name="now"]',
          message: 'Ask the Clock.',
        },
        { selector: 'Identifier[name="__DEV__"]', message: 'The dev entry hands stand-ins in.' },
      ],
    },
  },
  {
    files: [`${SRC}/**/*.tsx`],
    ignores: [`${SRC}/components/Touchable.tsx`, `${SRC}/components/shell/MainTabs.tsx`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Pressable', 'TouchableOpacity'],
          message: 'Use Touchable or ask(), which cannot be built without a name.',
        },
      ],
    },
  },
  {
    files: [CORE],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
]);
