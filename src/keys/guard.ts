import {fold} from '#/lib/text'

/** Whether the text holds a secret key, and so must not leave the device. */
export async function holdsSecret(text: string): Promise<boolean> {
  return /nsec1[02-9ac-hj-np-z]{58}/.test(fold(text).replace(/\s/g, ''))
}
