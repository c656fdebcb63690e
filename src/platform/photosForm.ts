/** A form holding one local JPEG, which a phone's `XMLHttpRequest` streams from disk. */
export async function photoForm(field: string, uri: string): Promise<FormData> {
  const form = new FormData()
  const part = {uri, name: 'photo.jpg', type: 'image/jpeg'}
  form.append(field, part as unknown as Blob)
  return form
}
