import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/** `layers` runs from top to bottom. A folder may import from its own layer and those below. */
function oneWay(layers) {
  return layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports run one way: move what is shared down a level.',
  }));
}

function under(root, layers) {
  return layers.map((layer) => layer.map((folder) => `${root}/${folder}`));
}

const importZones = [
  ...oneWay([['tests', 'bench'], ['dev'], ['apps'], ['packages']]),
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  ...oneWay(
    under(APP, [['navigation'], ['screens'], ['features'], ['components'], ['core', 'device']]),
  ),
  ...readdirSync(`${import.meta.dirname}/${APP}/features`).map((feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [feature],
    message: 'Features do not import each other: a screen puts them together.',
  })),
  ...oneWay(under(SERVER, [['features'], ['core']])),
  ...oneWay(
    under(`${SERVER}/features`, [
      ['account', 'moderation', 'safety', 'identities'],
      ['auth', 'joining', 'friends', 'people', 'premium', 'verification'],
      ['events', 'profile'],
      ['chat', 'map'],
      ['media', 'notices', 'places'],
      ['access'],
    ]),
  ),
];

const NOT_IN_HERMES = [
  ['Intl', 'Segmenter'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'PluralRules'],
  ['Intl', 'ListFormat'],
  ['Intl', 'DisplayNames'],
  ['crypto', 'randomUUID'],
  [undefined, 'toSorted'],
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/android/', '**/ios/', 'test-results/']),
  expo,
  typescript.recommended.map(({ rules = {} }) => ({ files: ['**/*.{ts,tsx}'], rules })),
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`${APP}/**`, 'packages/contract/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map(([object, property]) => ({
          object,
          property,
          message: 'Hermes may lack this, though Node has it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Switch|Slider|ActivityIndicator|Image|Photo)$/] > JSXAttribute[name.name="aria-label"]',
          message: 'On a phone this component ignores aria-label. Use accessibilityLabel.',
        },
      ],
    },
  },
  {
    // These run in Node, where no bundler inlines the environment.
    files: ['{tests,bench}/**', 'dev/*.ts'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      // A Playwright fixture that needs no others must still destructure them.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // Jest's module factories can only `require`.
    files: ['tests/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
