/** In the order in which first run requests them. */
export const PERMISSION_NAMES = [
  'motion',
  'locationWhenInUse',
  'locationAlways',
  'microphone',
  'speechRecognition',
  'camera',
  'notifications',
] as const

export type PermissionName = (typeof PERMISSION_NAMES)[number]

/**
 * - `approximate`: location is granted with reduced accuracy (`locationWhenInUse` only).
 * - `denied`: refused, and the system will prompt again.
 * - `blocked`: refused, and only the system settings can change it.
 * - `notApplicable`: the platform has no such permission, so it restricts nothing.
 */
export type PermissionStatus =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked' | 'notApplicable'

export interface PermissionService {
  /** Never prompts. */
  getStatus(name: PermissionName): Promise<PermissionStatus>
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  openSystemSettings(): Promise<void>
}
