const http = require('node:http')

const {WebSocket} = require('ws')

function assertLoopback(url) {
  if (!/^(http|ws):\/\/(127\.0\.0\.1|localhost)[:/]/.test(url))
    throw new Error(`Tests may not contact ${url}`)
}

class LoopbackWebSocket extends WebSocket {
  constructor(url) {
    assertLoopback(url)
    super(url)
    // `ws` throws when an error has no listener; a browser's socket does not.
    this.on('error', () => {})
  }
}

/** Enough of `fetch` for GET requests. The preset's own answers without a body. */
const loopbackFetch = (url, {headers, signal} = {}) =>
  new Promise((resolve, reject) => {
    assertLoopback(String(url))
    const request = http.get(
      String(url),
      {headers, agent: false},
      async response => {
        try {
          const text = Buffer.concat(await response.toArray()).toString()
          const status = response.statusCode
          resolve({
            status,
            ok: status < 300,
            text: async () => text,
            json: async () => JSON.parse(text),
          })
        } catch (error) {
          reject(error)
        }
      },
    )
    request.on('error', reject)
    signal?.addEventListener('abort', () => request.destroy())
  })

module.exports = {loopbackFetch, LoopbackWebSocket}
