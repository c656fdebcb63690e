import {readdirSync, readFileSync} from 'node:fs'
import path from 'node:path'

export const readCorpusFile = (...parts) =>
  readFileSync(path.join(process.env.CORPUS_DIR, ...parts), 'utf8')

/** Every event of events/*.jsonl, valid or not. */
export const readCorpusEvents = () =>
  readdirSync(path.join(process.env.CORPUS_DIR, 'events'))
    .filter(file => file.endsWith('.jsonl'))
    .flatMap(file =>
      readCorpusFile('events', file)
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line)),
    )
