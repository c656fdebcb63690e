/** An answer other than success, with a message that is safe to send. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message)
  }
}

/** Logs only the kind of an error: its text may hold a URL or a name. */
export function logFault(doing: string, error: unknown): void {
  const {code, name} = error as NodeJS.ErrnoException
  console.error(`Failed ${doing}: ${code ?? name}`)
}
