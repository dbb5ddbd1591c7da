import type { Level } from '@/lib/detectors/floor-level'

/** 3 m a minute: faster than weather, slower than the slowest stair climb. */
export const MAX_DRIFT_M_PER_MS = 3 / 60_000
/** About four standard deviations of a phone barometer's noise. */
const ONSET_EXCESS_M = 0.6

/** A one-sided CUSUM test for altitude change that is faster than drift. */
export interface OnsetTest {
  direction: 1 | -1
  /** The change in `direction` since `startMs`, less what drift could explain. */
  excessM: number
  /** When `excessM` was last 0, which is where a trip began however late it is recognised. */
  startMs: number
  startLevel: Level
}

export function createOnsetTest(direction: 1 | -1, startMs: number, level: Level): OnsetTest {
  return { direction, excessM: 0, startMs, startLevel: { ...level } }
}

/** Adds one sample's `changeM` and returns whether a trip is under way. */
export function updateOnsetTest(test: OnsetTest, changeM: number, intervalMs: number): boolean {
  const excessM = test.excessM + test.direction * changeM - MAX_DRIFT_M_PER_MS * intervalMs
  test.excessM = Math.max(0, excessM)
  return excessM > ONSET_EXCESS_M
}

/** Records `level` as the start of a possible trip, unless one may already have started. */
export function updateOnsetStart(test: OnsetTest, timestampMs: number, level: Level): void {
  if (test.excessM > 0) return
  test.startMs = timestampMs
  Object.assign(test.startLevel, level)
}
