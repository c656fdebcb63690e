import {nowSeconds} from '#/lib/time'
import type {NostrEvent} from '#/nostr/event'

import type {Site} from '../site'
import {articles} from './articles'
import type {Scene, Stage} from './cast'
import {collections} from './collections'
import {community} from './community'
import {inbox} from './inbox'
import {people} from './people'
import {posts} from './posts'

const SCENES: Scene[] = [people, posts, articles, inbox, community, collections]

export function stageFor({origin, relays}: Site, epoch = nowSeconds()): Stage {
  return {
    origin,
    relay: relays[0]?.url ?? '',
    now: nowSeconds(),
    minutesAgo: minutes => epoch - Math.round(minutes * 60),
    picture: (kind, name) => `${origin}/sample/${kind}/${name}.png`,
  }
}

/** Fills the site's relays with the sample. The second gets only part, as real relays differ. */
export function seedSample(site: Site, epoch?: number): NostrEvent[] {
  const events = SCENES.flatMap(scene => scene(stageFor(site, epoch)))
  site.relays.forEach((relay, i) =>
    relay.seed(i === 0 ? events : events.filter(event => event.id < 'a')),
  )
  return events
}
