import { computeFilterGain } from '@/lib/detectors/math'
import { clampValue } from '@/lib/utils/numbers'

/** The baseline follows slow change with this lag, so that a change that reverses leaves it alone. */
const BASELINE_TIME_CONSTANT_MS = 120_000
/** The limit of the lag plus its mean: a lag that persists is weather, and is held to half of it. */
const MAX_BASELINE_LAG_M = 0.9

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
  /** The low-pass filtered slow change that the baseline has yet to follow. */
  meanLagM: number
}

export function createLevel(altitudeM: number, baselineM: number): Level {
  return { altitudeM, baselineM, heightM: altitudeM - baselineM, provisionalM: 0, meanLagM: 0 }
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
  const gain = computeFilterGain(intervalMs, BASELINE_TIME_CONSTANT_MS)
  const maxLagM = MAX_BASELINE_LAG_M - Math.abs(level.meanLagM)
  const remainingLagM = clampValue(lagM * (1 - gain), -maxLagM, maxLagM)
  level.baselineM += lagM - remainingLagM
  level.meanLagM += gain * (remainingLagM - level.meanLagM)
}
