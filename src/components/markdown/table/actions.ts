import {t} from '@lingui/core/macro'
import {setStringAsync} from 'expo-clipboard'
import FileText from 'lucide-react-native/icons/file-text'
import Sheet from 'lucide-react-native/icons/sheet'

import {UserError} from '#/lib/errors'
import {toMarkdown, toSpreadsheet} from '#/lib/markdown/tableExport'
import type {TableSource} from '#/lib/markdown/tableRule'
import {showMenu, showToast} from '#/state/overlays'

import type {Scope} from '../runs'
import {readRows} from './cells'

export function describeSize({lines, alignments}: TableSource): string {
  const [rows, columns] = [lines.length - 1, alignments.length]
  return rows > 0 ? t`${rows}行×${columns}列` : t`${columns}列`
}

async function copy(text: string): Promise<void> {
  if (!(await setStringAsync(text)))
    throw new UserError(t`コピーできませんでした。`)
  showToast(t`表をコピーしました`)
}

/** Offers to copy the whole table, however much of it is on screen. */
export function offerCopy(table: TableSource, scope: Scope): void {
  const texts = () => readRows(table, scope).map(row => row.map(c => c.text))
  showMenu(t`表をコピー`, [
    {
      label: t`Markdownでコピー`,
      icon: FileText,
      onPress: () => copy(toMarkdown(table)),
    },
    {
      label: t`表計算ソフト用にコピー`,
      icon: Sheet,
      onPress: () => copy(toSpreadsheet(texts())),
    },
  ])
}
