import {t} from '@lingui/core/macro'
import VolumeX from 'lucide-react-native/icons/volume-x'

import {useShown} from '#/components/post/EventCard'
import {HintButtons} from '#/components/post/HintButtons'
import {Screen} from '#/components/Screen'
import {AbsentState, BadLinkState, EmptyState} from '#/components/States'
import type {ScreenProps} from '#/lib/routes'
import {type EventPointer, readEventCode} from '#/nostr/codes'
import {referenceOf} from '#/nostr/event'
import {isRepost, readRepost} from '#/nostr/repost'
import {go} from '#/state/navigation'

import {Thread} from './Thread'

function Opened({pointer, reposted}: {pointer: EventPointer; reposted?: true}) {
  const shown = useShown(pointer)
  const {event, status} = shown
  // A link to a repost opens what was reposted.
  const original = event && isRepost(event) && readRepost(event)?.pointer
  if (original && !reposted) return <Opened pointer={original} reposted />
  if (event) return <Thread key={referenceOf(event)} event={event} />
  if (status === 'muted' || status === 'expired') {
    return (
      <EmptyState
        icon={VolumeX}
        message={t`この投稿は表示していません`}
        hint={t`ミュート中のユーザーやスレッド、NGワードに当てはまるか、表示できる期間の外です。`}
        action={{label: t`ミュートの設定を開く`, onPress: () => go('Mutes')}}
      />
    )
  }
  return (
    <AbsentState query={{...shown, status}}>
      <HintButtons pointer={pointer} />
    </AbsentState>
  )
}

export function PostScreen({route}: ScreenProps<'Post'>) {
  const pointer = readEventCode(route.params.code)
  return (
    <Screen title={t`投稿`}>
      {pointer ? <Opened pointer={pointer} /> : <BadLinkState />}
    </Screen>
  )
}
