import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {config} from '#/lib/config'
import {useOnline} from '#/state/online'
import {space, themed} from '#/theme'

import {Text} from './Text'

/** Says when the app is offline or on sample data. */
export function Banners() {
  const styles = useStyles()
  const online = useOnline()
  return (
    <>
      {!online && (
        <View role="status" style={[styles.banner, styles.offline]}>
          <Text
            bold
            center
            size={12}
            color="warning">{t`オフラインです。保存済みの内容を表示しています`}</Text>
        </View>
      )}
      {config.onSampleData && (
        <View style={[styles.banner, styles.sample]}>
          <Text
            center
            size={12}
            color="link">{t`サンプルデータです。外部には送信されません`}</Text>
        </View>
      )}
    </>
  )
}

const useStyles = themed(colors => ({
  banner: {paddingVertical: space.xs, paddingHorizontal: space.md},
  offline: {backgroundColor: colors.warningFill},
  sample: {backgroundColor: colors.accentFill},
}))
