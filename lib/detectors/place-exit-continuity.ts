import type { LocationFix } from '@/lib/device/location'
import { computeDisplacement } from '@/lib/location/geodesy'
import { computeElapsedS, reportsMovement } from '@/lib/location/kinematics'
import { SECOND_MS } from '@/lib/utils/time'

/** A jump is accepted when this many fixes have agreed for this long. */
export const CONFIRMATION_FIX_COUNT = 3
export const CONFIRMATION_DURATION_MS = 30_000
/** Below the 30 m hysteresis, so that noise alone cannot cross it in one step. */
const STEP_TOLERANCE_M = 20
const MAX_OPEN_SKY_ACCURACY_M = 15

export interface ContinuityCheck {
  /** Returns whether movement explains `fix` and the fixes shortly before it. */
  addFix(fix: LocationFix): boolean
}

export function createContinuityCheck(): ContinuityCheck {
  let previousFix: LocationFix | null = null
  let earlierFix: LocationFix | null = null
  let remainingMs = 0
  let remainingFixCount = 0

  /** The part of the step to `fix` that neither its speed nor the preceding step explains. */
  function computeJumpM(fix: LocationFix): number {
    const speedMps = getCredibleSpeedMps(fix, previousFix)
    if (!previousFix) return speedMps > 0 ? 0 : Infinity
    const elapsedS = Math.max(0, computeElapsedS(previousFix, fix))
    const step = computeDisplacement(previousFix, fix)
    let unexplainedM = Math.hypot(step.eastM, step.northM) - 2 * speedMps * elapsedS
    if (earlierFix && earlierFix.epochMs < previousFix.epochMs) {
      const ratio = elapsedS / computeElapsedS(earlierFix, previousFix)
      const { eastM, northM } = computeDisplacement(earlierFix, previousFix)
      const residualM = Math.hypot(step.eastM - eastM * ratio, step.northM - northM * ratio)
      unexplainedM = Math.min(unexplainedM, residualM)
    }
    return unexplainedM - STEP_TOLERANCE_M
  }

  return {
    addFix(fix) {
      const jumpM = computeJumpM(fix)
      remainingMs -= Math.max(0, fix.epochMs - (previousFix ?? fix).epochMs)
      if (jumpM > 0) {
        // One second per metre: the time that a walker would need to cover the jump.
        remainingMs = Math.max(remainingMs, Math.min(CONFIRMATION_DURATION_MS, jumpM * SECOND_MS))
        remainingFixCount = CONFIRMATION_FIX_COUNT
      }
      remainingFixCount--
      earlierFix = previousFix
      previousFix = fix
      return remainingMs <= 0 && remainingFixCount <= 0
    },
  }
}

/** Indoors a receiver can report a false speed with a false position, so a weak fix needs support. */
function getCredibleSpeedMps(fix: LocationFix, previousFix: LocationFix | null): number {
  const isSupported =
    fix.accuracyM <= MAX_OPEN_SKY_ACCURACY_M ||
    (previousFix !== null && reportsMovement(previousFix))
  return isSupported && reportsMovement(fix) ? (fix.speedMps ?? 0) : 0
}
