import type { Level } from '@/lib/detectors/floor-level'

/** 3 m a minute: faster than weather, slower than the slowest stair climb. */
export const MAX_DRIFT_M_PER_MS = 3 / 60_000
/** About four standard deviations of a phone barometer's noise. */
const ONSET_EXCESS_M = 0.6
/** Half the speed of the slowest climb, which best separates its start from a level signal. */
const MIN_LEAD_IN_M_PER_MS = 2 / 60_000
/** How long noise can hide the slowest climb's excess. It adds under 1 m of weather to a trip. */
const MAX_LEAD_IN_MS = 15_000

/** A one-sided CUSUM test for altitude change that is faster than drift. */
export interface OnsetTest {
  direction: 1 | -1
  /** The recent change in `direction`, less what drift could explain. */
  excessM: number
  /** The same sum against `MIN_LEAD_IN_M_PER_MS`, which noise returns to 0 less often. */
  leadInM: number
  /** When both sums were last 0, which is where a trip began however late it is recognised. */
  startMs: number
  startLevel: Level
}

export function createOnsetTest(direction: 1 | -1, startMs: number, level: Level): OnsetTest {
  return { direction, excessM: 0, leadInM: 0, startMs, startLevel: { ...level } }
}

/** Adds one sample's `changeM` and returns whether a trip is under way. */
export function updateOnsetTest(test: OnsetTest, changeM: number, intervalMs: number): boolean {
  const progressM = test.direction * changeM
  test.excessM = Math.max(0, test.excessM + progressM - MAX_DRIFT_M_PER_MS * intervalMs)
  test.leadInM = Math.max(0, test.leadInM + progressM - MIN_LEAD_IN_M_PER_MS * intervalMs)
  return test.excessM > ONSET_EXCESS_M
}

/** Records `level` as the start of a possible trip, unless one may already have started. */
export function updateOnsetStart(test: OnsetTest, timestampMs: number, level: Level): void {
  if (test.excessM > 0 || (test.leadInM > 0 && timestampMs - test.startMs < MAX_LEAD_IN_MS)) return
  test.leadInM = 0
  test.startMs = timestampMs
  Object.assign(test.startLevel, level)
}
