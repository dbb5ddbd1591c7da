import { clampValue, computeFilterGain } from '@/lib/detectors/math'

/** The baseline follows slow change with this lag, so that a change that reverses leaves it alone. */
const BASELINE_TIME_CONSTANT_MS = 120_000
const MAX_BASELINE_LAG_M = 0.5

/** How a pressure altitude divides into weather and height. All values are in metres. */
export interface Level {
  /** The low-pass filtered pressure altitude of the phone. */
  altitudeM: number
  /** The pressure altitude of the reference. */
  baselineM: number
  /** The established height above the reference. */
  heightM: number
  /** The sum of fast changes too small to be a floor: half a flight, or a building's ventilation. */
  provisionalM: number
}

/** Attributes the change up to `altitudeM` to a change of height. */
export function applyHeightChange(level: Level, altitudeM: number): void {
  level.heightM += altitudeM - level.altitudeM
  level.altitudeM = altitudeM
}

/**
 * Attributes the change up to `altitudeM` to the weather. Change that undoes `provisionalM` cancels
 * it instead, so that fast steps with slow recoveries do not add up to a floor.
 */
export function applyDrift(level: Level, altitudeM: number, intervalMs: number): void {
  const offsetM = altitudeM - level.baselineM - level.heightM
  level.altitudeM = altitudeM
  level.provisionalM = clampValue(level.provisionalM, Math.min(0, offsetM), Math.max(0, offsetM))
  const lagM = offsetM - level.provisionalM
  const decayedLagM = lagM * (1 - computeFilterGain(intervalMs, BASELINE_TIME_CONSTANT_MS))
  level.baselineM += lagM - clampValue(decayedLagM, -MAX_BASELINE_LAG_M, MAX_BASELINE_LAG_M)
}
