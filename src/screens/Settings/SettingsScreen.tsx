import {t} from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import PanelBottom from 'lucide-react-native/icons/panel-bottom'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import Scale from 'lucide-react-native/icons/scale'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import {StyleSheet, View} from 'react-native'

import {Divider, Row, Section} from '#/components/Row'
import {Screen, ScrollBody} from '#/components/Screen'
import {Segments} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {UnsentList} from '#/components/UnsentList'
import {OWN_LIST_KINDS} from '#/nostr/kinds'
import {go} from '#/state/navigation'
import {attempt} from '#/state/overlays'
import {changeSettings, type Settings, useSetting} from '#/state/settings'
import {space} from '#/theme'

const change = (settings: Partial<Settings>) =>
  attempt(() => changeSettings(settings))

export function SettingsScreen() {
  return (
    <Screen title={t`設定`}>
      <ScrollBody>
        <Section title={t`文字サイズ`}>
          <Segments
            label={t`文字サイズ`}
            selected={useSetting('textSize')}
            onSelect={textSize => change({textSize})}
            items={[
              {id: 'xs', label: t`極小`},
              {id: 's', label: t`小`},
              {id: 'm', label: t`標準`},
              {id: 'l', label: t`大`},
            ]}
          />
        </Section>
        <Section title={t`テーマ`}>
          <Segments
            label={t`テーマ`}
            selected={useSetting('appearance')}
            onSelect={appearance => change({appearance})}
            items={[
              {id: 'system', label: t`システム`},
              {id: 'light', label: t`ライト`},
              {id: 'dark', label: t`ダーク`},
            ]}
          />
        </Section>
        <Divider />
        <View style={styles.group}>
          <Row
            icon={PanelBottom}
            label={t`フッター`}
            onPress={() => go('FooterItems')}
          />
          <Row
            icon={VolumeOff}
            label={t`ミュート`}
            onPress={() => go('Mutes')}
          />
          <Row
            icon={RadioTower}
            label={t`リレー`}
            onPress={() => go('Relays')}
          />
        </View>
        {OWN_LIST_KINDS.map(kind => (
          <UnsentList key={kind} kind={kind} />
        ))}
        <Divider />
        <View style={styles.previews}>
          <Toggle
            type="switch"
            label={t`リンクのプレビュー`}
            value={useSetting('linkPreviews')}
            onChange={linkPreviews => change({linkPreviews})}
          />
          <Text color="secondary" leading="post">
            {t`オンにすると、表示するリンクのURLがことづてのサーバーに送られます。`}
          </Text>
        </View>
        <Divider />
        <View style={styles.group}>
          <Row
            icon={FileText}
            label={t`利用規約`}
            onPress={() => go('Terms')}
          />
          <Row
            icon={Scale}
            label={t`ライセンス`}
            onPress={() => go('Licences')}
          />
        </View>
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  group: {paddingVertical: space.sm},
  previews: {
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
})
