import {t} from '@lingui/core/macro'

import {familyOf} from '#/nostr/family'

/** What to call an event of this kind. */
export const familyName = (event: {kind?: number}): string =>
  ({
    post: t`投稿`,
    channelMessage: t`チャンネルのメッセージ`,
    liveMessage: t`ライブのチャット`,
    status: t`ステータス`,
    article: t`記事`,
    channel: t`チャンネル`,
    live: t`ライブ`,
    emojiSet: t`絵文字セット`,
    badge: t`バッジ`,
    reaction: t`リアクション`,
    repost: t`リポスト`,
    deletion: t`削除のリクエスト`,
    report: t`報告`,
    other: t`データ`,
  })[familyOf(event)]
