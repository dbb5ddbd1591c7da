import { MAX_PLACE_ACCURACY_M } from '@/lib/detectors/place-exit'
import type { Clock } from '@/lib/device/clock'
import type { LocationFix } from '@/lib/device/location'
import type { PermissionStatus } from '@/lib/device/permissions'
import { getPermissionBlocker, type PermissionBlocker } from '@/lib/location/blockers'
import type { Settings } from '@/lib/settings'
import { isYoungerThan, MINUTE_MS } from '@/lib/utils/time'

/** Two intervals of the balanced location rate. */
const MAX_CURRENT_FIX_AGE_MS = 2 * MINUTE_MS

export type ExitBlocker = PermissionBlocker | 'monitoringOff' | 'detectorOff'

/** The setting or permission that stops exit detection, or null when it runs. */
export function getExitBlocker(
  { monitoring, placeExitOn }: Settings,
  locationStatus: PermissionStatus
): ExitBlocker | null {
  if (!monitoring) return 'monitoringOff'
  return placeExitOn ? getPermissionBlocker(locationStatus) : 'detectorOff'
}

/** Whether `fix` is recent and accurate enough to say where the user is now. */
export function isCurrentFix(clock: Clock, fix: LocationFix | null): fix is LocationFix {
  if (!fix || fix.accuracyM > MAX_PLACE_ACCURACY_M) return false
  return isYoungerThan(clock, fix.epochMs, MAX_CURRENT_FIX_AGE_MS)
}
