import {
  access,
  constants,
  mkdir,
  open,
  opendir,
  rm,
  stat,
} from 'node:fs/promises'
import path from 'node:path'

import writeFileAtomic from 'write-file-atomic'

import {isImageName, type Store} from './store.ts'

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error
}

export async function openDiskStore(directory: string): Promise<Store> {
  const file = (name: string) => path.join(directory, name)
  const describe = (name: string) => stat(file(name)).catch(unlessMissing)
  await mkdir(directory, {recursive: true})
  await access(directory, constants.W_OK)
  return {
    has: async name => !!(await describe(name)),
    write: (name, bytes) => writeFileAtomic(file(name), bytes),
    async read(name) {
      const handle = await open(file(name)).catch(unlessMissing)
      return (
        handle && {
          size: (await handle.stat()).size,
          stream: handle.createReadStream(),
        }
      )
    },
    remove: name => rm(file(name)),
    async totalBytes() {
      let total = 0
      for await (const {name} of await opendir(directory))
        if (isImageName(name)) total += (await describe(name))?.size ?? 0
      return total
    },
  }
}
