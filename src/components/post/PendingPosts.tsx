import {t} from '@lingui/core/macro'
import {useEffect} from 'react'
import {View} from 'react-native'

import {parseContent} from '#/nostr/content'
import {newestFirst, type NostrEvent} from '#/nostr/event'
import {isMessage, titleOf} from '#/nostr/family'
import {isPost} from '#/nostr/thread'
import {attempt, confirm} from '#/state/overlays'
import {type Pending, pendingTable, resend, useSending} from '#/state/publish'
import {useSeenOn} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {HAIRLINE, space, themed} from '#/theme'

import {Button} from '../Button'
import {RichText} from '../RichText'
import {Text} from '../Text'
import {useAction} from '../useAction'
import {familyName} from './familyName'

const MOST_SHOWN = 3

function PendingRow({pending, stuck}: {pending: Pending; stuck: boolean}) {
  const styles = useStyles()
  const session = useSession()
  const {event} = pending
  const name = familyName(event)
  const retry = useAction(() => resend(session, pending))

  // A relay that serves the event has it, even if its OK was lost.
  const arrived = useSeenOn(event.id).length > 0
  useEffect(() => {
    if (arrived) pendingTable.remove(event.pubkey, event.id).catch(() => {})
  }, [arrived, event])
  if (arrived) return null

  async function discard() {
    const agreed = await confirm({
      title: t`未送信の${name}を破棄しますか？`,
      body: t`この端末から消え、元に戻せません。`,
      label: t`破棄`,
      destructive: true,
    })
    if (agreed) await pendingTable.remove(event.pubkey, event.id)
  }
  const text = isMessage(event) ? event.content : titleOf(event)
  return (
    <View testID="pending-post" style={styles.row}>
      <Text bold color={stuck ? 'negative' : 'secondary'}>
        {stuck ? t`未送信の${name}` : t`送信しています…`}
      </Text>
      {!!text && (
        <RichText segments={parseContent(text, event.tags)} numberOfLines={4} />
      )}
      {stuck && (
        <>
          <Text color="secondary">
            {retry.error ?? pending.failure ?? t`送信が中断されました`}
          </Text>
          <View style={styles.actions}>
            <Button
              size="small"
              label={t`再試行`}
              description={t`${name}を再送信`}
              busy={retry.busy}
              onPress={retry.run}
            />
            <Button
              look="ghost"
              size="small"
              label={t`破棄`}
              onPress={() => attempt(discard)}
            />
          </View>
        </>
      )}
    </View>
  )
}

/** What no relay has accepted: the events that `only` picks, or else posts and anything that has failed. */
export function PendingPosts({only}: {only?(event: NostrEvent): boolean}) {
  const all = pendingTable.useAll(useSession().owner)
  const sending = useSending()
  const rows = all
    .filter(({event}) =>
      only ? only(event) : isPost(event) || !sending.includes(event.id),
    )
    .sort((a, b) => newestFirst(a.event, b.event))
  const others = rows.length - MOST_SHOWN
  const styles = useStyles()
  return (
    <>
      {rows.slice(0, MOST_SHOWN).map(row => (
        <PendingRow
          key={row.event.id}
          pending={row}
          stuck={!sending.includes(row.event.id)}
        />
      ))}
      {others > 0 && (
        <Text color="secondary" style={styles.row}>
          {t`ほかに未送信が${others}件あります。上のものを送信するか破棄すると表示されます。`}
        </Text>
      )}
    </>
  )
}

const useStyles = themed(colors => ({
  row: {
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
}))
