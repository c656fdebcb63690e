/** Gathers the notices of the app and its direct dependencies for the licence screen. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs'
import path from 'node:path'

const manifestIn = (folder: string) =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'))

function noticeIn(folder: string): string {
  const files = readdirSync(folder).filter(name => /^licen[sc]e/i.test(name))
  const texts = files.map(name => readFileSync(path.join(folder, name), 'utf8'))
  // Joins hard-wrapped lines, which would break twice on a narrow screen.
  const text = texts
    .join('\n\n')
    .replace(/\r/g, '')
    .replace(/(\S) *\n *(?=\S)/g, '$1 ')
  return text.trim() || `License: ${manifestIn(folder).license}`
}

const {name, dependencies} = manifestIn('.')
const notices: [string, string][] = [
  [name, noticeIn('.')],
  ...Object.keys(dependencies).map((one): [string, string] => [
    one,
    noticeIn(path.join('node_modules', one)),
  ]),
]
const texts = [...new Set(notices.map(([, text]) => text))]
const packages = Object.fromEntries(
  notices.map(([one, text]) => [one, texts.indexOf(text)]),
)
writeFileSync(
  'src/screens/Settings/licences.json',
  `${JSON.stringify({packages, texts}, null, 2)}\n`,
)
