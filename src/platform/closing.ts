import type {Stop} from '#/lib/signal'

/** A phone closes an app only after sending it to the background, and cannot be asked to wait. */
export const guardClosing =
  (_wouldLose: () => boolean): Stop =>
  () => {}
