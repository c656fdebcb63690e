import {t} from '@lingui/core/macro'
import type {ReactNode} from 'react'

import {useSession} from '#/state/session'
import {space} from '#/theme'

import {Button} from './Button'
import {Callout} from './Callout'
import {Screen} from './Screen'
import {SignInState} from './States'

type Props = {
  title: string
  /** The header's button; 保存 unless given. */
  label?: string
  /** From `useAction`. */
  action: {busy: boolean; error?: string}
  disabled?: boolean
  onSubmit(): unknown
  children: ReactNode
}

/** A form with its button in the header, and its error where scrolling cannot hide it. */
export function FormScreen({
  title,
  label = t`保存`,
  action,
  disabled,
  onSubmit,
  children,
}: Props) {
  // A reader can arrive by a link, and signing in would discard what they had typed.
  if (!useSession().pubkey)
    return (
      <Screen title={title}>
        <SignInState />
      </Screen>
    )
  return (
    <Screen
      title={title}
      actions={
        <Button
          size="small"
          label={label}
          busy={action.busy}
          disabled={disabled}
          onPress={onSubmit}
        />
      }>
      {!!action.error && (
        <Callout tone="error" text={action.error} style={{margin: space.md}} />
      )}
      {children}
    </Screen>
  )
}
