import {expect, shown, test} from './support/fixtures'

test('nothing can scroll the app sideways towards the closed drawer', async ({
  app,
  page,
}) => {
  await app.open()
  const footer = shown(page, 'footer')
  await expect(footer).toBeVisible()
  // As find in page and screen readers do, which a hidden overflow does not stop.
  const left = await footer.evaluate(element => {
    for (let box = element; box; box = box.parentElement) box.scrollLeft = 300
    return element.parentElement.parentElement.getBoundingClientRect().left
  })
  expect(left).toBe(0)
})
