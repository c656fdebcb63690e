import type {Readable} from 'node:stream'

/** Where images are kept, each under the SHA-256 of its bytes. */
export type Store = {
  has(name: string): Promise<boolean>
  /** Readers see the whole image or none of it. */
  write(name: string, bytes: Buffer): Promise<void>
  read(name: string): Promise<{size: number; stream: Readable} | undefined>
  remove(name: string): Promise<void>
  totalBytes(): Promise<number>
}

export const isImageName = (name: string): boolean =>
  /^[0-9a-f]{64}\.jpg$/.test(name)
