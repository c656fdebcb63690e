import {NavigationContainer} from '@react-navigation/native'
import {QueryClientProvider} from '@tanstack/react-query'
import {render, screen} from '@testing-library/react-native'

import {PersonRow} from '#/components/PersonRow'
import {PostRow} from '#/components/post/PostRow'
import {RichText} from '#/components/RichText'
import {chunk} from '#/lib/collections'
import {parseContent} from '#/nostr/content'
import {readProfile} from '#/nostr/profile'
import {startSession} from '#test/world'

import {readCorpusEvents} from './files'

const events = readCorpusEvents()

// There is no error boundary here, so a row that cannot render fails the test.
async function renderEach(kind, testID, renderOne) {
  const {pool, cache} = await startSession({relays: []})
  for (const event of events) pool.store.add(event)
  const ofKind = events.filter(event => event.kind === kind)
  expect(ofKind.length).toBeGreaterThan(0)
  for (const some of chunk(ofKind, 50)) {
    await render(
      <QueryClientProvider client={cache.queries}>
        <NavigationContainer>{some.map(renderOne)}</NavigationContainer>
      </QueryClientProvider>,
    )
    expect(screen.getAllByTestId(testID)).toHaveLength(some.length)
    await screen.unmount()
  }
}

test(
  'every note renders',
  () =>
    renderEach(1, 'post', event => <PostRow key={event.id} event={event} />),
  300_000,
)

test(
  'every profile renders',
  () =>
    renderEach(0, 'person', event => (
      <PersonRow key={event.id} testID="person" pubkey={event.pubkey}>
        <RichText
          segments={parseContent(
            readProfile(event.pubkey, event).about,
            event.tags,
          )}
        />
      </PersonRow>
    )),
  300_000,
)
