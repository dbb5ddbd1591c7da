import type { Clock } from '@/lib/device/clock'
import type { ElapsedTimeSource } from '@/modules/clamour-device'

/** Without `timeSource`, monotonic time pauses while the device sleeps. */
export function createDeviceClock(timeSource: ElapsedTimeSource | null): Clock {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => timeSource?.getElapsedRealtimeMs() ?? performance.now(),
    getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs)
      return () => clearTimeout(timer)
    },
  }
}
