import {t} from '@lingui/core/macro'
import FilePen from 'lucide-react-native/icons/file-pen'
import Trash from 'lucide-react-native/icons/trash'
import {View} from 'react-native'

import {IconButton} from '#/components/Button'
import {openingOf} from '#/components/markdown/opening'
import {Text} from '#/components/Text'
import {TimelineList} from '#/components/TimelineList'
import {Touchable} from '#/components/Touchable'
import {truncate} from '#/lib/text'
import {formatDateTime} from '#/locale/dates'
import {eventCode} from '#/nostr/codes'
import {fieldsOf} from '#/nostr/draft'
import {deleteDraft} from '#/state/drafts/relayDrafts'
import type {DraftEntry} from '#/state/drafts/tables'
import {describeError} from '#/state/errors'
import {go} from '#/state/navigation'
import {attempt, confirm} from '#/state/overlays'
import {useDrafts, useManuscript} from '#/state/queries/drafts'
import {useSession} from '#/state/session'
import {HAIRLINE, space, themed} from '#/theme'

function DraftRow({entry}: {entry: DraftEntry}) {
  const styles = useStyles()
  const session = useSession()
  const {data: manuscript, error, isPending} = useManuscript(entry)
  const fields = manuscript ? fieldsOf(manuscript) : undefined
  const absence = isPending ? t`読み込み中…` : t`読み取れない下書き`
  const title = fields ? truncate(fields.title, 100) || t`無題` : absence
  const excerpt = error
    ? describeError(error)
    : fields &&
      truncate(fields.summary || openingOf(fields.body), 120).replace(
        /\s+/g,
        ' ',
      )

  async function remove() {
    const sure = await confirm({
      title: t`下書きを削除しますか？`,
      body: t`「${title}」の下書きは、元に戻せません。`,
      label: t`削除`,
      destructive: true,
    })
    if (sure) await deleteDraft(session, entry)
  }
  return (
    <View testID="draft-row" style={styles.row}>
      <Touchable
        feedback="fade"
        style={styles.main}
        onPress={() =>
          go(
            'ArticleEditor',
            entry.local ? {draft: entry.key} : {code: eventCode(entry.event)},
          )
        }>
        <Text bold size={18} numberOfLines={2}>
          {title}
        </Text>
        {!!excerpt && (
          <Text color="secondary" leading="post" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <Text size={12} color="secondary">
          {formatDateTime(entry.savedAt)}
          {' · '}
          {entry.local ? t`この端末のみ` : t`リレーに保存済み`}
        </Text>
        {entry.diverged && (
          <Text size={12} color="warning">
            {t`ほかの端末でも編集されたため、両方を残しています`}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={Trash}
        size={20}
        label={t`下書き「${title}」を削除`}
        onPress={() => attempt(remove)}
      />
    </View>
  )
}

const keyOf = (entry: DraftEntry) => entry.key
const renderDraft = (entry: DraftEntry) => <DraftRow entry={entry} />

export function DraftList() {
  const {timeline, entries} = useDrafts()
  return (
    <TimelineList
      timeline={timeline}
      items={entries}
      keyOf={keyOf}
      renderItem={renderDraft}
      empty={{
        icon: FilePen,
        message: t`下書きはありません`,
        hint: t`書きかけの記事は、暗号化してここに自動で保存します。`,
      }}
    />
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  main: {flex: 1, gap: space.xs, paddingVertical: space.md},
}))
