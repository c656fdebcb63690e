/** A browser has nothing as light as a phone's tap. */
export function tapFeedback(): void {}
