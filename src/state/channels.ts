import {z} from 'zod'

import {withMember} from '#/lib/membership'
import {type ChannelDetails, channelTemplate} from '#/nostr/channel'

import {type Publication, publish} from './publish'
import {relaysFor} from './relays'
import {type Session, useSession} from './session'
import {defineRecord} from './storage/records'

const favourites = defineRecord('favouriteChannels', z.array(z.string()), [])

export const useFavouriteChannels = (): string[] =>
  favourites.useValue(useSession().owner)

export const setFavouriteChannel = (
  {owner}: Session,
  id: string,
  on: boolean,
): Promise<void> => favourites.update(owner, ids => withMember(ids, id, on))

export const createChannel = (
  session: Session,
  details: ChannelDetails,
): Promise<Publication> =>
  publish(
    session,
    channelTemplate(details, relaysFor(session.owner, 'channel', 'write')),
    {purpose: 'channel'},
  )
