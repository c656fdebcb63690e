import {t} from '@lingui/core/macro'
import type {LucideIcon} from 'lucide-react-native'
import type {ReactNode} from 'react'
import {create} from 'zustand'

import {describeError} from './errors'

export type Toast = {
  message: string
  detail?: string
  tone?: 'info' | 'error'
  action?: {label: string; onPress(): void}
}

export type MenuItem = {
  label: string
  icon: LucideIcon
  destructive?: boolean
  testID?: string
  onPress(): unknown
}

export type PromptAction<Id extends string> = {
  id: Id
  label: string
  look?: 'accent' | 'plain' | 'destructive'
}

/** Closes the sheet; `after` runs once it has gone. */
export type CloseSheet = (after?: () => unknown) => void

export type Sheet = {
  label: string
  /** It closed without a choice, for whatever reason. */
  onDismiss?(): void
  /** Follows `onDismiss` when it was the user who closed it. */
  onCancel?(): unknown
} & (
  | {type: 'menu'; groups: MenuItem[][]}
  | {
      type: 'prompt'
      body?: string
      actions: PromptAction<string>[]
      choose(id: string): void
    }
  | {
      type: 'custom'
      render(close: CloseSheet): ReactNode
      /** Takes a fixed height and leaves scrolling to the content, for lists. */
      tall?: boolean
    }
)

export const useOverlays = create<{toast?: Toast; sheet?: Sheet}>(() => ({}))

export const showToast = (toast: Toast | string): void =>
  useOverlays.setState({
    toast: typeof toast === 'string' ? {message: toast} : toast,
  })

export const showError = (error: unknown): void =>
  showToast({message: describeError(error), tone: 'error'})

/** Runs an action that a tap started, and shows what went wrong if it fails. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action()
  } catch (error) {
    showError(error)
  }
}

/** There is one sheet; opening another, or `undefined`, dismisses it. */
export function showSheet(sheet: Sheet | undefined): void {
  useOverlays.getState().sheet?.onDismiss?.()
  useOverlays.setState({sheet})
}

export const showMenu = (label: string, ...groups: MenuItem[][]): void =>
  showSheet({
    type: 'menu',
    label,
    groups: groups.filter(group => group.length > 0),
  })

/** Resolves with the id of the chosen action, or `undefined` on cancel. */
export function ask<Id extends string>(question: {
  title: string
  body?: string
  actions: PromptAction<Id>[]
  onCancel?(): void
}): Promise<Id | undefined> {
  return new Promise(resolve =>
    showSheet({
      type: 'prompt',
      label: question.title,
      body: question.body,
      actions: question.actions,
      choose: id => resolve(id as Id),
      onDismiss: () => resolve(undefined),
      onCancel: question.onCancel,
    }),
  )
}

export async function confirm(question: {
  title: string
  body?: string
  label?: string
  destructive?: boolean
  onCancel?(): void
}): Promise<boolean> {
  const {label = t`続行`, destructive, ...text} = question
  const look = destructive ? 'destructive' : 'accent'
  return (await ask({...text, actions: [{id: 'yes', label, look}]})) === 'yes'
}
