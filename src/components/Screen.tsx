import type {ReactNode} from 'react'
import {type StyleProp, View, type ViewStyle} from 'react-native'
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {space, themed} from '#/theme'

import {Banners} from './Banners'
import {Header, type HeaderProps} from './header/Header'

/** Every screen's frame: the header, the app-wide banners, then the content. */
export function Screen({
  children,
  ...header
}: HeaderProps & {children?: ReactNode}) {
  const {top, left, right} = useSafeAreaInsets()
  return (
    <View
      style={[
        useStyles().screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <Header {...header} />
      <Banners />
      {children}
    </View>
  )
}

type BodyProps = {
  /** Adds the gutter and the spacing of a form. */
  padded?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Scrolling content that keeps the focused field above the keyboard and clears the home bar. */
export function ScrollBody({padded, style, children}: BodyProps) {
  const styles = useStyles()
  const paddingBottom = useSafeAreaInsets().bottom + space.xl
  return (
    <KeyboardAwareScrollView
      bottomOffset={80}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[padded && styles.padded, {paddingBottom}, style]}>
      {children}
    </KeyboardAwareScrollView>
  )
}

const useStyles = themed(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  padded: {gap: space.lg, padding: space.xl},
}))
