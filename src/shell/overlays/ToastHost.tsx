import {t} from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'
import {useEffect} from 'react'
import {AccessibilityInfo, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Button, IconButton} from '#/components/Button'
import {Icon} from '#/components/Icon'
import {Text} from '#/components/Text'
import {type Toast, useOverlays} from '#/state/overlays'
import {COLUMN, HAIRLINE, radius, SHADOW, space, themed} from '#/theme'

const dismiss = () => useOverlays.setState({toast: undefined})

function durationOf({action, tone}: Toast): number {
  if (tone === 'error') return action ? 20_000 : 8000
  return action ? 6000 : 2500
}

export function ToastHost() {
  const styles = useStyles()
  const {top} = useSafeAreaInsets()
  const toast = useOverlays(state => state.toast)
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(dismiss, durationOf(toast))
    return () => clearTimeout(timer)
  }, [toast])
  if (!toast) return null

  const {message, detail, action} = toast
  const failed = toast.tone === 'error'
  return (
    // Below the header, whose buttons stay within reach.
    <View style={[styles.stage, {top: top + 58}]}>
      <View testID="toast" role="alert" style={styles.toast}>
        <View style={[styles.disc, failed && styles.failed]}>
          <Icon
            icon={failed ? CircleAlert : Check}
            size={18}
            color={failed ? 'negative' : 'link'}
          />
        </View>
        <View style={styles.text}>
          <Text bold leading="post">
            {message}
          </Text>
          {!!detail && (
            <Text size={12} color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Button
            size="small"
            label={action.label}
            onPress={() => {
              dismiss()
              action.onPress()
            }}
          />
        )}
        {(failed || action) && (
          <IconButton icon={X} size={18} label={t`閉じる`} onPress={dismiss} />
        )}
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...SHADOW,
    // It lies over a screen's tabs, so only its buttons take taps.
    pointerEvents: 'box-none',
    width: '100%',
    maxWidth: COLUMN - space.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  disc: {
    pointerEvents: 'none',
    width: 32,
    height: 32,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  failed: {backgroundColor: colors.negativeFill},
  text: {
    pointerEvents: 'none',
    flex: 1,
    paddingVertical: 14,
    paddingHorizontal: space.sm,
  },
}))
