import type { LocationFix } from '@/lib/device/location'
import { computeDistanceM } from '@/lib/location/geodesy'
import { computeElapsedS } from '@/lib/location/kinematics'

export const MAX_WALK_ACCURACY_M = 50
export const MAX_RUNNING_SPEED_MPS = 7
/** The straight line across a longer interval without fixes is not counted. */
const MAX_GAP_S = 90
/** The same limit, when fixes did arrive but were too inaccurate. */
const MAX_INACCURATE_GAP_S = 10

/** Two consecutive fixes of a continuous track. */
export interface TrackStep {
  from: LocationFix
  to: LocationFix
  elapsedS: number
}

export interface DistanceGate {
  /** After a discontinuity, `from` is not the `to` of the previous step. */
  addFix(fix: LocationFix): TrackStep | null
}

/** Removes inaccurate fixes and outliers, and breaks the track at gaps and position shifts. */
export function createDistanceGate(): DistanceGate {
  let acceptedFix: LocationFix | null = null
  let jumpedFix: LocationFix | null = null
  let maxGapS = MAX_GAP_S

  function isContinuous(from: LocationFix, to: LocationFix): boolean {
    const elapsedS = computeElapsedS(from, to)
    const maxSpeedMps = Math.max(MAX_RUNNING_SPEED_MPS, 2 * (from.speedMps ?? 0))
    const maxDistanceM = to.accuracyM + maxSpeedMps * elapsedS
    return elapsedS > 0 && elapsedS <= maxGapS && computeDistanceM(from, to) <= maxDistanceM
  }

  return {
    addFix(fix) {
      if (fix.accuracyM > MAX_WALK_ACCURACY_M) {
        maxGapS = MAX_INACCURATE_GAP_S
        return null
      }
      const from = [acceptedFix, jumpedFix].find((origin) => origin && isContinuous(origin, fix))
      if (from) acceptedFix = fix
      else if (maxGapS !== MAX_GAP_S) acceptedFix = null
      jumpedFix = from ? null : fix
      maxGapS = MAX_GAP_S
      return from ? { from, to: fix, elapsedS: computeElapsedS(from, fix) } : null
    },
  }
}
