const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const jestPlugin = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

/** Each layer under src/ and the layers that it may import. */
const LAYER_IMPORTS = {
  navigation: ['screens', 'data/hooks', 'components', 'theme', 'i18n', 'domain'],
  screens: ['data/hooks', 'components', 'theme', 'i18n', 'domain'],
  components: ['theme', 'i18n', 'domain'],
  'data/hooks': ['data/account', 'data/api', 'data/records', 'domain'],
  'data/account': ['data/api', 'data/records', 'domain'],
  'data/records': ['data/api', 'domain'],
  'data/api': ['domain'],
  platform: ['components', 'theme', 'i18n', 'domain'],
  i18n: ['domain'],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: Object.keys(LAYER_IMPORTS)
    .filter(other => other !== layer && !allowedLayers.includes(other))
    .map(other => `./src/${other}`),
}));

/** In src/domain/, the root modules and records/ are the lowest layer, and derivation/ the highest. */
const domainZones = [
  {
    target: ['./src/domain/*.js', './src/domain/records/**'],
    from: './src/domain/!(records)/**/*.js',
  },
  {target: './src/domain/!(derivation)/**', from: './src/domain/derivation/**'},
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Use a color token from src/theme.',
};
const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>: the root import adds 2.3 MB of bytecode.',
};

module.exports = [
  {ignores: ['android', 'ios', 'server', 'build', '**/*.d.ts']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {import: importPlugin, 'react-hooks': reactHooks},
    languageOptions: {ecmaVersion: 'latest', parserOptions: {ecmaFeatures: {jsx: true}}},
    settings: {
      react: {version: 'detect'},
      'import/ignore': ['node_modules'],
      'import/resolver': {node: {extensions: ['.js', '.ios.js', '.android.js']}},
    },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
      'react/jsx-no-leaked-render': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {ignores: ['src/**'], languageOptions: {globals: globals.node}},
  {files: ['dev/**', 'e2e/**', 'benchmarks/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['src/**/*.js', 'dev/**/*.js'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
        __DEV__: 'readonly',
      },
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...domainZones, {target: './src', from: ['./dev', './test']}]},
      ],
      'no-console': ['error', {allow: ['error']}],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', LUCIDE_ROOT_IMPORT],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'AbortSignal', message: HERMES_MESSAGE},
      ],
      'no-restricted-syntax': [
        'error',
        COLOR_LITERAL,
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {files: ['src/theme/**/*.js'], rules: {'no-restricted-syntax': 'off'}},
  {
    files: ['src/screens/*/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [LUCIDE_ROOT_IMPORT],
          patterns: [
            {
              regex: '^\\.\\./[A-Z]',
              caseSensitive: true,
              message: 'A screen imports no other screen.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/data/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{group: ['@react-navigation/*'], message: 'Navigate from a screen.'}]},
      ],
    },
  },
  {
    files: TEST_FILES,
    plugins: {jest: jestPlugin},
    languageOptions: {globals: {...globals.jest, ...globals.node}},
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
];
