const {format} = require('node:util')

require('#/locale/i18n')

const {loopbackFetch, LoopbackWebSocket} = require('./loopback')

globalThis.fetch = loopbackFetch
globalThis.WebSocket = LoopbackWebSocket

// React reports many native faults only through console.error.
const errors = []
console.error = (...args) => {
  const message = format(...args)
  // Relays answer when they please, so their updates cannot be wrapped in act().
  if (!/not wrapped in act|not configured to support act/.test(message))
    errors.push(message)
}

// The draggable list passes dependency arrays for the web's sake. A phone ignores them.
const {warn} = console
console.warn = (...args) => {
  if (!/Dependencies should only be used on the web/.test(args[0]))
    warn(...args)
}

afterEach(() => {
  if (errors.length > 0)
    throw new Error(`console.error: ${errors.splice(0).join('\n\n')}`)
})
