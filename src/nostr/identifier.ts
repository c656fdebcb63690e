import {fold} from '#/lib/text'

export type Identifier = {name: string; domain: string; label: string}

/** Reads a NIP-05 identifier. A bare domain means `_@domain`, which is shown as the domain. */
export function readIdentifier(text: string): Identifier | undefined {
  const [, name = '_', domain] =
    /^(?:([\w.+-]{1,64})?@)?([\p{L}\p{N}.-]{3,253})$/u.exec(
      fold(text).trim(),
    ) ?? []
  if (!domain?.includes('.')) return undefined
  return {name, domain, label: name === '_' ? domain : `${name}@${domain}`}
}
