import type { Clock } from '@/lib/device/clock'

export interface CancellationScope {
  /** Its timers fire early on cancellation, so every `awaitWithTimeout` on it rejects at once. */
  clock: Clock
  isCancelled(): boolean
  cancelScope(): void
}

export function createCancellationScope(clock: Clock): CancellationScope {
  const pendingCallbacks = new Set<() => void>()
  let isCancelled = false

  const setTimeout: Clock['setTimeout'] = (callback, delayMs) => {
    const cancelClockTimer = clock.setTimeout(fireTimer, delayMs)
    function cancelTimer(): boolean {
      cancelClockTimer()
      return pendingCallbacks.delete(fireTimer)
    }
    function fireTimer(): void {
      if (cancelTimer()) callback()
    }
    pendingCallbacks.add(fireTimer)
    if (isCancelled) void Promise.resolve().then(fireTimer)
    return cancelTimer
  }

  return {
    clock: { ...clock, setTimeout },
    isCancelled: () => isCancelled,
    cancelScope() {
      isCancelled = true
      for (const fireTimer of pendingCallbacks) fireTimer()
    },
  }
}
