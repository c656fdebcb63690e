export async function photoForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData()
  form.append(field, await (await fetch(uri)).blob(), 'photo.jpg')
  return form
}
