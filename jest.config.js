/** Packages that ship only ES modules, which Jest must transform. */
const ESM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nostr-tools',
  '@noble',
  '@scure',
  '@lingui',
  '@messageformat',
  'lucide-react-native',
  'markdown-it',
  'get-east-asian-width',
  'emoji-regex',
  'fast-check',
  'pure-rand',
].join('|')

function project(displayName, platform, testMatch, setupFiles) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {'\\.mjs$': preset.transform['\\.[jt]sx?$']},
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: {
      '^#/(.*)$': '<rootDir>/src/$1',
      '^#test/(.*)$': '<rootDir>/test/$1',
      '^#sandbox/(.*)$': '<rootDir>/sandbox/$1',
      '^ws$': '<rootDir>/node_modules/ws/index.js',
    },
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/.sandbox'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['./test/setup/device.js', ...setupFiles],
    setupFilesAfterEnv: ['./test/setup/everyTest.js'],
  }
}

const INTERFACE = [
  'react-native-gesture-handler/jestSetup',
  '@shopify/flash-list/jestSetup',
  './test/setup/interface.js',
]
const under = process.env.CORPUS_DIR
  ? 'test/corpus/**'
  : '{src,sandbox}/**/__tests__/**'

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    // `.test.ts` runs once; `.test.tsx` runs as each phone.
    project('logic', 'ios', [`<rootDir>/${under}/*.test.ts`], []),
    project('ios', 'ios', [`<rootDir>/${under}/*.test.tsx`], INTERFACE),
    project('android', 'android', [`<rootDir>/${under}/*.test.tsx`], INTERFACE),
  ],
}
