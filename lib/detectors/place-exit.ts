import type { Place } from '@/db/places'
import {
  CONFIRMATION_DURATION_MS,
  CONFIRMATION_FIX_COUNT,
  createContinuityCheck,
} from '@/lib/detectors/place-exit-continuity'
import type { LocationFix } from '@/lib/device/location'
import { computeDistanceM, METRES_PER_DEGREE } from '@/lib/location/geodesy'
import { MINUTE_MS } from '@/lib/utils/time'

export const MAX_PLACE_ACCURACY_M = 100
export const EXIT_MARGIN_M = 30
const COOLDOWN_MS = 10 * MINUTE_MS
/** An exit that is first seen this far away, this long after the last fix inside, is silent. */
const STALE_EXIT_DISTANCE_M = 1000
const STALE_EXIT_AGE_MS = 30 * MINUTE_MS
/** How far `Place.lastInsideAt` may lag, which avoids a write per fix. */
const LAST_INSIDE_RESOLUTION_MS = 5 * MINUTE_MS
const NEAR_MARGIN_M = 200

/** A run of fixes on the other side of a place's boundary that began with a position jump. */
interface PendingCrossing {
  startedAt: number
  fixCount: number
}

/** Keyed by place id. */
export type PendingCrossings = Record<string, PendingCrossing>

interface PlaceExitResult {
  /** New versions of the places whose presence changed. */
  changedPlaces: Place[]
  /** The exits to announce. */
  exitedPlaces: Place[]
  pendingCrossings: PendingCrossings
  isNearPlace: boolean
}

export interface PlaceExitDetector {
  /** Returns null for a fix that is too inaccurate to use. */
  addFix(
    fix: LocationFix,
    places: readonly Place[],
    pendingCrossings: PendingCrossings
  ): PlaceExitResult | null
}

export function createPlaceExitDetector(): PlaceExitDetector {
  const continuity = createContinuityCheck()
  const exactInsideTimes = new Map<string, number>()

  function recordInside(place: Place, fix: LocationFix, result: PlaceExitResult): void {
    exactInsideTimes.set(place.id, fix.epochMs)
    const isCurrent = isWithinDuration(place.lastInsideAt, fix, LAST_INSIDE_RESOLUTION_MS)
    if (place.insideState === 'inside' && isCurrent) return
    result.changedPlaces.push({ ...place, insideState: 'inside', lastInsideAt: fix.epochMs })
  }

  function recordOutside(place: Place, fix: LocationFix, result: PlaceExitResult): void {
    if (place.insideState === 'outside') return
    const lastInsideAt = exactInsideTimes.get(place.id) ?? place.lastInsideAt
    const isStale =
      computeDistanceM(place, fix) > STALE_EXIT_DISTANCE_M &&
      !isWithinDuration(lastInsideAt, fix, STALE_EXIT_AGE_MS)
    const isAnnounced =
      place.insideState === 'inside' &&
      !isStale &&
      !isWithinDuration(place.lastExitAt, fix, COOLDOWN_MS)
    const lastExitAt = isAnnounced ? fix.epochMs : place.lastExitAt
    result.changedPlaces.push({ ...place, insideState: 'outside', lastInsideAt, lastExitAt })
    if (isAnnounced) result.exitedPlaces.push(place)
    exactInsideTimes.delete(place.id)
  }

  return {
    addFix(fix, places, pendingCrossings) {
      if (fix.accuracyM > MAX_PLACE_ACCURACY_M) return null
      const isContinuous = continuity.addFix(fix)
      const result: PlaceExitResult = {
        changedPlaces: [],
        exitedPlaces: [],
        pendingCrossings: {},
        isNearPlace: false,
      }
      for (const place of places) {
        if (place.insideState === 'outside' && !isWithinNearRange(place, fix)) continue
        result.isNearPlace = true
        const insideState = classifyFix(place, fix)
        if (insideState !== place.insideState && place.insideState !== 'unknown' && !isContinuous) {
          const crossing = extendCrossing(pendingCrossings[place.id], fix)
          if (crossing) {
            result.pendingCrossings[place.id] = crossing
            continue
          }
        }
        if (insideState === 'inside') recordInside(place, fix, result)
        if (insideState === 'outside') recordOutside(place, fix, result)
      }
      return result
    },
  }
}

/** Between the radius and the exit margin, the place keeps its state. */
export function classifyFix(place: Place, fix: LocationFix): Place['insideState'] {
  const distanceM = computeDistanceM(place, fix)
  if (distanceM <= place.radiusM) return 'inside'
  const marginM = Math.max(EXIT_MARGIN_M, fix.accuracyM)
  return distanceM > place.radiusM + marginM ? 'outside' : place.insideState
}

/** Returns null once `fix` confirms the crossing. */
function extendCrossing(
  crossing: PendingCrossing | undefined,
  fix: LocationFix
): PendingCrossing | null {
  if (!crossing) return { startedAt: fix.epochMs, fixCount: 1 }
  if (crossing.fixCount + 1 < CONFIRMATION_FIX_COUNT) {
    return { ...crossing, fixCount: crossing.fixCount + 1 }
  }
  return isWithinDuration(crossing.startedAt, fix, CONFIRMATION_DURATION_MS) ? crossing : null
}

/** The latitude test rejects most places without trigonometry. */
function isWithinNearRange(place: Place, fix: LocationFix): boolean {
  const rangeM = place.radiusM + NEAR_MARGIN_M
  const northM = Math.abs(place.lat - fix.lat) * METRES_PER_DEGREE
  return northM <= rangeM && computeDistanceM(place, fix) <= rangeM
}

/** A time later than `fix` comes from a clock change and counts as expired. */
function isWithinDuration(epochMs: number | null, fix: LocationFix, durationMs: number): boolean {
  return epochMs !== null && epochMs <= fix.epochMs && fix.epochMs - epochMs < durationMs
}
