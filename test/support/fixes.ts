import type { Place } from '@/db/places'
import { INITIAL_WORLD_STATE } from '@/dev/world/state'
import type { LocationFix } from '@/lib/device/location'
import { applyDisplacement } from '@/lib/location/geodesy'

export const ORIGIN = { lat: INITIAL_WORLD_STATE.lat, lon: INITIAL_WORLD_STATE.lon }

/** A 5 m fix without speed or course, `northM` from `ORIGIN`. */
export function createFix(epochMs: number, northM: number, fields: Partial<LocationFix> = {}) {
  return {
    ...applyDisplacement(ORIGIN, { eastM: 0, northM }),
    epochMs,
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
    courseDeg: null,
    ...fields,
  }
}

/** A 150 m place at `ORIGIN`, in state unknown. */
export function createPlace(fields: Partial<Place> = {}): Place {
  return {
    ...ORIGIN,
    id: 'home',
    name: 'Home',
    radiusM: 150,
    reminderText: '',
    createdAt: 0,
    insideState: 'unknown',
    lastInsideAt: null,
    lastExitAt: null,
    ...fields,
  }
}
