import {nsecEncode} from 'nostr-tools/nip19'

/** Parts of the secret in each encoding. Parts, so that one cut short or inside longer base64 is found too. */
function spellings(secret: Uint8Array) {
  const bytes = Buffer.from(secret)
  const nsec = nsecEncode(secret)
  const hex = bytes.toString('hex')
  const base64 = (source: Buffer) =>
    [0, 1, 2].flatMap(shift =>
      (['base64', 'base64url'] as const).map(name =>
        source.subarray(shift, shift + 24).toString(name),
      ),
    )
  return {
    nsec: [nsec.slice(5, 25), nsec.slice(35, 55)],
    hex: [hex.slice(0, 24), hex.slice(40)],
    base64: [bytes, Buffer.from(hex), Buffer.from(nsec)].flatMap(base64),
    bytes: [
      [...bytes].join(),
      JSON.stringify(secret),
      bytes.toString('latin1'),
      JSON.stringify(bytes.toString('latin1')),
    ],
    integer: [BigInt(`0x${hex}`).toString()],
  }
}

/** Runs in the page. Binary values come out as hex. */
async function dumpStorage() {
  const hexOf = (view: Uint8Array) =>
    [...view].map(byte => byte.toString(16).padStart(2, '0')).join('')
  const result = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result)
      request.onerror = reject
    })
  const stored = []
  for (const {name} of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name))
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName)
      stored.push(
        await Promise.all([result(store.getAllKeys()), result(store.getAll())]),
      )
    }
    database.close()
  }
  return {
    localStorage: Object.entries(localStorage).join('\n'),
    sessionStorage: Object.entries(sessionStorage).join('\n'),
    indexedDB: JSON.stringify(stored, (_, value) => {
      if (value instanceof CryptoKey) return `extractable:${value.extractable}`
      return value instanceof ArrayBuffer || value instanceof Uint8Array
        ? hexOf(new Uint8Array(value))
        : value
    }),
    cookies: document.cookie,
    history: JSON.stringify(history.state),
  }
}

/** Records everything that the page stores, sends or logs, by place. */
export function watchForLeaks(page) {
  const places: Record<string, string[]> = {}
  const record = (place, text) => (places[place] ??= []).push(String(text))
  const logging = []
  page.on('websocket', socket => {
    record('urls', socket.url())
    socket.on('framesent', ({payload}) => record('frames', payload))
  })
  page.on('request', request =>
    record(
      'requests',
      [
        request.url(),
        JSON.stringify(request.headers()),
        request.postDataBuffer()?.toString('latin1'),
      ].join('\n'),
    ),
  )
  page.on('framenavigated', frame => record('urls', frame.url()))
  page.on('pageerror', error => record('console', error.stack))
  page.on('console', message => {
    record('console', message.text())
    for (const argument of message.args())
      logging.push(
        argument
          .evaluate(value => JSON.stringify(value))
          .then(
            text => record('console', text),
            () => {},
          ),
      )
  })

  /** Storage changes, so it is read after every step. */
  async function snapshot() {
    for (const [place, text] of Object.entries(
      await page.evaluate(dumpStorage),
    ))
      record(place, text)
  }

  /** Each finding as `place: encoding`. */
  async function find(secret: Uint8Array) {
    await snapshot()
    await Promise.all(logging)
    const plain = (text: string) => text.toLowerCase().replace(/\s|%20/g, '')
    return Object.entries(places)
      .flatMap(([place, texts]) => {
        const all = plain(texts.join('|'))
        return Object.entries(spellings(secret))
          .filter(([, parts]) => parts.some(part => all.includes(plain(part))))
          .map(([encoding]) => `${place}: ${encoding}`)
      })
      .sort()
  }
  return {places, snapshot, find}
}
