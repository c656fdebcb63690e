const {getDefaultConfig} = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Build settings are inlined into transformed files, so each set of them needs a cache of its own.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
)

module.exports = config
