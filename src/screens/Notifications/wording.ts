import {t} from '@lingui/core/macro'

import {formatDay} from '#/locale/dates'
import type {NoticeType} from '#/nostr/notification'
import {dayAfter, dayOf} from '#/nostr/notificationDigest'

/** 今日, 昨日, or 1月4日(月) with the year when it differs. */
export function dayLabel(start: number, now: number): string {
  if (start === dayOf(now)) return t`今日`
  if (dayAfter(start) === dayOf(now)) return t`昨日`
  return formatDay(start, now)
}

/** What follows the names in a headline. */
export function deedOf(type: NoticeType): string {
  switch (type) {
    case 'reaction':
      return t`がリアクションしました`
    case 'repost':
      return t`がリポストしました`
    case 'reply':
      return t`が返信しました`
    case 'mention':
      return t`がメンションしました`
    case 'quote':
      return t`が引用しました`
    case 'comment':
      return t`が記事にコメントしました`
    case 'channel':
      return t`がチャンネルで返信しました`
    case 'badge':
      return t`からバッジが届きました`
  }
}
