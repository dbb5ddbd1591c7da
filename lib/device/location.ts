import type { Unsubscribe } from '@/lib/utils/emitter'

export interface Coordinates {
  lat: number
  lon: number
}

/** A value that the platform does not know is null. */
export interface LocationFix extends Coordinates {
  /** Wall-clock time of the measurement. */
  epochMs: number
  accuracyM: number
  altitudeM: number | null
  speedMps: number | null
  courseDeg: number | null
}

/**
 * - `walk`: every second at best accuracy.
 * - `nearPlace`: high accuracy; every 2 s in the foreground and 15 s in the Android background.
 * - `balanced`: balanced accuracy, about every 60 s.
 */
export type LocationProfile = 'walk' | 'nearPlace' | 'balanced'

/** No method prompts for permission; callers check it first. Fixes are unvalidated. */
export interface LocationService {
  /** False when location is switched off for the whole device. */
  isEnabled(): Promise<boolean>
  /** Starts or changes updates, in the foreground and the background. `null` stops them. */
  setProfile(profile: LocationProfile | null): Promise<void>
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe
  /** The platform's cached fix, of any age. */
  getLastKnownFix(): Promise<LocationFix | null>
}
