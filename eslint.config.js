const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, highest first. A layer imports only itself and the layers after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'domain',
  'models',
  'constants',
];
const PURE_LAYERS = ['domain', 'models'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'];

/** Side effects, Node, packages, the project's prefixes, then relative paths. */
const IMPORT_ORDER = ['^\\u0000', '^node:', '^@?\\w', '^@(test|assets)/', '^@/', '^\\.'];

const SOURCE_IMPORT_BANS = [
  { regex: '^\\.\\./', message: 'Import another directory through the @/ prefix.' },
  { regex: '^@test/', message: 'Only test files import from test/.' },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/nunito|date-fns|date-fns/locale)$',
    message: 'Import by subpath: the package root bundles every font, function or locale.',
  },
];
const ADAPTER_IMPORT_BAN = { regex: '^@/adapters/', message: 'Only index.ts imports adapters.' };
const PLATFORM_IMPORT_BAN = {
  regex: '^(react|expo|@expo|@react-|zustand|nativewind)',
  message: 'This layer is pure TypeScript: no React, React Native or storage.',
};

const SOURCE_SYNTAX_BANS = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy|supportedValuesOf)$/]',
    message: 'Hermes lacks toSorted, groupBy and Intl.supportedValuesOf.',
  },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message:
      'nativewind drops a function style on the phone. Use TouchableRipple or active: classes.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass a stand-in through the adapters instead of branching on the web platform.',
  },
];
const SYSTEM_CLOCK_BAN = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Take the current time as a parameter.',
};

function createLayerConfig(layer, layerIndex) {
  const higherLayers = ['App', ...LAYERS.slice(0, layerIndex)];
  const isPure = PURE_LAYERS.includes(layer);
  const patterns = [
    ...SOURCE_IMPORT_BANS,
    ADAPTER_IMPORT_BAN,
    {
      regex: `^@/(${higherLayers.join('|')})(/|$)`,
      message: `${layer}/ imports only lower layers.`,
    },
    ...(isPure ? [PLATFORM_IMPORT_BAN] : []),
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': [
        'error',
        ...SOURCE_SYNTAX_BANS,
        ...(isPure ? [SYSTEM_CLOCK_BAN] : []),
      ],
    },
  };
}

module.exports = typescriptEslint.config(
  { ignores: ['android', 'ios', 'dist', '.expo', 'assets/generated', 'test-results'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': ['error', { groups: [IMPORT_ORDER] }],
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_BANS, ADAPTER_IMPORT_BAN] }],
      'no-restricted-syntax': ['error', ...SOURCE_SYNTAX_BANS],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
      ],
    },
  },
  {
    files: ['src/adapters/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: SOURCE_IMPORT_BANS }] },
  },
  LAYERS.map(createLayerConfig),
);
