export async function openOutside(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer')
}
