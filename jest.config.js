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

function project(platform, extensions) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    testMatch: [`<rootDir>/{src,sandbox,test}/**/*.test.${extensions}`],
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
    setupFiles: [
      './test/setup/device.js',
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      './test/setup/interface.js',
    ],
    setupFilesAfterEnv: ['./test/setup/everyTest.js'],
  }
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  filter: '<rootDir>/test/setup/pickSuite.js',
  // Each project transforms every module anew, so plain `.test.ts` files run within the first.
  projects: [project('ios', '{ts,tsx}'), project('android', 'tsx')],
}
