const path = require('node:path')

const CORPUS = path.resolve(__dirname, '../corpus')

/** The corpus tests when CORPUS_DIR is set, else the others. One configuration lets both share Jest's cache. */
module.exports = files => ({
  filtered: files.filter(
    file => file.startsWith(CORPUS) === !!process.env.CORPUS_DIR,
  ),
})
