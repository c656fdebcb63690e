import {nowSeconds} from '#/lib/time'
import {findResponses} from '#/nostr/responses'
import {person} from '#sandbox/person'
import {eventually, startPool, startRelay} from '#test/world'

import {Loader} from '../loader'

const CAP = 12
const NOW = nowSeconds()
const fan = person('fan')
const postId = index => index.toString(16).padStart(64, 'a')

/** Earlier posts get the newer reactions, which a capped relay sends first. */
async function countsAfterLoading(likes) {
  const relay = await startRelay(
    {maxResults: CAP},
    likes.flatMap((count, post) =>
      Array.from({length: count}, (_, i) =>
        fan.sign({
          kind: 7,
          tags: [['e', postId(post)]],
          created_at: NOW - post * 100 - i,
        }),
      ),
    ),
  )
  const pool = startPool()
  await pool.ask(relay.url, [{kinds: [0]}])
  await eventually(() => expect(pool.limitsOf(relay.url).results).toBe(CAP))
  const loader = new Loader(pool)
  await Promise.all(
    likes.map((_, post) =>
      loader.load(findResponses, postId(post), [relay.url]),
    ),
  )
  return {
    counts: () => likes.map((_, i) => pool.store.responsesTo(postId(i)).length),
    requests: () =>
      relay.received.filter(([type]) => type === 'REQ').length - 1,
  }
}

test('a post with more reactions than the cap leaves the other rows their counts', async () => {
  const {counts, requests} = await countsAfterLoading([30, 3, 0, 5, 1])
  await eventually(() => expect(counts()).toEqual([CAP, 3, 0, 5, 1]))
  expect(requests()).toBe(2)
})

test('posts that pass the cap only together are all counted in full', async () => {
  const likes = [7, 6, 8, 5, 7, 9, 2, 6]
  const {counts} = await countsAfterLoading(likes)
  await eventually(() => expect(counts()).toEqual(likes))
})

test('an answer below the cap takes one request', async () => {
  const {counts, requests} = await countsAfterLoading([4, 3, 4])
  expect(counts()).toEqual([4, 3, 4])
  expect(requests()).toBe(1)
})
