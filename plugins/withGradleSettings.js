const {withGradleProperties} = require('expo/config-plugins')

const SETTINGS = {
  // The default of 6 MB would not hold several accounts' drafts, lists and caches.
  AsyncStorage_db_size_in_MB: '64',
  // Custom emoji inside text are often animated WebP, whose decoder is left out by default.
  'expo.webp.animated': 'true',
}

module.exports = config =>
  withGradleProperties(config, mod => {
    mod.modResults = [
      ...mod.modResults.filter(item => !(item.key in SETTINGS)),
      ...Object.entries(SETTINGS).map(([key, value]) => ({
        type: 'property',
        key,
        value,
      })),
    ]
    return mod
  })
