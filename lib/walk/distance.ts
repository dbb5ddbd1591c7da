import type { LocationFix } from '@/lib/device/location'
import { computeDistanceM } from '@/lib/location/geodesy'

export interface DistanceFilter {
  /** Returns the metres that `fix` adds to the distance walked; never negative. */
  addFix(fix: LocationFix): number
}

/** One filter measures one uninterrupted stretch: create another after a pause. */
export function createDistanceFilter(): DistanceFilter {
  let previousFix: LocationFix | null = null
  return {
    addFix(fix) {
      if (fix.accuracyM > 50) return 0
      const distanceM = previousFix ? computeDistanceM(previousFix, fix) : 0
      previousFix = fix
      return distanceM
    },
  }
}
