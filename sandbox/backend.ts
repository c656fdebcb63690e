import type {Site} from './site'

/** Mounts the backend on the site, and returns its URL. */
export async function mountBackend(
  _site: Site,
  _dataDirectory: string,
): Promise<string | undefined> {
  return undefined
}
