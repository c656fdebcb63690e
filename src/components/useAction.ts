import {useRef, useState} from 'react'

import {describeError} from '#/state/errors'

/** Runs a form's action once at a time, and keeps its error to show beside the form. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [state, setState] = useState<{busy: boolean; error?: string}>({
    busy: false,
  })
  const running = useRef(false)
  async function run(...args: Args): Promise<void> {
    if (running.current) return
    running.current = true
    setState({busy: true})
    const error = await action(...args).then(() => undefined, describeError)
    running.current = false
    setState({busy: false, error})
  }
  return {...state, run, clearError: () => setState(({busy}) => ({busy}))}
}
