import {spawnSync} from 'node:child_process'
import {availableParallelism} from 'node:os'

import {defineConfig} from '@playwright/test'

const onPath = (name: string) =>
  spawnSync('which', [name], {encoding: 'utf8'}).stdout.trim()

const suite = process.env.BENCH
  ? 'bench'
  : process.env.CORPUS_DIR
    ? 'corpus'
    : 'spec'

export default defineConfig({
  testDir: 'e2e',
  testMatch: `*.${suite}.ts`,
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: process.env.CI ? 'dot' : 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ||
        [
          'chromium-headless-shell',
          'chromium',
          'chromium-browser',
          'google-chrome',
        ]
          .map(onPath)
          .find(Boolean),
      // No name but loopback's resolves, whatever a page asks for.
      args: [
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
})
