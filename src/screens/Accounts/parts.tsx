import {t} from '@lingui/core/macro'
import {setStringAsync} from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import type {ReactNode} from 'react'
import {View} from 'react-native'

import {IconButton} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {MONOSPACE} from '#/components/markdown/StyledRuns'
import {Text} from '#/components/Text'
import {groupsOf} from '#/keys/keyText'
import {personCode} from '#/nostr/codes'
import {secretStore} from '#/platform/secretStore'
import {attempt, showToast} from '#/state/overlays'
import {HAIRLINE, radius, space, themed} from '#/theme'

export function Title({children}: {children: string}) {
  return (
    <Text role="heading" aria-level={2} bold size={26}>
      {children}
    </Text>
  )
}

export function Paragraph({children}: {children: string}) {
  return (
    <Text size={16} leading="post" color="secondary">
      {children}
    </Text>
  )
}

/** A long code that wraps anywhere. It cannot be selected, because the system's copy is not private. */
export function CodeBox({
  label,
  code,
  testID,
  children,
}: {
  label: string
  code: string
  testID: string
  children?: ReactNode
}) {
  const styles = useStyles()
  return (
    <View style={styles.labelled}>
      <Text bold color="secondary">
        {label}
      </Text>
      <View style={styles.box}>
        <Text
          testID={testID}
          selectable={false}
          leading="post"
          style={[styles.fixedWidth, styles.code]}>
          {code}
        </Text>
        {children}
      </View>
    </View>
  )
}

export async function copyPublicKey(pubkey: string): Promise<void> {
  await setStringAsync(personCode(pubkey))
  showToast(t`公開鍵をコピーしました`)
}

export function PublicKey({pubkey}: {pubkey: string}) {
  return (
    <CodeBox
      testID="key-npub"
      label={t`公開鍵（人に教えてよい鍵）`}
      code={personCode(pubkey)}>
      <IconButton
        icon={Copy}
        size={20}
        label={t`公開鍵をコピー`}
        onPress={() => attempt(() => copyPublicKey(pubkey))}
      />
    </CodeBox>
  )
}

/** An nsec in short numbered groups, for writing down. */
export function KeyGroups({nsec}: {nsec: string}) {
  const styles = useStyles()
  return (
    <View style={styles.labelled}>
      <Text bold color="secondary">{t`秘密鍵（誰にも教えない鍵）`}</Text>
      <View style={[styles.box, styles.groups]}>
        {groupsOf(nsec).map((group, i) => {
          const number = i + 1
          const spelled = [...group].join(' ')
          return (
            <View
              key={number}
              accessible
              role="group"
              aria-label={t`${number}番、${spelled}`}
              style={styles.group}>
              <Text size={12} color="faint" selectable={false}>
                {number}
              </Text>
              <Text
                testID="key-group"
                size={18}
                selectable={false}
                style={styles.fixedWidth}>
                {group}
              </Text>
            </View>
          )
        })}
      </View>
      <Text size={12} leading="post" color="secondary">
        {t`2番以降に 1・b・i・o は出てきません。似た形は、小文字の l（エル）、数字の 6 と 0 です。`}
      </Text>
    </View>
  )
}

export function BrowserWarning() {
  return (
    !secretStore.isKeychain && (
      <Callout
        tone="warning"
        text={t`ブラウザでの鍵の保管は、スマートフォンのアプリより弱くなります。拡張機能やこの端末を使える人に読まれるおそれがあり、サイトデータを消すと鍵も消えます。`}
      />
    )
  )
}

const useStyles = themed(colors => ({
  labelled: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: HAIRLINE,
    borderRadius: radius.sm,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  fixedWidth: {
    fontFamily: MONOSPACE,
  },
  code: {flex: 1, minWidth: 0, padding: space.md},
  groups: {flexWrap: 'wrap', padding: space.sm},
  // Three to a row, and fewer when the text is too large for that.
  group: {minWidth: '33%', paddingHorizontal: space.sm, paddingVertical: 6},
}))
