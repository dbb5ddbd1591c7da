import { PERMISSION_NAMES, type PermissionName } from '@/lib/device/permissions'
import type { SystemService } from '@/lib/device/system'
import { isPermitted, type PermissionStatuses } from '@/lib/permissions'

const DEPENDENT_FEATURES: Record<PermissionName, string[]> = {
  motion: ['floor changes', 'shakes', 'magnets', 'steps'],
  locationWhenInUse: ['heading', 'weather', 'place exits', 'walks'],
  locationAlways: ['place exits while Clamour is closed'],
  microphone: ['voice questions'],
  speechRecognition: ['voice questions'],
  camera: ['walks'],
  notifications: ['notifications'],
}
const PRECISE_LOCATION_FEATURES = ['place exits', 'walks']

/** The permissions that exist on this device. */
export function listApplicablePermissions(statuses: PermissionStatuses): PermissionName[] {
  return PERMISSION_NAMES.filter((name) => statuses[name] !== 'notApplicable')
}

/** The permissions that restrict a feature, approximate location included. */
export function listMissingPermissions(statuses: PermissionStatuses): PermissionName[] {
  return PERMISSION_NAMES.filter(
    (name) => !isPermitted(statuses[name]) || statuses[name] === 'approximate'
  )
}

/** The user-facing names of the features that `statuses` switch off, each once. */
export function listDisabledFeatures(statuses: PermissionStatuses): string[] {
  const missingNames = listMissingPermissions(statuses)
  const features = missingNames.flatMap((name) => {
    if (name === 'locationAlways' && missingNames.includes('locationWhenInUse')) return []
    return statuses[name] === 'approximate' ? PRECISE_LOCATION_FEATURES : DEPENDENT_FEATURES[name]
  })
  return [...new Set(features)]
}

/** iOS keeps the sensors running in the background only alongside location updates. */
export function isMonitoringForegroundOnly(
  statuses: PermissionStatuses,
  platform: SystemService['platform']
): boolean {
  return platform === 'ios' && !isPermitted(statuses.locationWhenInUse)
}
