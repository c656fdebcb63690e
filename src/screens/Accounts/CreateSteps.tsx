import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import Eye from 'lucide-react-native/icons/eye'
import IdCard from 'lucide-react-native/icons/id-card'
import KeyRound from 'lucide-react-native/icons/key-round'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import {useEffect, useEffectEvent, useRef, useState} from 'react'
import {type TextInputInstance, View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Field} from '#/components/Field'
import {Icon, type LucideIcon} from '#/components/Icon'
import {Text} from '#/components/Text'
import {useAction} from '#/components/useAction'
import {compact, GROUP_LENGTH} from '#/keys/keyText'
import {
  beginNewKey,
  checkBackup,
  discardNewKey,
  findNewKey,
  goToCheck,
  type NewKey,
  readNewKey,
} from '#/keys/newKey'
import {reopenAccounts} from '#/state/accounts'
import {createAccount} from '#/state/createAccount'
import {attempt, confirm} from '#/state/overlays'
import {radius, space, themed} from '#/theme'

import {UNLEARNED_INPUT, VISIBLE_KEY_KEYBOARD} from './MaskedField'
import {BrowserWarning, KeyGroups, Paragraph, Title} from './parts'
import {confirmOwner, copyNsec} from './secretAccess'

type Next = {onNext(newKey: NewKey): void}
type Back = {onBack(): unknown}

function StepButtons({
  label,
  action,
  onBack,
}: Partial<Back> & {
  label: string
  action: {run(): unknown; busy: boolean; error?: string}
}) {
  const styles = useStyles()
  return (
    <>
      {!!action.error && <Callout tone="error" text={action.error} />}
      <View style={styles.buttons}>
        {onBack && <Button look="plain" label={t`鍵を見る`} onPress={onBack} />}
        <Button
          testID="key-create-next"
          label={label}
          busy={action.busy}
          onPress={action.run}
          style={styles.fill}
        />
      </View>
    </>
  )
}

function Point(props: {icon: LucideIcon; title: string; text: string}) {
  const styles = useStyles()
  return (
    <View style={styles.point}>
      <View style={styles.disc}>
        <Icon icon={props.icon} size={22} color="link" />
      </View>
      <View style={styles.fill}>
        <Text bold size={16} leading="post">
          {props.title}
        </Text>
        <Text color="secondary" leading="post">
          {props.text}
        </Text>
      </View>
    </View>
  )
}

export function IntroStep({
  onNext,
}: {
  onNext(newKey: NewKey, isFresh: boolean): void
}) {
  const begin = useAction(async () => {
    await reopenAccounts()
    const isFresh = !(await findNewKey())
    onNext(await beginNewKey(), isFresh)
  })
  return (
    <>
      <Title>{t`2つの鍵を作ります`}</Title>
      <Paragraph>{t`IDとパスワードの代わりに、この端末で作る一組の鍵があなたのアカウントになります。`}</Paragraph>
      <Point
        icon={IdCard}
        title={t`公開鍵は、あなたの住所`}
        text={t`npub で始まります。人に教えると、あなたを見つけてフォローできます。`}
      />
      <Point
        icon={KeyRound}
        title={t`秘密鍵は、あなたの実印`}
        text={t`nsec で始まります。本人の投稿だと証明する鍵なので、誰にも教えないでください。`}
      />
      <Point
        icon={ShieldAlert}
        title={t`再発行はできません`}
        text={t`秘密鍵をなくすと、開発者にも元に戻せません。次の画面で必ず控えてください。`}
      />
      <BrowserWarning />
      <StepButtons label={t`鍵を作成`} action={begin} />
    </>
  )
}

