import type { PermissionStatus } from '@/lib/device/permissions'
import { isPermitted } from '@/lib/permissions'
import type { Settings } from '@/lib/settings'

export type PermissionBlocker = 'locationDenied' | 'locationApproximate'
export type ExitBlocker = PermissionBlocker | 'monitoringOff' | 'detectorOff'

export function getPermissionBlocker(status: PermissionStatus): PermissionBlocker | null {
  if (status === 'approximate') return 'locationApproximate'
  return isPermitted(status) ? null : 'locationDenied'
}

/** The setting or permission that stops exit detection, or null when it runs. */
export function getExitBlocker(
  { monitoring, placeExitOn }: Settings,
  locationStatus: PermissionStatus
): ExitBlocker | null {
  if (!monitoring) return 'monitoringOff'
  return placeExitOn ? getPermissionBlocker(locationStatus) : 'detectorOff'
}
