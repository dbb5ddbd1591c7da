import {
  computeOrderStatistics,
  computeSlope,
  type SampleWindow,
} from '@/lib/detectors/sample-window'

/** The history from which the approach speed is measured. */
export const APPROACH_WINDOW_MS = 30_000
const MIN_DWELL_MS = 5000
/** Keeps the remark within 10 s of arrival. */
const USUAL_MAX_DWELL_MS = 9000
export const MAX_DWELL_MS = 15_000
/** Covers a phone barometer's noise and the reach of an arm. */
const TOLERANCE_M = 1
/** For a noisier barometer, the tolerance in mean differences between consecutive samples. */
const NOISE_TOLERANCE_FACTOR = 3.5
const MAX_SETTLED_TREND_M = 0.4
/** The trend that a climb which is still under way must be given time to show. */
const CLIMBING_TREND_M = 1.2

interface Plateau {
  altitudeM: number
  /** False while the altitude still creeps within the tolerance. */
  isSettled: boolean
}

/** Returns the level that the newest samples have held for the dwell time, or null. */
export function findPlateau(
  window: SampleWindow,
  tripStartMs: number,
  noiseM: number
): Plateau | null {
  const { timestampsMs, values } = window
  const lastIndex = values.length - 1
  const latestMs = timestampsMs[lastIndex]

  let index = window.startIndex
  while (timestampsMs[index] < tripStartMs) index++
  const approachMs = latestMs - MIN_DWELL_MS - timestampsMs[index]
  if (approachMs < 0) return null
  const approachM = Math.max(TOLERANCE_M, Math.abs(values[lastIndex] - values[index]))
  const dwellStartMs = latestMs - computeDwellMs(approachMs / approachM)
  while (timestampsMs[index] < dwellStartMs && latestMs - timestampsMs[index + 1] >= MIN_DWELL_MS) {
    index++
  }

  const { min, median, max } = computeOrderStatistics(window, index)
  const toleranceM = Math.max(TOLERANCE_M, NOISE_TOLERANCE_FACTOR * noiseM)
  if (max - median > toleranceM || median - min > toleranceM) return null
  const trendM = computeSlope(window, index) * (latestMs - timestampsMs[index])
  return { altitudeM: median, isSettled: Math.abs(trendM) <= MAX_SETTLED_TREND_M }
}

/** 5 s plus the time to cross the tolerance, or longer where a climb could pass for a stop. */
function computeDwellMs(paceMsPerM: number): number {
  return Math.max(
    Math.min(USUAL_MAX_DWELL_MS, MIN_DWELL_MS + TOLERANCE_M * paceMsPerM),
    Math.min(MAX_DWELL_MS, CLIMBING_TREND_M * paceMsPerM)
  )
}
