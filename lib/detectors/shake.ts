import type { ShakeEvent } from '@/lib/detectors/events'
import {
  computeFilterGain,
  computeMagnitude,
  interpolateVector,
  type Vector,
} from '@/lib/detectors/math'
import { createGaitTracker, STRIDE_MS } from '@/lib/detectors/shake-gait'
import { createStrokeCounter } from '@/lib/detectors/shake-strokes'
import type { CooldownDetector } from '@/lib/detectors/types'
import type { VectorSample } from '@/lib/device/sensors'

export const SHAKE_COOLDOWN_MS = 30_000
const MAX_SAMPLE_INTERVAL_MS = 2000
const GRAVITY_TIME_CONSTANT_MS = 1000
/** The footfalls of one gait differ by less than this factor. */
const JOLT_RATIO = 1.8
/** Impacts that keep recurring for this long are the start of a gait. */
const GAIT_ONSET_MS = 3500
const MIN_STROKE_COUNT = 5
const MIN_STROKE_COUNT_IN_HARD_GAIT = 16
/** From the last impact of a fall until rest is recognised. */
const MAX_FALL_SETTLING_MS = 2500
/** The cosine of 50°. */
const MAX_FALL_TILT_COSINE = 0.64

/** A run of samples over the threshold that is not classified yet, or waits for the cooldown. */
interface Candidate {
  startMs: number
  peakG: number
  /** The last sample within `JOLT_RATIO` of `peakG`. */
  lastImpactMs: number
  isConfirmed: boolean
}

/** Fires when the magnitude exceeds the threshold, unless the peak is a footfall. */
export function createShakeDetector(
  initialThresholdG: number
): CooldownDetector<VectorSample, ShakeEvent> {
  const gravity: Vector = { x: 0, y: 0, z: 0 }
  /** The last peak over the threshold, footfalls included. */
  const impact = { timestampMs: -Infinity, peakG: 0, gravity: { ...gravity } }
  let gait = createGaitTracker()
  let strokes = createStrokeCounter()
  let candidate: Candidate | null = null
  let thresholdG = initialThresholdG
  let previousMs = -Infinity
  // Classification takes a varying time, so the cooldown separates both onsets and events.
  let nextOnsetMs = -Infinity
  let nextEventMs = -Infinity

  function resetMotion(sample: VectorSample): void {
    interpolateVector(gravity, sample, 1)
    const scale = Math.max(1, computeMagnitude(sample))
    gravity.x /= scale
    gravity.y /= scale
    gravity.z /= scale
    gait = createGaitTracker()
    strokes = createStrokeCounter()
    candidate = null
    impact.timestampMs = -Infinity
  }

  function recordImpact(magnitudeG: number, strokeCount: number): void {
    const isSameImpact = previousMs - impact.timestampMs < STRIDE_MS / 4
    impact.peakG = isSameImpact ? Math.max(impact.peakG, magnitudeG) : magnitudeG
    impact.timestampMs = previousMs
    if (!isSameImpact) Object.assign(impact.gravity, gravity)
    const footfallG = gait.getFootfallG()
    const isJolt = magnitudeG > JOLT_RATIO * footfallG
    const isHardGait = !isJolt && footfallG > 2
    const isShake = strokeCount >= (isHardGait ? MIN_STROKE_COUNT_IN_HARD_GAIT : MIN_STROKE_COUNT)
    if (isJolt || isShake) openCandidate(isShake)
  }

  function openCandidate(isConfirmed: boolean): void {
    const { timestampMs, peakG } = impact
    candidate ??= { startMs: timestampMs, lastImpactMs: timestampMs, peakG, isConfirmed }
    candidate.isConfirmed ||= isConfirmed
  }

  function detectFall(sample: VectorSample): void {
    const { x, y, z } = impact.gravity
    const dotProduct = x * sample.x + y * sample.y + z * sample.z
    const limit = MAX_FALL_TILT_COSINE * computeMagnitude(impact.gravity) * computeMagnitude(sample)
    if (dotProduct < limit) openCandidate(true)
  }

  function classifyCandidate(
    current: Candidate,
    magnitudeG: number,
    isAtRest: boolean
  ): ShakeEvent | null {
    current.peakG = Math.max(current.peakG, magnitudeG)
    if (magnitudeG * JOLT_RATIO >= current.peakG) current.lastImpactMs = previousMs
    current.isConfirmed ||= isAtRest || previousMs - current.lastImpactMs > STRIDE_MS
    if (!current.isConfirmed) {
      const isFootfall = current.peakG <= JOLT_RATIO * gait.getFootfallG()
      if (isFootfall && current.lastImpactMs - current.startMs >= GAIT_ONSET_MS) candidate = null
      return null
    }
    if (previousMs < nextEventMs) return null
    nextEventMs = previousMs + SHAKE_COOLDOWN_MS
    startCooldown(current.startMs, SHAKE_COOLDOWN_MS)
    return { kind: 'shake', peakG: current.peakG }
  }

  function startCooldown(timestampMs: number, remainingMs: number): void {
    if (remainingMs <= 0) return
    nextOnsetMs = Math.max(nextOnsetMs, timestampMs + remainingMs)
    candidate = null
    impact.timestampMs = -Infinity
  }

  return {
    startCooldown,
    setThreshold: (threshold) => void (thresholdG = threshold),
    addSample(sample) {
      const { timestampMs } = sample
      const isAfterGap = timestampMs - previousMs > MAX_SAMPLE_INTERVAL_MS
      const intervalMs = isAfterGap ? 0 : timestampMs - previousMs
      previousMs = timestampMs
      if (isAfterGap) resetMotion(sample)

      const magnitudeG = computeMagnitude(sample)
      interpolateVector(gravity, sample, computeFilterGain(intervalMs, GRAVITY_TIME_CONSTANT_MS))
      const strokeCount = strokes.addSample(sample, gravity, intervalMs)
      const isAtRest = gait.addSample(magnitudeG, intervalMs)
      if (timestampMs < nextOnsetMs) return null
      if (magnitudeG > thresholdG) recordImpact(magnitudeG, strokeCount)
      if (isAtRest && timestampMs - impact.timestampMs <= MAX_FALL_SETTLING_MS) detectFall(sample)
      return candidate && classifyCandidate(candidate, magnitudeG, isAtRest)
    },
  }
}
