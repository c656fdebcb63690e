import {bytesToHex, randomBytes} from '@noble/hashes/utils.js'

export const randomId = (): string => bytesToHex(randomBytes(8))
