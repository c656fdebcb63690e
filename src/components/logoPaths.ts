/** A speech bubble holding こ, on a grid of 64. The app's icons are drawn from these too. */
export const LOGO_PATHS = {
  bubble: 'M32 4a28 28 0 1 1 0 56H8a4 4 0 0 1-4-4V32A28 28 0 0 1 32 4Z',
  letter: 'M22.5 21.5q10 1.5 19.5-.5M21 35.5c-2.5 10 12.5 9.5 23 7.5',
}
