import {t} from '@lingui/core/macro'
import type {ReactNode} from 'react'

import {type CloseSheet, confirm, type Sheet, showSheet} from './overlays'

export const confirmDiscard = (onCancel?: () => void): Promise<boolean> =>
  confirm({
    title: t`変更を破棄しますか？`,
    body: t`入力した内容は保存されません。`,
    label: t`破棄`,
    destructive: true,
    onCancel,
  })

/** The text of a sheet's one field, which outlasts the sheet's content. */
export type SheetField = {read(): string; write(text: string): void}

/** A sheet with one field. Cancelling it after typing asks first, and can bring it back as it was. */
export function showFieldSheet(
  label: string,
  initial: string,
  render: (field: SheetField, close: CloseSheet) => ReactNode,
): void {
  let typed = initial
  const field: SheetField = {read: () => typed, write: text => (typed = text)}
  const sheet: Sheet = {
    type: 'custom',
    label,
    render: close => render(field, close),
    onCancel: () =>
      typed.trim() !== initial && confirmDiscard(() => showSheet(sheet)),
  }
  showSheet(sheet)
}
