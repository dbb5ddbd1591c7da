import type { Clock } from '@/lib/device/clock'

interface ExpirableClock extends Clock {
  /** Runs every pending timer now, which ends each wait for a service that hangs. */
  expireTimers(): void
}

export function createExpirableClock(clock: Clock): ExpirableClock {
  const pendingTimers = new Set<() => void>()
  return {
    ...clock,
    setTimeout(callback, delayMs) {
      const cancelTimer = clock.setTimeout(runTimer, delayMs)
      function removeTimer(): void {
        cancelTimer()
        pendingTimers.delete(runTimer)
      }
      function runTimer(): void {
        removeTimer()
        callback()
      }
      pendingTimers.add(runTimer)
      return removeTimer
    },
    expireTimers() {
      for (const runTimer of [...pendingTimers]) runTimer()
    },
  }
}
