import type { RemarkKind, UnspokenReason } from '@/db/remarks'
import { SENSOR_DETECTOR_KINDS } from '@/lib/detectors/events'
import type { Clock } from '@/lib/device/clock'
import type { Settings } from '@/lib/settings'
import { getLocalMinuteOfDay, HOUR_MS, isYoungerThan } from '@/lib/utils/time'

const SNOOZE_DURATION_MS = HOUR_MS

type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>

export interface SilenceConditions extends QuietHours, Pick<Settings, 'snoozedAt'> {
  isTravelling: boolean
}

/** Why a remark of `kind` must not be spoken now, or null when it may be. */
export function getSilenceReason(
  clock: Clock,
  conditions: SilenceConditions,
  kind: RemarkKind
): UnspokenReason | null {
  if (isInQuietHours(clock, conditions)) return 'quietHours'
  const isSensorKind = SENSOR_DETECTOR_KINDS.some((sensorKind) => sensorKind === kind)
  const isSnoozed = getSnoozeEndMs(clock, conditions.snoozedAt) !== null
  if (isSnoozed && (isSensorKind || kind === 'placeExit')) return 'snoozed'
  return conditions.isTravelling && isSensorKind ? 'travelling' : null
}

/** The interval includes `quietStart`, excludes `quietEnd`, and may span midnight. */
export function isInQuietHours(clock: Clock, { quietStart, quietEnd }: QuietHours): boolean {
  if (quietStart === null || quietEnd === null) return false
  const minuteOfDay = getLocalMinuteOfDay(clock)
  return quietStart <= quietEnd
    ? minuteOfDay >= quietStart && minuteOfDay < quietEnd
    : minuteOfDay >= quietStart || minuteOfDay < quietEnd
}

/** The epoch time at which the running snooze ends, or null when none is running. */
export function getSnoozeEndMs(clock: Clock, snoozedAt: number | null): number | null {
  if (snoozedAt === null || !isYoungerThan(clock, snoozedAt, SNOOZE_DURATION_MS)) return null
  return snoozedAt + SNOOZE_DURATION_MS
}
