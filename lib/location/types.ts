import type { LocationFix, LocationProfile } from '@/lib/device/location'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Unsubscribe } from '@/lib/utils/emitter'

export interface LocationState {
  latestFix: LocationFix | null
  /** False when location is switched off for the whole device. */
  isEnabled: boolean
  /** True for 2 min after a fix faster than 7 m/s. */
  isTravelling: boolean
}

export interface FixRequest {
  maxAgeMs: number
  /** The request resolves as soon as a fix is at least this accurate. */
  targetAccuracyM: number
  timeoutMs: number
  /** Ends the request early, as the timeout does. */
  signal?: AbortSignal
  /** Called with each fix that is the best so far. */
  onProgress?(fix: LocationFix): void
}

/** The only user of `LocationService`: validates fixes and shares one stream between consumers. */
export interface LocationTracker extends RuntimeModule {
  store: ReadonlyStore<LocationState>
  /**
   * Delivers valid fixes in order. The service runs at the fastest profile that any subscriber
   * asks for, at least `balanced` while monitoring is on, and only while location is permitted.
   * `epochMs` decreases only when the clock has been set back.
   */
  subscribeToFixes(profile: LocationProfile, listener: (fix: LocationFix) => void): Unsubscribe
  /** At the timeout, resolves to the best fix seen, or null. Never prompts and never rejects. */
  requestFix(request: FixRequest): Promise<LocationFix | null>
  /** Takes the fixes of the background location task. */
  ingestFixes(fixes: readonly LocationFix[]): void
}
