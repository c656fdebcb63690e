import {FlashList} from '@shopify/flash-list'
import type {ReactElement} from 'react'

import type {Reactor} from '#/nostr/tally'

import {ReactorRow} from './ReactorRow'

type Props = {
  people: readonly Reactor[]
  header?: ReactElement
  onOpen?(pubkey: string): void
}

/** Any number of people with their reactions. It scrolls by itself, so it needs a bounded height. */
export function ReactorList({people, header, onOpen}: Props) {
  return (
    <FlashList
      data={people}
      keyExtractor={person => person.pubkey}
      renderItem={({item}) => <ReactorRow {...item} onOpen={onOpen} />}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{disabled: true}}
    />
  )
}
