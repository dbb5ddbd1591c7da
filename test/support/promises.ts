/** Never settles, as a device call that hangs. */
export const createPendingPromise = () => new Promise<never>(() => {})
