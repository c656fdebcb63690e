import {readdirSync, readFileSync} from 'node:fs'
import path from 'node:path'

import MarkdownIt from 'markdown-it'

import {
  articleScroller,
  articleShown,
  measureTables,
  seedArticle,
} from './support/articles'
import {expect, test} from './support/fixtures'

const folder = path.join(process.env.CORPUS_DIR ?? '', 'articles')

/** Each table's rows and columns, by markdown-it's own table rule. */
function shapesOf(body) {
  const shapes = []
  for (const {type} of new MarkdownIt({html: true}).parse(body, {})) {
    if (type === 'table_open') shapes.push({rows: 0, columns: 0})
    if (type === 'tr_open') shapes.at(-1).rows++
    if (type === 'th_open') shapes.at(-1).columns++
  }
  return shapes
}

/** Scrolls through the article and measures each table once all its rows are drawn. */
async function measureAll(page) {
  const scroller = await articleScroller(page)
  const found = []
  for (let atEnd = false; !atEnd;) {
    const fresh = page.locator('[role=table]:not([data-measured])')
    await expect
      .poll(() =>
        fresh.evaluateAll(tables =>
          tables.every(table => table.lastChild.getAttribute('role') === 'row'),
        ),
      )
      .toBe(true)
    const handles = await fresh.elementHandles()
    found.push(...(await page.evaluate(measureTables, handles)))
    await page.evaluate(
      tables => tables.forEach(table => (table.dataset.measured = '')),
      handles,
    )
    atEnd = await scroller.evaluate(async element => {
      const before = element.scrollTop
      element.scrollTop += element.clientHeight * 0.8
      await new Promise(resolve => setTimeout(resolve, 250))
      return element.scrollTop === before
    })
  }
  return [...new Map(found.map(t => [JSON.stringify(t), t])).values()]
}

const byShape = (a, b) => a.rows - b.rows || a.columns - b.columns

for (const name of readdirSync(folder).filter(file => file.endsWith('.md'))) {
  for (const [width, textSize] of [
    [320, 'l'],
    [390, 'xs'],
  ]) {
    test(`${name}: every table is aligned and unclipped at ${width}, size ${textSize}`, async ({
      app,
      page,
      site,
    }) => {
      const body = readFileSync(path.join(folder, name), 'utf8')
      await page.setViewportSize({width, height: 6000})
      await app.open(seedArticle(site, body).path, {settings: {textSize}})
      await articleShown(page)
      const tables = await measureAll(page)
      expect(tables.flatMap(table => table.faults)).toEqual([])
      expect(
        tables
          .map(({cells, total}) => ({rows: total, columns: cells[0].length}))
          .sort(byShape),
      ).toEqual(shapesOf(body).sort(byShape))
    })
  }
}
