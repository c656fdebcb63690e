import {t} from '@lingui/core/macro'
import AtSign from 'lucide-react-native/icons/at-sign'
import Award from 'lucide-react-native/icons/award'
import Heart from 'lucide-react-native/icons/heart'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Quote from 'lucide-react-native/icons/quote'
import Repeat from 'lucide-react-native/icons/repeat-2'
import Reply from 'lucide-react-native/icons/reply'
import {Fragment} from 'react'

import {Icon} from '#/components/Icon'
import {PersonName} from '#/components/PersonName'
import {Span, Text} from '#/components/Text'
import {truncate} from '#/lib/text'
import type {NoticeType} from '#/nostr/notification'
import {useProfile} from '#/state/queries/profile'

import {deedOf} from './wording'

const MARKS = {
  reaction: {icon: Heart, color: 'like', fill: 'like'},
  repost: {icon: Repeat, color: 'positive'},
  reply: {icon: Reply, color: 'link'},
  mention: {icon: AtSign, color: 'link'},
  quote: {icon: Quote, color: 'link'},
  comment: {icon: MessageSquareText, color: 'link'},
  channel: {icon: MessagesSquare, color: 'link'},
  badge: {icon: Award, color: 'warning'},
} as const

export function NoticeIcon({type}: {type: NoticeType}) {
  return <Icon {...MARKS[type]} />
}

export const NAMED = 2
const LONGEST_NAME = 24

function Name({pubkey}: {pubkey: string}) {
  const {label} = useProfile(pubkey)
  const short = truncate(label, LONGEST_NAME)
  return (
    <Span bold>
      {short === label ? <PersonName pubkey={pubkey} size={14} /> : short}
    </Span>
  )
}

/** Aさん、Bさん、ほか3人がリアクションしました */
export function Headline({
  type,
  people,
  count = people.length,
}: {
  type: NoticeType
  people: readonly string[]
  /** Everyone, when `people` are only the first. */
  count?: number
}) {
  const others = count - NAMED
  return (
    <Text leading="post">
      {people.slice(0, NAMED).map((pubkey, i) => (
        <Fragment key={pubkey}>
          {i > 0 && t`、`}
          <Name pubkey={pubkey} />
          {t`さん`}
        </Fragment>
      ))}
      {others > 0 && t`、ほか${others}人`}
      {deedOf(type)}
    </Text>
  )
}
