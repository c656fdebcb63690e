import type {Reference} from '#/nostr/event'
import type {Session} from '#/state/session'

export async function mutePost(_session: Session, _post: Reference) {}
