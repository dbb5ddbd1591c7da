import type { LocationFix } from '@/lib/device/location'
import { computeDistanceM } from '@/lib/location/geodesy'
import { SECOND_MS } from '@/lib/utils/time'

const MIN_WALKING_SPEED_MPS = 0.5

/** A receiver measures speed by Doppler shift, independently of its position error. */
export function reportsMovement({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps >= MIN_WALKING_SPEED_MPS
}

/** Negative when the clock was set back between the fixes. */
export function computeElapsedS(from: LocationFix, to: LocationFix): number {
  return (to.epochMs - from.epochMs) / SECOND_MS
}

/** The part of the distance between two fixes that their stated accuracy cannot explain. */
export function computeMinDistanceM(from: LocationFix, to: LocationFix): number {
  return Math.max(0, computeDistanceM(from, to) - from.accuracyM - to.accuracyM)
}

/** The lowest speed that is consistent with both fixes; 0 across a backward clock change. */
export function computeMinSpeedMps(from: LocationFix, to: LocationFix): number {
  const elapsedS = computeElapsedS(from, to)
  return elapsedS > 0 ? computeMinDistanceM(from, to) / elapsedS : 0
}
