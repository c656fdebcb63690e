import {t} from '@lingui/core/macro'
import {useEffect, useRef, useState} from 'react'
import {
  Animated,
  type GestureResponderEvent,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import {KeyboardAvoidingView} from 'react-native-keyboard-controller'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {
  attempt,
  type CloseSheet,
  type Sheet,
  useOverlays,
} from '#/state/overlays'
import {COLUMN, radius, space, themed} from '#/theme'

import {SheetContent, type SheetProps} from './SheetContent'
import {ToastHost} from './ToastHost'

const PULL_TO_CLOSE = 60

/** The one bottom sheet, which menus, prompts and pickers share. */
export function SheetHost() {
  const sheet = useOverlays(state => state.sheet)
  const [closing, setClosing] = useState<Sheet>()
  const after = useRef<() => unknown>(undefined)

  const close: CloseSheet = action => {
    after.current = action
    setClosing(sheet)
    useOverlays.setState({sheet: undefined})
  }
  const cancel = () =>
    close(() => {
      sheet?.onDismiss?.()
      return sheet?.onCancel?.()
    })
  // iOS can present nothing else, such as the photo picker, until the sheet has gone.
  const finish = () => {
    const action = after.current
    after.current = undefined
    if (action) void attempt(action)
  }
  useEffect(() => {
    if (closing && (Platform.OS !== 'ios' || sheet)) finish()
  })

  const shown = sheet ?? closing
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={shown?.label}
      visible={!!sheet}
      onDismiss={finish}
      onRequestClose={cancel}>
      {sheet && <Panel sheet={sheet} close={close} cancel={cancel} />}
    </Modal>
  )
}

function Panel({sheet, close, cancel}: SheetProps) {
  const styles = useStyles()
  const {top, bottom} = useSafeAreaInsets()
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }, [progress])
  const [pulled] = useState(() => new Animated.Value(0))
  const grabbedAt = useRef(0)
  const distance = ({nativeEvent}: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - grabbedAt.current)
  const translateY = Animated.add(
    progress.interpolate({inputRange: [0, 1], outputRange: [48, 0]}),
    pulled,
  )
  const tall = sheet.type === 'custom' && sheet.tall
  const content = <SheetContent sheet={sheet} close={close} cancel={cancel} />
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that is given back.
      keyboardVerticalOffset={-bottom}
      style={[styles.stage, {paddingTop: top + space.xxl}]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, {opacity: progress}]}>
        <Pressable
          role="button"
          aria-label={t`閉じる`}
          onPress={cancel}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={cancel}
        style={[
          styles.panel,
          tall && styles.tall,
          {paddingBottom: bottom, transform: [{translateY}]},
        ]}>
        <View
          testID="sheet-grip"
          hitSlop={{bottom: space.md}}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({nativeEvent}) => {
            grabbedAt.current = nativeEvent.pageY
          }}
          onResponderMove={event => pulled.setValue(distance(event))}
          onResponderRelease={event =>
            distance(event) > PULL_TO_CLOSE ? cancel() : pulled.setValue(0)
          }
          onResponderTerminate={() => pulled.setValue(0)}>
          <View style={styles.grip} />
        </View>
        {tall ? (
          content
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {content}
          </ScrollView>
        )}
      </Animated.View>
      <ToastHost />
    </KeyboardAvoidingView>
  )
}

const useStyles = themed(colors => ({
  stage: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
  fill: {flex: 1},
  scrim: {backgroundColor: colors.scrim},
  panel: {
    width: '100%',
    maxWidth: COLUMN,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  tall: {height: 560},
  grip: {
    width: 35,
    height: 5,
    margin: space.sm,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  content: {gap: space.md, padding: space.xl, paddingTop: space.md},
}))
