import { isJolt, STRIDE_MS } from '@/lib/detectors/shake-gait'

/** Impacts that keep recurring for this long are the start of a run. */
const RUN_ONSET_MS = 3000
/** A walk builds up gradually and, unlike a run or a vertical shake, is never weightless. */
const WALK_ONSET_MS = 1000
/** A slow shake and a run with a swinging phone look alike, but only the run goes on. */
const OFF_AXIS_GAIT_ONSET_MS = 10_000
/** The ground only pushes up, so a walk's acceleration seldom points far from the vertical. */
const MAX_GAIT_OFF_AXIS_FRACTION = 0.18
/** A run builds up over several steps; from rest, only a hand is off axis for this long at once. */
const MAX_ONSET_OFF_AXIS_MS = 300

/** Motion that began with a jolt, and may yet turn out to be the first steps of a harder gait. */
export interface Burst {
  verdict: 'undecided' | 'shake' | 'gait'
  startMs: number
  /** The phone was at rest less than one step before `startMs`. */
  isFromRest: boolean
  peakG: number
  /** The last sample that `peakG` is not well above. */
  lastImpactMs: number
  offAxisDurationMs: number
  weightlessDurationMs: number
}

export function createBurst(startMs: number, peakG: number, lastRestMs: number): Burst {
  return {
    verdict: 'undecided',
    startMs,
    isFromRest: startMs - lastRestMs < STRIDE_MS / 2,
    peakG,
    lastImpactMs: startMs,
    offAxisDurationMs: 0,
    weightlessDurationMs: 0,
  }
}

export function classifyBurst(
  burst: Burst,
  timestampMs: number,
  footfallG: number
): Burst['verdict'] {
  if (timestampMs - burst.lastImpactMs > STRIDE_MS) return 'shake'
  const durationMs = burst.lastImpactMs - burst.startMs
  const toleranceMs = MAX_GAIT_OFF_AXIS_FRACTION * durationMs
  const isOffAxis = burst.offAxisDurationMs > toleranceMs
  if (isOffAxis && burst.isFromRest && burst.offAxisDurationMs > MAX_ONSET_OFF_AXIS_MS) {
    return 'shake'
  }
  const isWalk = !burst.isFromRest && burst.weightlessDurationMs <= toleranceMs
  const onsetMs = isOffAxis ? OFF_AXIS_GAIT_ONSET_MS : isWalk ? WALK_ONSET_MS : RUN_ONSET_MS
  return durationMs >= onsetMs && !isJolt(burst.peakG, footfallG) ? 'gait' : 'undecided'
}
