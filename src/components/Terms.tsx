import {t} from '@lingui/core/macro'
import Globe from 'lucide-react-native/icons/globe'
import Handshake from 'lucide-react-native/icons/handshake'
import ImageIcon from 'lucide-react-native/icons/image'
import KeyRound from 'lucide-react-native/icons/key-round'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import Server from 'lucide-react-native/icons/server'
import {StyleSheet, View} from 'react-native'

import {space} from '#/theme'

import {Icon} from './Icon'
import {Text} from './Text'

const clauses = () => [
  {
    icon: Globe,
    title: t`書いたものは公開されます`,
    body: t`投稿、プロフィール、フォロー、リアクションは、だれでも読めます。削除はリレーへの依頼なので、完全に消えるとは限りません。`,
  },
  {
    icon: KeyRound,
    title: t`秘密鍵は再発行できません`,
    body: t`秘密鍵はこの端末だけに保存されます。なくしたり知られたりすると、開発者にもアカウントを取り戻せません。`,
  },
  {
    icon: RadioTower,
    title: t`リレーに伝わること`,
    body: t`メッセージは「リレー」という中継サーバーを通ります。その運営者には、IPアドレスと、何を読み、検索し、投稿したかが伝わります。使うリレーは設定で選べます。`,
  },
  {
    icon: ImageIcon,
    title: t`画像の配信元に伝わること`,
    body: t`画像や動画は配信元から直接読み込むため、配信元にIPアドレスが伝わります。`,
  },
  {
    icon: Server,
    title: t`ことづてのサーバーに伝わること`,
    body: t`画像のアップロード、リンクのプレビュー、認証IDの確認では、IPアドレスと対象のURLやIDがサーバーに届きますが、記録しません。アップロードした画像は保存され、公開されます。開発者は利用者のデータを収集しません。`,
  },
  {
    icon: Handshake,
    title: t`守っていただくこと`,
    body: t`違法な内容、嫌がらせ、なりすましの投稿は禁止です。見たくない投稿はミュートや報告ができます。このアプリは無保証で提供されます。`,
  },
]

export function Terms() {
  return clauses().map(({icon, title, body}) => (
    <View key={title} style={styles.clause}>
      <Icon icon={icon} size={22} color="link" />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} bold size={16}>
          {title}
        </Text>
        <Text color="secondary" leading="post">
          {body}
        </Text>
      </View>
    </View>
  ))
}

const styles = StyleSheet.create({
  clause: {flexDirection: 'row', gap: space.md},
  text: {flex: 1, gap: space.xs},
})
