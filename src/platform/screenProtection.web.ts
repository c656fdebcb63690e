/** A page cannot block screenshots. */
export const protectScreen = () => ({ready: Promise.resolve(), release() {}})
