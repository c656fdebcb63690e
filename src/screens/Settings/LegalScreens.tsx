import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import Package from 'lucide-react-native/icons/package'
import {View} from 'react-native'

import {Row} from '#/components/Row'
import {Screen, ScrollBody} from '#/components/Screen'
import {Terms} from '#/components/Terms'
import {Text} from '#/components/Text'
import {showSheet} from '#/state/overlays'
import {space} from '#/theme'

import licences from './licences.json'

export function TermsScreen() {
  return (
    <Screen title={t`利用規約`}>
      <ScrollBody padded>
        <View tabIndex={0} style={{gap: space.lg}}>
          <Terms />
        </View>
      </ScrollBody>
    </Screen>
  )
}

const showLicence = (name: string, text = '') =>
  showSheet({
    type: 'custom',
    label: name,
    render: () => (
      <>
        <Text role="heading" bold size={18}>
          {name}
        </Text>
        <View tabIndex={0}>
          <Text selectable size={12} leading="post">
            {text}
          </Text>
        </View>
      </>
    ),
  })

/** `scripts/listLicences.ts` writes the list. */
export function LicencesScreen() {
  return (
    <Screen title={t`ライセンス`}>
      <FlashList
        data={Object.entries(licences.packages)}
        keyExtractor={([name]) => name}
        renderItem={({item: [name, index]}) => (
          <Row
            icon={Package}
            label={name}
            onPress={() => showLicence(name, licences.texts[index])}
          />
        )}
      />
    </Screen>
  )
}
