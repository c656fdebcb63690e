import {t} from '@lingui/core/macro'
import Star from 'lucide-react-native/icons/star'
import {StyleSheet} from 'react-native'

import {Icon} from '#/components/Icon'
import {Touchable} from '#/components/Touchable'
import {setFavouriteChannel, useFavouriteChannels} from '#/state/channels'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {radius, TOUCH} from '#/theme'

export function FavouriteButton({id, name}: {id: string; name: string}) {
  const session = useSession()
  const on = useFavouriteChannels().includes(id)
  return (
    <Touchable
      aria-label={
        on ? t`${name}をお気に入りから外す` : t`${name}をお気に入りに追加`
      }
      onPress={() => attempt(() => setFavouriteChannel(session, id, !on))}
      style={styles.button}>
      <Icon
        icon={Star}
        size={22}
        color={on ? 'accent' : 'faint'}
        fill={on ? 'accent' : undefined}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
