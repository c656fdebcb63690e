import {t} from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import {type ReactNode, useState} from 'react'
import {ScrollView, View} from 'react-native'

import {parseContent} from '#/nostr/content'
import {HAIRLINE, space, themed, TOUCH} from '#/theme'

import {Icon} from '../Icon'
import {RichText} from '../RichText'
import {Touchable} from '../Touchable'

type Props = {
  /** What shows while it is folded. */
  heading: ReactNode
  about: string
  /** Under the text, once unfolded. */
  children?: ReactNode
}

/** A bar above a chat that unfolds to say what the room is about. */
export function RoomAbout({heading, about, children}: Props) {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  return (
    <View style={styles.frame}>
      <Touchable
        testID="room-about"
        aria-expanded={open}
        accessibilityHint={t`詳細を開閉します`}
        onPress={() => setOpen(!open)}
        style={styles.bar}>
        {heading}
        <Icon icon={open ? ChevronUp : ChevronDown} size={20} color="faint" />
      </Touchable>
      {open && (
        <ScrollView style={styles.details}>
          {!!about && (
            <RichText
              segments={parseContent(about)}
              size={14}
              selectable
              style={styles.about}
            />
          )}
          {children}
        </ScrollView>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  frame: {
    flexShrink: 1,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  details: {flexGrow: 0, maxHeight: 200},
  about: {paddingHorizontal: space.lg, paddingBottom: space.sm},
}))
