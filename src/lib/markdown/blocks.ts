import {byteLength} from '../text'
import {MAX_BODY_BYTES} from './limits'
import {cutIntoPieces} from './source'
import {type Env, parseBlocks, type SyntaxNode} from './syntax'
import {isTooLarge, type TableSource} from './tableRule'

export type Marker =
  | {type: 'bullet'; depth: number}
  | {type: 'number'; value: number}
  | {type: 'task'; done: boolean}

/** A quote or list item around a block. `opens` is true for the first block in it. */
export type Frame = {opens: boolean} & (
  {type: 'quote'} | {type: 'item'; marker: Marker; digits: number}
)

export type Leaf =
  | {type: 'paragraph' | 'plain'; source: string}
  | {type: 'heading'; source: string; level: number}
  | {type: 'code'; source: string; language: string}
  | {type: 'table'; table: TableSource}
  | {type: 'rule'}
  | {type: 'notice'; limit: 'body' | 'table'}

/** One row of the article's list. Nesting is flattened, so a long list is virtualised too. */
export type Block = Leaf & {
  frames: Frame[]
  /** True for the second and later pieces of a very long text. */
  continues: boolean
}

export type Outline = {blocks: Block[]; env: Env}

/** Takes `[ ]` or `[x]` off the start of a list item. */
function takeTask(item: SyntaxNode): Marker | undefined {
  const [first] = item.children
  const text = first?.type === 'paragraph' ? first.children[0] : undefined
  const box = text && /^\[([ xX\u3000])\](\s+|$)/.exec(text.content)
  if (!text || !box) return undefined
  text.content = text.content.slice(box[0].length)
  return {type: 'task', done: box[1]?.toLowerCase() === 'x'}
}

/** Reads an article's structure. Its inline text and table cells stay as source. */
export function readOutline(body: string): Outline {
  const blocks: Block[] = []
  const env: Env = {}
  const open: Frame[] = []

  function add(leaf: Leaf, continues = false) {
    blocks.push({...leaf, continues, frames: open.map(frame => ({...frame}))})
    for (const frame of open) frame.opens = false
  }

  const addPieces = (leaf: Extract<Leaf, {source: string}>) =>
    cutIntoPieces(leaf.source).forEach((source, i) =>
      add({...leaf, source}, i > 0),
    )

  function addAsPlainText(limit: 'body' | 'table', source: string) {
    add({type: 'notice', limit})
    addPieces({type: 'plain', source})
  }

  function addFramed(frame: Frame, node: SyntaxNode) {
    open.push(frame)
    node.children.forEach(visit)
    if (frame.opens) add({type: 'paragraph', source: ''})
    open.pop()
  }

  function addList({type, attributes, children}: SyntaxNode) {
    const ordered = type === 'ordered_list'
    const start = Number(attributes.start ?? 1)
    const digits = ordered ? String(start + children.length - 1).length : 0
    const depth = open.filter(frame => frame.type === 'item').length
    children.forEach((item, i) => {
      const marker: Marker =
        takeTask(item) ??
        (ordered ? {type: 'number', value: start + i} : {type: 'bullet', depth})
      addFramed({type: 'item', opens: true, marker, digits}, item)
    })
  }

  function addTable(table: TableSource) {
    if (!isTooLarge(table)) return add({type: 'table', table})
    const {lines, delimiter} = table
    addAsPlainText('table', [lines[0], delimiter, ...lines.slice(1)].join('\n'))
  }

  function visit(node: SyntaxNode): void {
    const source = node.children[0]?.content ?? ''
    switch (node.type) {
      case 'paragraph':
        return addPieces({type: 'paragraph', source})
      case 'fence':
      case 'code_block':
        return addPieces({
          type: 'code',
          source: node.content.replace(/\n$/, ''),
          language: node.sourceInfo.trim(),
        })
      case 'blockquote':
        return addFramed({type: 'quote', opens: true}, node)
      case 'bullet_list':
      case 'ordered_list':
        return addList(node)
      case 'table':
        return addTable(node.sourceMeta as TableSource)
      case 'hr':
        return add({type: 'rule'})
    }
    const level = /^heading(\d)$/.exec(node.type)?.[1]
    if (level) addPieces({type: 'heading', source, level: Number(level)})
  }

  if (body.length > MAX_BODY_BYTES || byteLength(body) > MAX_BODY_BYTES)
    addAsPlainText('body', body)
  else parseBlocks(body, env).forEach(visit)
  return {blocks, env}
}
