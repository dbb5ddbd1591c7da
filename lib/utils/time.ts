import type { Clock } from '@/lib/device/clock'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Days since 1970-01-01 in local time. */
export function getLocalDayIndex(clock: Clock, epochMs = clock.getEpochMs()): number {
  return Math.floor(convertToLocalMs(clock, epochMs) / DAY_MS)
}

export function getLocalMinuteOfDay(clock: Clock, epochMs = clock.getEpochMs()): number {
  return Math.floor((convertToLocalMs(clock, epochMs) % DAY_MS) / MINUTE_MS)
}

/** A stored time in the future comes from a clock change and counts as expired. */
export function isYoungerThan(clock: Clock, storedEpochMs: number, maxAgeMs: number): boolean {
  const ageMs = clock.getEpochMs() - storedEpochMs
  return ageMs >= 0 && ageMs < maxAgeMs
}

function convertToLocalMs(clock: Clock, epochMs: number): number {
  return epochMs + clock.getUtcOffsetMinutes(epochMs) * MINUTE_MS
}
