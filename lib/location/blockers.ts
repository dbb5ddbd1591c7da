import type { PermissionStatus } from '@/lib/device/permissions'
import { isPermitted } from '@/lib/permissions'

export type PermissionBlocker = 'locationDenied' | 'locationApproximate'
export type LocationBlocker = PermissionBlocker | 'locationDisabled'

/** What prevents a precise fix, or null. `status` is that of `locationWhenInUse`. */
export function getLocationBlocker(
  status: PermissionStatus,
  isEnabled: boolean
): LocationBlocker | null {
  return getPermissionBlocker(status) ?? (isEnabled ? null : 'locationDisabled')
}

export function getPermissionBlocker(status: PermissionStatus): PermissionBlocker | null {
  if (status === 'approximate') return 'locationApproximate'
  return isPermitted(status) ? null : 'locationDenied'
}
