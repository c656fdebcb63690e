import {Image} from 'expo-image'
import Globe from 'lucide-react-native/icons/globe'
import {useState} from 'react'
import {View} from 'react-native'

import {parseUrl} from '#/lib/url'
import {openLink} from '#/state/navigation'
import {usePreview} from '#/state/queries/preview'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {Icon} from '../Icon'
import {Text} from '../Text'
import {Touchable} from '../Touchable'

/** A link's preview. Without one it draws nothing, which leaves the plain link in the text above it. */
export function LinkCard({url}: {url: string}) {
  const styles = useStyles()
  const preview = usePreview(url)
  const [broken, setBroken] = useState<string>()
  if (!preview) return null
  const {title, description} = preview
  const image = preview.image === broken ? undefined : preview.image
  const host = parseUrl(url)?.hostname ?? url
  return (
    <Touchable
      testID="link-card"
      role="link"
      aria-label={`${title}, ${host}`}
      onPress={() => openLink(url)}
      style={styles.card}>
      {!!image && (
        <Image
          source={image}
          recyclingKey={image}
          accessibilityLabel=""
          onError={() => setBroken(image)}
          style={styles.image}
        />
      )}
      <View style={styles.words}>
        <Text bold size={16} numberOfLines={3}>
          {title}
        </Text>
        {!!description && (
          <Text numberOfLines={image ? 2 : 4}>{description}</Text>
        )}
      </View>
      <View style={styles.host}>
        <Icon icon={Globe} size={12} color="secondary" />
        {/* Never cut short: the end of a host tells whose it is. */}
        <Text size={12} color="secondary" style={styles.hostName}>
          {host}
        </Text>
      </View>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  card: {
    borderWidth: HAIRLINE,
    borderColor: colors.divider,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  image: {aspectRatio: 1.91, backgroundColor: colors.raised},
  words: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  host: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  hostName: {flex: 1},
}))
