const {mkdir, writeFile} = require('node:fs/promises')
const path = require('node:path')

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins')

const NAME = 'network_security_config'

const LOOPBACK = `<domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>`

// This file overrides the debug manifests' own exemption, which they need to reach Metro.
const ANYWHERE = '<base-config cleartextTrafficPermitted="true" />'

const RULES = {main: LOOPBACK, debug: ANYWHERE, debugOptimized: ANYWHERE}

async function writeRules(mod) {
  for (const [variant, rule] of Object.entries(RULES)) {
    const root = mod.modRequest.platformProjectRoot
    const folder = path.join(root, 'app/src', variant, 'res/xml')
    await mkdir(folder, {recursive: true})
    await writeFile(
      path.join(folder, `${NAME}.xml`),
      `<network-security-config>\n  ${rule}\n</network-security-config>\n`,
    )
  }
  return mod
}

/** The app accepts `ws://` for a relay on the phone itself, which an Android release build would refuse. */
module.exports = config =>
  withAndroidManifest(
    withDangerousMod(config, ['android', writeRules]),
    mod => {
      const {$} = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults,
      )
      $['android:networkSecurityConfig'] = `@xml/${NAME}`
      return mod
    },
  )
