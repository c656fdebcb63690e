import {t} from '@lingui/core/macro'

import type {KeyProblem} from '#/keys/parseSecret'

export function hintFor(problem: KeyProblem): string {
  switch (problem) {
    case 'empty':
      return t`秘密鍵を入力するか、貼り付けてください。`
    case 'public':
      return t`これは公開鍵です。nsec1 で始まる秘密鍵を入力してください。`
    case 'unknown':
      return t`nsec1 か ncryptsec1 で始まる鍵、または64桁の16進数を入力してください。`
    case 'character':
      return t`鍵に使われない文字があります。1・i は l（エル）、o は 0、b は 6 の見まちがいかもしれません。`
    case 'short':
      return t`文字が足りません。途中で切れていないか確かめてください。`
    case 'long':
      return t`文字が多すぎます。鍵のほかの文字が混ざっていないか確かめてください。`
    case 'checksum':
      return t`どこかの文字がまちがっています。バックアップと見比べてください。`
    case 'range':
      return t`この値は秘密鍵として使えない範囲にあります。`
    case 'version':
      return t`対応していない方式で暗号化されています。元のアプリから nsec で書き出してください。`
    case 'cost':
      return t`暗号化の強度が上限（2の18乗）を超えていて、端末のメモリでは開けません。元のアプリで強度を下げて書き出してください。`
  }
}
