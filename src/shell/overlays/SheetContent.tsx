import {t} from '@lingui/core/macro'
import {Fragment} from 'react'
import {View} from 'react-native'

import {Boundary} from '#/components/Boundary'
import {Button} from '#/components/Button'
import {Divider, Row} from '#/components/Row'
import {Text} from '#/components/Text'
import type {CloseSheet, Sheet} from '#/state/overlays'
import {HAIRLINE, radius, space, themed} from '#/theme'

export type SheetProps = {sheet: Sheet; close: CloseSheet; cancel(): void}

export function SheetContent({sheet, close, cancel}: SheetProps) {
  const styles = useStyles()
  if (sheet.type === 'custom')
    return <Boundary resetKey={sheet}>{sheet.render(close)}</Boundary>
  if (sheet.type === 'menu') {
    return sheet.groups.map((items, group) => (
      <View key={group} style={styles.group}>
        {items.map((item, i) => (
          <Fragment key={item.label}>
            {i > 0 && <Divider />}
            <Row
              {...item}
              chevron={false}
              onPress={() => close(item.onPress)}
            />
          </Fragment>
        ))}
      </View>
    ))
  }
  return (
    <>
      <Text role="heading" bold size={22}>
        {sheet.label}
      </Text>
      {!!sheet.body && (
        <Text size={16} leading="post" color="secondary">
          {sheet.body}
        </Text>
      )}
      <View style={styles.actions}>
        {sheet.actions.map(({id, label, look = 'plain'}) => (
          <Button
            key={id}
            label={label}
            look={look}
            onPress={() => close(() => sheet.choose(id))}
          />
        ))}
        <Button label={t`キャンセル`} look="plain" onPress={cancel} />
      </View>
    </>
  )
}

const useStyles = themed(colors => ({
  group: {
    overflow: 'hidden',
    borderWidth: HAIRLINE,
    borderRadius: radius.md,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  actions: {gap: space.sm, marginTop: space.sm},
}))
