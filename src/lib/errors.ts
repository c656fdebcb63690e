/** An error whose message is Japanese and meant for the person using the app. */
export class UserError extends Error {}
