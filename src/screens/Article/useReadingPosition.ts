import debounce from 'lodash.debounce'
import {useEffect, useMemo, useState} from 'react'

import {getPosition, type Position, savePosition} from '#/state/reading'
import {useSession} from '#/state/session'

const SAVE_DELAY_MS = 500

/** Where the article was left, and a way to note where it is now. */
export function useReadingPosition(article: string) {
  const {owner, ended} = useSession()
  const [startAt] = useState(() => getPosition(owner, article))
  const onMove = useMemo(
    () =>
      debounce((position: Position | undefined) => {
        // An account that was just removed must get no new record.
        if (!ended.aborted) savePosition(owner, article, position)
      }, SAVE_DELAY_MS),
    [owner, ended, article],
  )
  useEffect(() => () => onMove.flush(), [onMove])
  return {startAt, onMove}
}
