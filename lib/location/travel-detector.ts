import type { LocationFix } from '@/lib/device/location'
import { computeElapsedS, computeMinSpeedMps } from '@/lib/location/kinematics'

const TRAVEL_SPEED_MPS = 7
const MAX_SPEED_ACCURACY_M = 100
/** Above what a road or rail vehicle achieves. */
const MAX_ACCELERATION_MPS2 = 5

export interface TravelDetector {
  /** Returns whether `fix` shows a speed above 7 m/s that is not a position error. */
  addFix(fix: LocationFix): boolean
}

export function createTravelDetector(): TravelDetector {
  let previousFix: LocationFix | null = null
  let earlierFix: LocationFix | null = null

  function isFastFix(fix: LocationFix): boolean {
    // A receiver may report a missing speed as 0, so only a positive value is a measurement.
    if (fix.speedMps && fix.accuracyM <= MAX_SPEED_ACCURACY_M) {
      return fix.speedMps > TRAVEL_SPEED_MPS && !contradictsSpeed(previousFix, fix, fix.speedMps)
    }
    if (!previousFix || !earlierFix) return false
    // An outlier gives two fast steps with no net displacement; a position shift gives only one.
    const slowestMps = Math.min(
      computeMinSpeedMps(earlierFix, previousFix),
      computeMinSpeedMps(previousFix, fix),
      computeMinSpeedMps(earlierFix, fix)
    )
    return slowestMps > TRAVEL_SPEED_MPS
  }

  return {
    addFix(fix) {
      const isFast = isFastFix(fix)
      earlierFix = previousFix
      previousFix = fix
      return isFast
    },
  }
}

function contradictsSpeed(
  previousFix: LocationFix | null,
  fix: LocationFix,
  speedMps: number
): boolean {
  if (!previousFix) return false
  const speedGainMps = speedMps - (previousFix.speedMps ?? 0)
  return (
    speedGainMps > MAX_ACCELERATION_MPS2 * computeElapsedS(previousFix, fix) ||
    computeMinSpeedMps(previousFix, fix) > 2 * Math.max(speedMps, previousFix.speedMps ?? 0)
  )
}
