import {readFile} from 'node:fs/promises'
import path from 'node:path'

import {expect, test as base} from '@playwright/test'

import {startSite} from '#sandbox/site'

import {BUILD, PLACEHOLDERS} from './build'

export {expect}

const LOOPBACK = ['localhost', '127.0.0.1']

/** The visible elements with this handle. Screens beneath the top one stay in the page. */
export const shown = (page, testID) =>
  page.getByTestId(testID).filter({visible: true})

export const shownText = (page, text) =>
  page.getByText(text).filter({visible: true})

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true})

/** Drives one browser's copy of the app. */
function driver(page, site) {
  const visit = (to = '/') => page.goto(site.origin + to)
  return {
    page,
    visit,
    /** Opens the app past the consent screen; as this person, if one is given. */
    async open(to = '/', {as, settings = {}} = {}) {
      await page.addInitScript(chosen => {
        const key = 'kotozute/record/device/settings/'
        const footerItems = [
          'Home',
          'Journal',
          'Articles',
          'Channels',
          'Status',
          'Emoji',
        ].map(id => ({id, visible: true}))
        const defaults = {
          textSize: 'm',
          appearance: 'system',
          footerItems,
          linkPreviews: true,
          activePubkey: null,
        }
        if (location.protocol === 'http:' && !localStorage.getItem(key)) {
          localStorage.setItem(
            key,
            JSON.stringify({
              v: 1,
              data: {...defaults, consentAccepted: true, ...chosen},
            }),
          )
        }
      }, settings)
      if (as) await this.importKey(as)
      if (!as || to !== '/') await visit(to)
    },
    async importKey(person) {
      await visit('/accounts/import')
      await shown(page, 'key-import-input').fill(person.nsec)
      await shown(page, 'key-import-submit').click()
      await expect(shown(page, 'compose-open')).toBeVisible()
    },
    async post(text) {
      await shown(page, 'compose-open').click()
      await shown(page, 'compose-text').fill(text)
      await shown(page, 'compose-send').click()
    },
  }
}

/** Blocks all but loopback, and collects uncaught errors. */
async function guard(context, errors) {
  const isOutside = url =>
    !LOOPBACK.includes(url.hostname) && /^(http|ws)s?:$/.test(url.protocol)
  await context.route(isOutside, route => route.abort())
  context.on('weberror', error => errors.push(error.error().stack))
}

export const test = base.extend({
  /**
   * The test's own server, with two empty relays. Change `site.settings`
   * before opening the app to give it other relays or a backend under /api.
   */
  site: async ({}, use) => {
    const site = await startSite()
    const settings = {relays: site.relays.map(relay => relay.url), apiUrl: ''}
    site.app.get(/\.js$/, async (request, response) => {
      const code = (await readFile(path.join(BUILD, request.path), 'utf8'))
        .replace(PLACEHOLDERS.EXPO_PUBLIC_RELAYS, settings.relays.join(','))
        .replace(PLACEHOLDERS.EXPO_PUBLIC_API_URL, settings.apiUrl)
      response.type('js').send(code)
    })
    site.serveBuild(BUILD)
    await use({
      ...site,
      settings,
      seed: events => site.relays.forEach(relay => relay.seed(events)),
    })
    await site.stop()
  },

  app: async ({page, context, site}, use) => {
    const errors = []
    await guard(context, errors)
    await use(driver(page, site))
    expect(errors).toEqual([])
  },

  /** A second device on the same relays. */
  otherApp: async ({browser, site}, use) => {
    const errors = []
    const context = await browser.newContext()
    await guard(context, errors)
    await use(driver(await context.newPage(), site))
    await context.close()
    expect(errors).toEqual([])
  },
})
