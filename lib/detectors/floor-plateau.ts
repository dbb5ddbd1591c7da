import {
  computeOrderStatistics,
  computeSlope,
  type SampleWindow,
} from '@/lib/detectors/sample-window'

/** The history from which the approach speed is measured. */
export const APPROACH_WINDOW_MS = 20_000
export const MAX_DWELL_MS = 15_000
const MIN_DWELL_MS = 5000
/** Covers barometer noise and the reach of an arm. */
const TOLERANCE_M = 1

export interface Plateau {
  altitudeM: number
  /** The fitted change from the first sample of the plateau to the last. */
  trendM: number
}

/**
 * Returns the level that the newest samples have held for the dwell time, or null. The dwell time
 * is 5 s plus the time that the approach takes to cross the tolerance, so that a slow climb is not
 * mistaken for a stop.
 */
export function findPlateau(window: SampleWindow, tripStartMs: number): Plateau | null {
  const { timestampsMs, values } = window
  const lastIndex = values.length - 1
  const getAgeMs = (index: number): number => timestampsMs[lastIndex] - timestampsMs[index]

  let index = window.startIndex
  while (timestampsMs[index] < tripStartMs) index++
  const approachMs = getAgeMs(index) - MIN_DWELL_MS
  if (approachMs < 0) return null
  const approachM = Math.max(TOLERANCE_M, Math.abs(values[lastIndex] - values[index]))
  const dwellMs = Math.min(MAX_DWELL_MS, MIN_DWELL_MS + (approachMs * TOLERANCE_M) / approachM)

  while (getAgeMs(index) > dwellMs && getAgeMs(index + 1) >= MIN_DWELL_MS) index++
  const { min, median, max } = computeOrderStatistics(window, index)
  if (max - median > TOLERANCE_M || median - min > TOLERANCE_M) return null
  return { altitudeM: median, trendM: computeSlope(window, index) * getAgeMs(index) }
}
