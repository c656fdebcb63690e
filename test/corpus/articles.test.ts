import {readdirSync, readFileSync} from 'node:fs'
import path from 'node:path'

import MarkdownIt from 'markdown-it'

import {readRows} from '#/components/markdown/table/cells'
import {readOutline} from '#/lib/markdown/blocks'

const read = (...names) =>
  readFileSync(path.join(process.env.CORPUS_DIR, ...names), 'utf8')
const {examples} = JSON.parse(read('vectors', 'gfm-tables.json'))
const articles = readdirSync(
  path.join(process.env.CORPUS_DIR, 'articles'),
).filter(name => name.endsWith('.md'))

const {escapeHtml} = new MarkdownIt().utils
const TAGS = {italic: 'em', bold: 'strong', code: 'code'}

/** A cell as a list of characters, each with the tags around it. */
const marked = (text, tags) =>
  [...text].map(char => [char, ...[...tags].sort()].join(' '))

function ourTables(markdown) {
  const {blocks, env} = readOutline(markdown)
  const tagsOf = run => [
    ...Object.keys(TAGS).flatMap(look => (run[look] ? [TAGS[look]] : [])),
    ...(run.href || run.segment.type === 'url' ? ['a'] : []),
  ]
  return blocks
    .filter(block => block.type === 'table')
    .map(({table}) =>
      readRows(table, {env, tags: []}).map(row =>
        row.map(({parts}, column) => ({
          align: table.alignments[column],
          content: parts
            .flatMap(part => part.runs)
            .flatMap(run => marked(escapeHtml(run.segment.text), tagsOf(run))),
        })),
      ),
    )
}

function expectedContent(html, markdown) {
  const open = new Set()
  return html.split(/(<[^>]+>)/).flatMap(piece => {
    const [, closes, tag] = /^<(\/?)(\w+)/.exec(piece) ?? []
    if (!tag) return marked(piece, open)
    if (tag === 'br') return marked('\n', open)
    // Raw HTML shows as text.
    if (markdown.includes(piece)) return marked(escapeHtml(piece), open)
    open[closes ? 'delete' : 'add'](tag)
    return []
  })
}

const expectedTables = ({html, markdown}) =>
  (html.match(/<table>.*?<\/table>/gs) ?? []).map(table =>
    table.match(/<tr>.*?<\/tr>/gs).map(row =>
      [...row.matchAll(/<t[hd](?: align="(\w+)")?>(.*?)<\/t[hd]>/gs)].map(
        ([, align, content]) => ({
          align,
          content: expectedContent(content, markdown),
        }),
      ),
    ),
  )

test.each(examples)('GFM example $id', example => {
  expect(ourTables(example.markdown)).toEqual(expectedTables(example))
})

test.each(articles)('%s reads the same however it was saved', name => {
  const clean = read('articles', name)
  const variants = [
    clean.replaceAll('\n', '\r\n'),
    `\ufeff${clean}`,
    clean.replaceAll('\n', '\u3000\n'),
    `\ufeff${clean.replaceAll('\n', ' \u3000\r\n')}`,
  ]
  for (const variant of variants)
    expect(readOutline(variant)).toEqual(readOutline(clean))
})
