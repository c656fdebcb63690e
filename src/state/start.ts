import {resumeAccount} from './accounts'
import {loadRows} from './storage/rows'

/** Reads what is stored and opens the session. No relay is contacted for a reader until a screen asks. */
export async function startApp(): Promise<void> {
  await loadRows()
  await resumeAccount()
}
