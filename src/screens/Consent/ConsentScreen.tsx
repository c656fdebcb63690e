import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {ScrollView, View} from 'react-native'
import {SafeAreaView} from 'react-native-safe-area-context'

import {Button} from '#/components/Button'
import {Logo} from '#/components/Logo'
import {Terms} from '#/components/Terms'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {attempt} from '#/state/overlays'
import {changeSettings} from '#/state/settings'
import {HAIRLINE, space, themed} from '#/theme'

export function ConsentScreen() {
  const styles = useStyles()
  const [agreed, setAgreed] = useState(false)
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.terms}>
        <Logo size={56} />
        <View style={styles.welcome}>
          <Text role="heading" bold size={26}>{t`ことづてへようこそ`}</Text>
          <Text size={16} leading="post" color="secondary">
            {t`登録なしで読める、Nostrのアプリです。はじめに利用規約をお読みください。`}
          </Text>
        </View>
        <Terms />
      </ScrollView>
      <View style={styles.footer}>
        <Toggle
          testID="consent-agree"
          type="checkbox"
          label={t`利用規約に同意します`}
          value={agreed}
          onChange={setAgreed}
        />
        <Button
          testID="consent-continue"
          label={t`続行`}
          disabled={!agreed}
          onPress={() => attempt(() => changeSettings({consentAccepted: true}))}
        />
      </View>
    </SafeAreaView>
  )
}

const useStyles = themed(colors => ({
  screen: {flex: 1, width: '100%', maxWidth: 460, alignSelf: 'center'},
  terms: {gap: space.xl, padding: space.xl, paddingTop: space.xxxl},
  welcome: {gap: space.sm},
  footer: {
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.sm,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
  },
}))
