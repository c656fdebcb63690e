import type {Stop} from '#/lib/signal'

/** A closing tab finishes no asynchronous write, so the browser asks first while something would be lost. */
export function guardClosing(wouldLose: () => boolean): Stop {
  const ask = (event: Event) => wouldLose() && event.preventDefault()
  window.addEventListener('beforeunload', ask)
  return () => window.removeEventListener('beforeunload', ask)
}
