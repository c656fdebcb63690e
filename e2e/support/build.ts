import path from 'node:path'

import {exportWeb} from '../../scripts/exportWeb'

export const BUILD = path.resolve('.cache/e2e')

/** One production build serves every test: its server swaps these for the test's own addresses. */
export const PLACEHOLDERS = {
  EXPO_PUBLIC_RELAYS: '__TEST_RELAYS__',
  EXPO_PUBLIC_API_URL: '__TEST_API_URL__',
}

export default async function build() {
  if (!process.env.SKIP_BUILD)
    await exportWeb(BUILD, {...PLACEHOLDERS, EXPO_PUBLIC_SANDBOX: undefined})
}
