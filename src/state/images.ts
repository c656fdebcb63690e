import {t} from '@lingui/core/macro'

import {uploadJpeg, type UploadProblem} from '#/api/upload'
import {config} from '#/lib/config'
import {UserError} from '#/lib/errors'
import {createSerialRunner} from '#/lib/serial'
import type {UploadedImage} from '#/nostr/upload'
import {encodePhoto, openPhotoSettings, pickPhotos} from '#/platform/photos'

import {assertOnline} from './online'
import {confirm, showToast} from './overlays'

function failure(problem: UploadProblem): UserError {
  return new UserError(
    {
      tooLarge: t`画像が大きすぎます（10MBまで）。別の画像を選んでください。`,
      unreadable: t`この画像は読み込めません。別の画像を選んでください。`,
      tooMany: t`短い間に多くの画像を送りました。しばらく待ってから再試行してください。`,
      full: t`画像サーバーの容量がいっぱいです。サーバーの運営者にお知らせください。`,
      timeout: t`画像の送信が20秒以内に終わりませんでした。通信状況を確かめて、再試行してください。`,
      unreachable: t`画像サーバーに接続できません。通信状況を確かめて、再試行してください。`,
      refused: t`画像サーバーでエラーが起きました。しばらく待ってから再試行してください。`,
    }[problem],
  )
}

function assertBackend(): void {
  if (!config.apiUrl) {
    throw new UserError(
      t`このアプリには画像サーバーが設定されていないため、画像をアップロードできません。画像のURLを貼り付けてください。`,
    )
  }
}

/** Lets the user choose up to `most` photos, and returns their local addresses. */
export async function chooseImages(most: number): Promise<string[]> {
  assertBackend()
  const picked = await pickPhotos(most).catch(() =>
    Promise.reject(failure('unreadable')),
  )
  if (picked === 'denied') {
    const agreed = await confirm({
      title: t`写真へのアクセスが許可されていません`,
      body: t`端末の設定で、ことづてに写真へのアクセスを許可してください。`,
      label: t`設定を開く`,
    })
    if (agreed) await openPhotoSettings()
    return []
  }
  // A browser's picker knows no limit.
  if (picked.length > most)
    showToast(t`枚数の上限を超えたため、最初の${most}枚だけを追加しました。`)
  return picked.slice(0, most)
}

/** One at a time, so that each image has the whole connection for its 20 seconds. */
const inTurn = createSerialRunner()

/** Re-encodes a chosen photo and uploads it. */
export function uploadImage(
  uri: string,
  options: Parameters<typeof uploadJpeg>[1],
): Promise<UploadedImage> {
  return inTurn(async () => {
    if (options.signal.aborted) throw new Error('The upload was cancelled')
    assertBackend()
    assertOnline()
    const photo = await encodePhoto(uri).catch(() =>
      Promise.reject(failure('unreadable')),
    )
    const result = await uploadJpeg(photo.uri, options)
    if ('problem' in result) throw failure(result.problem)
    return {url: result.url, width: photo.width, height: photo.height}
  })
}
