import {button, expect, shown} from './fixtures'

/** The nsec that the screen shows in groups. */
export async function shownGroups(page) {
  await expect(shown(page, 'key-group')).toHaveCount(13)
  return shown(page, 'key-group').allTextContents()
}

export async function answerCheck(page, groups) {
  await expect(shown(page, 'key-check-input')).toHaveCount(2)
  for (const input of await shown(page, 'key-check-input').all())
    await input.fill(
      groups[parseInt(await input.getAttribute('aria-label')) - 1],
    )
  await button(page, '次へ').click()
}

/** Without a page load, so that whatever the app holds in memory stays. */
export async function openAccounts(page) {
  await shown(page, 'account-menu').click()
  await button(page, 'アカウント').click()
}

/** Goes from Home through every step, and returns the new nsec. */
export async function createKey(page, name = '', whileShown = async () => {}) {
  await openAccounts(page)
  await button(page, '鍵を作成').click()
  await shown(page, 'key-create-next').click()
  const groups = await shownGroups(page)
  await whileShown()
  await button(page, '次へ').click()
  await answerCheck(page, groups)
  await shown(page, 'key-create-name').fill(name)
  await button(page, '完了').click()
  await expect(shown(page, 'compose-open')).toBeVisible()
  return groups.join('')
}

export async function removeActiveAccount(page) {
  await openAccounts(page)
  await button(page, 'この端末から削除').click()
  await button(page, '削除').click()
  // Home opens with the toasts cleared, so the next one is not an earlier removal's.
  await expect(shown(page, 'compose-open')).toBeVisible()
  await expect(shown(page, 'toast')).toContainText('削除しました')
}
