const { readdirSync } = require('node:fs');
const { builtinModules } = require('node:module');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

/** From the bottom. A feature imports only those in earlier rows. */
const FEATURES = [
  ['staff', 'accounts', 'notices', 'pictures', 'cash'],
  ['membership'],
  ['listings'],
  ['activities', 'courses', 'posts', 'support'],
  ['schedule', 'people'],
  ['import', 'team', 'door', 'reports', 'settings', 'backups', 'retention'],
];

// A feature that is missing above may import no other, and no other may import it.
const FEATURE_ZONES = readdirSync(`${__dirname}/server/features`).map((feature) => {
  const row = FEATURES.findIndex((names) => names.includes(feature));
  return {
    target: `./server/features/${feature}`,
    from: './server/features',
    except: [feature, ...FEATURES.slice(0, Math.max(row, 0)).flat()],
  };
});

const LAYERS = [
  { target: './server/platform', from: './server', except: ['platform'] },
  { target: './server/backoffice', from: './server', except: ['platform', 'backoffice'] },
  { target: './server/features', from: './server/main' },
  ...FEATURE_ZONES,
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './contract', from: ['./src', './server'] },
  { target: './src/constants', from: './src', except: ['./constants'] },
  { target: './src/api', from: ['./src/components', './src/screens'] },
  { target: './src/components', from: ['./src/screens', './src/api', './src/session'] },
];

const NOT_IN_HERMES = 'A phone’s engine, Hermes, does not have this.';

const COLOUR =
  '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black|red|green|blue|gr[ae]y|transparent)$/i';

const NO_COLOURS = [`Literal[value=${COLOUR}]`, `TemplateElement[value.raw=${COLOUR}]`].map(
  (selector) => ({ selector, message: 'Take colours from src/constants.' }),
);

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.cache', 'test-results']),
  // The search for cycles serialises the globals at each import, and only JavaScript's rules read them.
  expo.map(({ languageOptions: { globals, ...languageOptions } = {}, ...part }) => [
    { ...part, languageOptions },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals ?? {} } },
  ]),
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      // Parsing libraries for cycles is slow, and React Native's Flow syntax breaks it.
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['*.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The rule does not know this attribute of HTML yet.
      'react/no-unknown-property': ['error', { ignore: ['blocking'] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYERS }],
    },
  },
  {
    // Playwright's fixtures need the empty pattern, and Jest's mock factories need require.
    files: TESTS,
    rules: { 'no-empty-pattern': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['contract/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: ['node:*', 'react*', '@react*', 'expo*'] },
      ],
    },
  },
  {
    // Hermes lacks these. Jest and Chromium have them, so no test would notice.
    files: ['src/**', 'contract/**'],
    ignores: ['**/*.web.ts', ...TESTS],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'globalThis', property: 'crypto' },
        ].map((use) => ({ ...use, message: NOT_IN_HERMES })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/**', ...TESTS],
    rules: {
      'no-restricted-syntax': ['error', ...NO_COLOURS],
    },
  },
  {
    files: ['src/{components,screens,navigation,i18n}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...NO_COLOURS,
        ...[
          'NewExpression[callee.name=Date][arguments.length=0]',
          'MemberExpression[object.name=Date][property.name=now]',
        ].map((selector) => ({
          selector,
          message: 'Take the time from useNow, which follows the clock.',
        })),
      ],
    },
  },
]);
