import type { Clock } from '@/lib/device/clock'
import { DAY_MS } from '@/lib/utils/time'

export interface VirtualClock extends Clock {
  /** Runs the timers due in the next `durationMs`, and waits for pending work after each. */
  advanceTime(durationMs: number): Promise<void>
  /** Runs the timers due in the next `durationMs` without waiting, as real time does. */
  advanceTimeSync(durationMs: number): void
  /** Advances without running timers, as a sleeping device does. Overdue timers then run late. */
  skipTime(durationMs: number): void
  /** Advances timer by timer until `promise` settles. Throws if that takes over `timeoutMs`. */
  advanceUntilSettled<Result>(promise: Promise<Result>, timeoutMs?: number): Promise<Result>
  /** Resolves after `durationMs` of virtual time. It does not advance the clock. */
  waitForDuration(durationMs: number): Promise<void>
  /** Marks work that takes real time, such as a worker call, so that virtual time waits for it. */
  trackWork<Result>(work: Promise<Result>): Promise<Result>
  waitForPendingWork(): Promise<void>
  /** Changes wall-clock time only. */
  setEpochMs(epochMs: number): void
  /** Overrides the host's time zone. */
  setUtcOffsetMinutes(utcOffsetMinutes: number): void
  getTimerCount(): number
}

interface Timer {
  dueMs: number
  callback(): void
}

interface VirtualClockOptions {
  epochMs: number
  /** Resolves in a later macrotask, after every queued microtask has run. */
  yieldToEventLoop(): Promise<unknown>
}

export function createVirtualClock(options: VirtualClockOptions): VirtualClock {
  /** Sorted by `dueMs`, then by creation order. */
  const timers: Timer[] = []
  const pendingWork = new Set<Promise<unknown>>()
  let monotonicMs = 0
  let epochOffsetMs = options.epochMs
  let fixedUtcOffsetMinutes: number | null = null

  function runNextTimer(endMs: number): boolean {
    if (timers.length === 0 || timers[0].dueMs > endMs) {
      monotonicMs = Math.max(monotonicMs, endMs)
      return false
    }
    const [timer] = timers.splice(0, 1)
    monotonicMs = Math.max(monotonicMs, timer.dueMs)
    timer.callback()
    return true
  }

  const setTimeout: Clock['setTimeout'] = (callback, delayMs) => {
    const timer = { dueMs: monotonicMs + Math.max(0, delayMs), callback }
    timers.splice(timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1, 0, timer)
    return () => {
      const index = timers.indexOf(timer)
      if (index >= 0) timers.splice(index, 1)
    }
  }

  async function waitForPendingWork(): Promise<void> {
    await options.yieldToEventLoop()
    while (pendingWork.size > 0) {
      await Promise.allSettled(pendingWork)
      await options.yieldToEventLoop()
    }
  }

  return {
    setTimeout,
    waitForPendingWork,
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => Math.round(epochOffsetMs + monotonicMs),
    getUtcOffsetMinutes: (epochMs) =>
      fixedUtcOffsetMinutes ?? -new Date(epochMs).getTimezoneOffset(),
    getTimerCount: () => timers.length,
    skipTime: (durationMs) => void (monotonicMs += durationMs),
    setEpochMs: (epochMs) => void (epochOffsetMs = epochMs - monotonicMs),
    setUtcOffsetMinutes: (utcOffsetMinutes) => void (fixedUtcOffsetMinutes = utcOffsetMinutes),
    waitForDuration: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    trackWork(work) {
      pendingWork.add(work)
      return work.finally(() => pendingWork.delete(work))
    },
    async advanceTime(durationMs) {
      const endMs = monotonicMs + durationMs
      do await waitForPendingWork()
      while (runNextTimer(endMs))
    },
    advanceTimeSync(durationMs) {
      const endMs = monotonicMs + durationMs
      while (runNextTimer(endMs));
    },
    async advanceUntilSettled(promise, timeoutMs = DAY_MS) {
      const endMs = monotonicMs + timeoutMs
      let isSettled = false
      void Promise.allSettled([promise]).then(() => (isSettled = true))
      do {
        await waitForPendingWork()
        if (isSettled) return promise
      } while (runNextTimer(endMs))
      throw new Error(`promise did not settle within timeoutMs=${timeoutMs} of virtual time`)
    },
  }
}
