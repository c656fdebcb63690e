import {t} from '@lingui/core/macro'
import KeyRound from 'lucide-react-native/icons/key-round'
import SearchX from 'lucide-react-native/icons/search-x'
import {type ReactNode, useState} from 'react'

import {readEventCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {purposeOfKind} from '#/state/purpose'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'

import {HintButtons} from './post/HintButtons'
import {Screen} from './Screen'
import {AbsentState, BadLinkState, EmptyState} from './States'

type Props<T> = {
  /** The title while there is nothing to show. */
  title: string
  code: string
  /** Gives nothing for an event of another kind, or a malformed one. */
  read(event: NostrEvent | undefined): T | undefined
  /** For a form: only the author may open it, and it stays on the version it opened. */
  editing?: boolean
  children(value: T, event: NostrEvent): ReactNode
}

/** Renders a screen for the event that a link names, or says why it cannot. */
export function CodeScreen<T>({
  title,
  code,
  read,
  editing,
  children,
}: Props<T>) {
  const {pubkey} = useSession()
  const pointer = readEventCode(code)
  const query = useEvent(pointer?.reference, purposeOfKind(pointer ?? {}))
  const [opened, setOpened] = useState<NostrEvent>()
  if (editing && !opened && query.event) setOpened(query.event)
  const event = opened ?? query.event
  const value = read(event)
  if (event && value && (!editing || event.pubkey === pubkey))
    return children(value, event)
  return (
    <Screen title={title}>
      {!pointer ? (
        <BadLinkState />
      ) : !event ? (
        <AbsentState query={query}>
          <HintButtons pointer={pointer} />
        </AbsentState>
      ) : value ? (
        <EmptyState icon={KeyRound} message={t`作成した人だけが操作できます`} />
      ) : (
        <EmptyState icon={SearchX} message={t`この内容は表示できません`} />
      )}
    </Screen>
  )
}
