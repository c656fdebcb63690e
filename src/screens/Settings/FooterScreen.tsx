import {t} from '@lingui/core/macro'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import {Pressable, View} from 'react-native'
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist'

import {Icon} from '#/components/Icon'
import {Screen} from '#/components/Screen'
import {tabInfo} from '#/components/tabInfo'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {Touchable} from '#/components/Touchable'
import {UserError} from '#/lib/errors'
import {createSerialRunner} from '#/lib/serial'
import {attempt, showMenu} from '#/state/overlays'
import {
  changeSettings,
  getSettings,
  type Settings,
  useSetting,
} from '#/state/settings'
import {HAIRLINE, space, themed, TOUCH} from '#/theme'

type Item = Settings['footerItems'][number]

const inTurn = createSerialRunner()

/** Each change starts from the one before it, however quickly they come. */
const arrange = (change: (items: Item[]) => Item[]) =>
  attempt(() =>
    inTurn(async () => {
      const footerItems = change(getSettings().footerItems)
      if (!footerItems.some(item => item.visible))
        throw new UserError(t`フッターには、少なくとも1つの項目が必要です。`)
      await changeSettings({footerItems})
    }),
  )

const move = (from: number, to: number) =>
  arrange(items => {
    const moved = [...items]
    moved.splice(to, 0, ...moved.splice(from, 1))
    return moved
  })

function FooterRow({item, drag, isActive}: RenderItemParams<Item>) {
  const styles = useStyles()
  const items = useSetting('footerItems')
  const index = items.findIndex(({id}) => id === item.id)
  const {label, icon} = tabInfo(item.id)
  const moves = [
    {name: 'up', label: t`上へ移動`, icon: ArrowUp, to: index - 1},
    {name: 'down', label: t`下へ移動`, icon: ArrowDown, to: index + 1},
  ]
    .filter(({to}) => to >= 0 && to < items.length)
    .map(({to, ...step}) => ({...step, onPress: () => move(index, to)}))
  return (
    <View testID="footer-item" style={[styles.row, isActive && styles.lifted]}>
      <Pressable
        testID="footer-handle"
        accessible={false}
        tabIndex={-1}
        onPressIn={drag}
        style={styles.handle}>
        <Icon icon={GripVertical} size={20} color="faint" />
        <Icon icon={icon} color="secondary" />
      </Pressable>
      <Toggle
        type="switch"
        label={label}
        description={t`${label}を表示`}
        value={item.visible}
        onChange={visible =>
          arrange(all =>
            all.map(one => (one.id === item.id ? {...one, visible} : one)),
          )
        }
        style={styles.fill}
      />
      <Touchable
        aria-label={t`${label}を移動`}
        accessibilityActions={moves.map(({name, label}) => ({name, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          moves.find(({name}) => name === nativeEvent.actionName)?.onPress()
        }
        feedback="fade"
        onPress={() => showMenu(label, moves)}
        style={styles.more}>
        <Icon icon={Ellipsis} size={20} color="secondary" />
      </Touchable>
    </View>
  )
}

export function FooterScreen() {
  const styles = useStyles()
  return (
    <Screen title={t`フッター`}>
      <Text color="secondary" leading="post" style={styles.hint}>
        {t`左のつまみをドラッグして並べ替え、スイッチで表示する項目を選びます。`}
      </Text>
      <DraggableFlatList
        data={useSetting('footerItems')}
        keyExtractor={item => item.id}
        renderItem={params => <FooterRow {...params} />}
        onDragEnd={({from, to}) => move(from, to)}
        // Leaves a swipe that starts beside the handles to the scroll view.
        dragHitSlop={{left: 0, width: HANDLE}}
        containerStyle={styles.fill}
      />
    </Screen>
  )
}

const HANDLE = 76

const useStyles = themed(colors => ({
  hint: {padding: space.lg},
  fill: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  lifted: {backgroundColor: colors.accentFill},
  handle: {
    width: HANDLE,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  more: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
