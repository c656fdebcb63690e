import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import Table from 'lucide-react-native/icons/table-2'
import {useEffect, useMemo} from 'react'
import {View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {IconButton} from '#/components/Button'
import {ReadingContext} from '#/components/markdown/context'
import {usePreviewed} from '#/components/markdown/previewed'
import {describeSize, offerCopy} from '#/components/markdown/table/actions'
import {TableViewer} from '#/components/markdown/table/TableViewer'
import {Screen} from '#/components/Screen'
import {EmptyState} from '#/components/States'
import {readOutline} from '#/lib/markdown/blocks'
import type {ScreenProps} from '#/lib/routes'
import {openLink} from '#/state/navigation'
import {showToast} from '#/state/overlays'
import {space} from '#/theme'

import {ArticleGate, useArticle} from './ArticleGate'

const follow = (href: string) =>
  href.startsWith('#')
    ? showToast(t`見出しへのリンクは、記事に戻ると開けます。`)
    : openLink(href)

export function TableScreen({route, navigation}: ScreenProps<'ArticleTable'>) {
  const {number, code} = route.params
  const article = useArticle(code)
  const previewed = usePreviewed()
  const body = code ? article.event?.content : previewed.body
  const tags = code ? article.event?.tags : previewed.tags
  const {table, reading} = useMemo(() => {
    const {blocks, env} = readOutline(body ?? '')
    const tables = blocks.filter(block => block.type === 'table')
    return {
      table: tables[Number(number) - 1]?.table,
      reading: {scope: {env, tags: tags ?? []}, follow},
    }
  }, [body, tags, number])
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm)

  // A swipe that starts on the table's left edge would go back.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation])

  if (!table) {
    return (
      <Screen title={t`表`}>
        {code && !article.event ? (
          <ArticleGate article={article} />
        ) : (
          <EmptyState
            icon={Table}
            message={t`この表は見つかりませんでした`}
            hint={t`記事からもう一度開いてください。`}
          />
        )}
      </Screen>
    )
  }
  return (
    <Screen
      title={describeSize(table)}
      actions={
        <IconButton
          icon={Copy}
          label={t`表をコピー`}
          onPress={() => offerCopy(table, reading.scope)}
        />
      }>
      {/* The gutter keeps the table out of the strip where a swipe opens the drawer. */}
      <View
        style={{
          flex: 1,
          padding: space.lg,
          paddingTop: space.sm,
          paddingBottom,
        }}>
        <ReadingContext value={reading}>
          <TableViewer table={table} />
        </ReadingContext>
      </View>
    </Screen>
  )
}
