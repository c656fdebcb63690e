const expo = require('eslint-config-expo/flat')
const lingui = require('eslint-plugin-lingui')
const importSort = require('eslint-plugin-simple-import-sort')
const globals = require('globals')

/** From the top down. A folder imports only from the rows below its own. */
const LAYERS = [
  ['shell'],
  ['screens'],
  ['components'],
  ['theme'],
  ['state'],
  ['relay', 'keys', 'api'],
  ['platform'],
  ['nostr'],
  ['locale'],
  ['lib'],
]
const WITHOUT_REACT = ['relay', 'keys', 'api', 'nostr']
const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**']

const layerRules = LAYERS.flatMap((row, depth) =>
  row.map(folder => {
    const above = LAYERS.slice(0, depth + 1)
      .flat()
      .filter(other => other !== folder || folder === 'screens')
    const patterns = [
      {
        regex: `^(#/|(\\.\\./)+)(${above.join('|') || '$^'})(/|$)`,
        message: 'Import only from the folders below.',
      },
      {
        regex: '^(#|(\\.\\./)+)(sandbox|server|test|e2e)/',
        message: 'This must stay out of the app.',
      },
    ]
    if (folder === 'screens')
      patterns.push({
        regex: '^\\.\\./[A-Z]\\w*(/|$)',
        message: 'Screens never import each other.',
      })
    if (WITHOUT_REACT.includes(folder))
      patterns.push({
        regex: '^react(-native)?$',
        message: 'No React in this folder.',
      })
    const paths = [
      {
        name: 'react-native',
        importNames: ['Text', 'TextInput', 'Alert'],
        message: 'Use Text, Field and the overlays.',
      },
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message: 'Import one icon by its subpath.',
      },
    ]
    return {
      files: [`src/${folder}/**`],
      ignores: TESTS,
      rules: {'no-restricted-imports': ['error', {patterns, paths}]},
    }
  }),
)

module.exports = [
  {
    ignores: [
      '.cache',
      '.expo',
      '.sandbox',
      'dist',
      'android',
      'ios',
      'test-results',
    ],
  },
  ...expo,
  {
    plugins: {'simple-import-sort': importSort},
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': {typescript: true},
    },
    rules: {
      'simple-import-sort/imports': [
        'error',
        {groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^#'], ['^\\.']]},
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    plugins: {lingui},
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'no-console': 'error',
      'lingui/t-call-in-function': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/[\\u3040-\\u30ff\\u4e00-\\u9fff]/]',
          message: 'Put wording through t`…`.',
        },
        {
          selector:
            'JSXAttribute > Literal[value=/[\\u3040-\\u30ff\\u4e00-\\u9fff]/]',
          message: 'Put wording through t`…`.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|Segmenter|PluralRules|RelativeTimeFormat)$/]',
          message: 'Hermes lacks this.',
        },
        {
          selector: 'JSXAttribute[name.name="keyboardDismissMode"]',
          message: 'Spread BESIDE_KEYBOARD from platform/keyboard.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'indexedDB',
        'location',
        'Buffer',
      ],
    },
  },
  ...layerRules,
  {
    files: ['src/components/{Text,Field}.tsx'],
    rules: {'no-restricted-imports': 'off'},
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: TESTS,
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"]',
          message: 'Await it, or it asserts nothing.',
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`.
  {
    files: ['e2e/**'],
    rules: {'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off'},
  },
]