export function BackupStep({
  onNext,
  onDiscard,
  unlocked,
  onUnlock,
}: Next & {
  onDiscard(): void
  /** Whether the key was made, or the device lock passed, since this screen opened. */
  unlocked: boolean
  onUnlock(): void
}) {
  const [nsec, setNsec] = useState<string>()
  const reveal = useAction(async () => {
    if (!unlocked && !(await confirmOwner())) return
    onUnlock()
    setNsec(await readNewKey())
  })
  const revealAtOnce = useEffectEvent(reveal.run)
  useEffect(() => void revealAtOnce(), [])
  const next = useAction(async () => onNext(await goToCheck()))
  async function discard() {
    const agreed = await confirm({
      title: t`この鍵を破棄しますか？`,
      body: t`アカウントは作成されません。`,
      label: t`破棄`,
      destructive: true,
    })
    if (agreed) await discardNewKey().then(onDiscard)
  }
  return (
    <>
      <Title>{t`秘密鍵を控える`}</Title>
      <Paragraph>{t`番号と一緒に紙に書くか、パスワード管理アプリに保存してください。ほかのアプリに切り替えても、ここから続けられます。`}</Paragraph>
      {!!reveal.error && <Callout tone="error" text={reveal.error} />}
      {nsec ? (
        <>
          <KeyGroups nsec={nsec} />
          <Button
            look="plain"
            icon={Copy}
            label={t`秘密鍵をコピー`}
            onPress={() => attempt(() => copyNsec(nsec))}
          />
          <StepButtons label={t`次へ`} action={next} />
        </>
      ) : (
        <Button
          icon={Eye}
          label={t`秘密鍵を表示`}
          busy={reveal.busy}
          onPress={reveal.run}
        />
      )}
      <Button
        look="ghost"
        size="small"
        label={t`この鍵を破棄`}
        onPress={() => attempt(discard)}
      />
    </>
  )
}

export function CheckStep({
  asked,
  onNext,
  onBack,
}: Next & Back & {asked: number[]}) {
  const typed = useRef<Record<number, string>>({})
  const lastField = useRef<TextInputInstance>(null)
  const [errors, setErrors] = useState<Record<number, string>>({})
  const errorFor = (number: number) =>
    compact(typed.current[number] ?? '').length === GROUP_LENGTH
      ? t`一致しません。控えが正しいか、鍵と見比べてください。`
      : t`この番号の${GROUP_LENGTH}文字を入力してください。`
  const check = useAction(async () => {
    const {wrong, progress} = await checkBackup(typed.current)
    setErrors(Object.fromEntries(wrong.map(n => [n, errorFor(n)])))
    onNext(progress)
  })
  return (
    <>
      <Title>{t`控えを確かめる`}</Title>
      <Paragraph>{t`控えた秘密鍵を見ながら、次の番号の${GROUP_LENGTH}文字を入力してください。`}</Paragraph>
      {asked.map(number => {
        const last = number * GROUP_LENGTH
        const first = last - GROUP_LENGTH + 1
        const isLast = number === asked.at(-1)
        return (
          <Field
            {...UNLEARNED_INPUT}
            key={number}
            testID="key-check-input"
            label={t`${number}番（先頭から${first}〜${last}文字目）`}
            keyboardType={VISIBLE_KEY_KEYBOARD}
            error={errors[number]}
            ref={isLast ? lastField : undefined}
            returnKeyType={isLast ? 'done' : 'next'}
            onSubmitEditing={() =>
              isLast ? check.run() : lastField.current?.focus()
            }
            onChangeText={text => (typed.current[number] = text)}
          />
        )
      })}
      <StepButtons label={t`次へ`} action={check} onBack={onBack} />
    </>
  )
}

export function NameStep({onBack}: Back) {
  const typed = useRef('')
  const finish = useAction(() => createAccount(typed.current.trim()))
  return (
    <>
      <Title>{t`名前を決める`}</Title>
      <Paragraph>{t`秘密鍵の控えを確認できました。最後に、投稿に表示する名前を決めましょう。`}</Paragraph>
      <Field
        testID="key-create-name"
        label={t`表示名（任意）`}
        hint={t`誰にでも公開されます。あとからプロフィールで変えられます。`}
        returnKeyType="done"
        onChangeText={text => (typed.current = text)}
      />
      <StepButtons label={t`完了`} action={finish} onBack={onBack} />
    </>
  )
}

const useStyles = themed(colors => ({
  fill: {flex: 1},
  buttons: {flexDirection: 'row', gap: space.md},
  point: {flexDirection: 'row', gap: space.md},
  disc: {
    width: 42,
    height: 42,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}))
