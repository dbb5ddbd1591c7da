import type { ShakeEvent } from '@/lib/detectors/events'
import {
  computeFilterGain,
  computeMagnitude,
  exceedsAngle,
  interpolateVector,
  type Vector,
} from '@/lib/detectors/math'
import { classifyBurst, createBurst, type Burst } from '@/lib/detectors/shake-burst'
import { createGaitTracker, isJolt } from '@/lib/detectors/shake-gait'
import { createStrokeTracker } from '@/lib/detectors/shake-strokes'
import type { CooldownDetector } from '@/lib/detectors/types'
import type { VectorSample } from '@/lib/device/sensors'

export const SHAKE_COOLDOWN_MS = 30_000
const MAX_SAMPLE_INTERVAL_MS = 2000
const GRAVITY_TIME_CONSTANT_MS = 1000
/** Samples over the threshold that are closer together than this belong to one impact. */
const IMPACT_SEPARATION_MS = 300
/** From the last impact of a fall until rest is recognised. */
const MAX_FALL_SETTLING_MS = 2500
/** 60°, twice as far as a thigh swings from the vertical. */
const OFF_AXIS_COSINE = 0.5
/** Closer to free fall, the direction of the acceleration is mostly noise. */
const MAX_WEIGHTLESS_G = 0.5
/** A gait averages 1 g, plus the centripetal acceleration of a swinging limb. */
const MAX_GAIT_MEAN_G = 2.5

/** Fires when the magnitude exceeds the threshold, unless the peak is a footfall. */
export function createShakeDetector(
  initialThresholdG: number
): CooldownDetector<VectorSample, ShakeEvent> {
  let gravity: Vector = { x: 0, y: 0, z: 0 }
  /** The last peak over the threshold, footfalls included, and the direction of gravity before it. */
  const impact = { timestampMs: -Infinity, peakG: 0, gravity: { ...gravity } }
  let gait = createGaitTracker()
  let strokes = createStrokeTracker()
  let burst: Burst | null = null
  let thresholdG = initialThresholdG
  let latestMs = -Infinity
  let lastRestMs = -Infinity
  // A verdict takes a varying time, so the cooldown separates both the onsets and the events.
  let nextOnsetMs = -Infinity
  let nextEventMs = -Infinity

  function resetMotion(sample: VectorSample): void {
    const scale = Math.max(1, computeMagnitude(sample))
    gravity = { x: sample.x / scale, y: sample.y / scale, z: sample.z / scale }
    gait = createGaitTracker()
    strokes = createStrokeTracker()
    lastRestMs = -Infinity
    discardImpacts()
  }

  function discardImpacts(): void {
    burst = null
    impact.timestampMs = -Infinity
  }

  function recordImpact(magnitudeG: number, isOscillating: boolean): void {
    if (latestMs - impact.timestampMs > IMPACT_SEPARATION_MS) {
      impact.peakG = 0
      Object.assign(impact.gravity, gravity)
    }
    impact.timestampMs = latestMs
    impact.peakG = Math.max(impact.peakG, magnitudeG)
    if (isOscillating || isJolt(magnitudeG, gait.getFootfallG())) openBurst()
  }

  function openBurst(): void {
    burst ??= createBurst(impact.timestampMs, impact.peakG, lastRestMs)
  }

  /** A fall can be no harder than a footfall, but it leaves the phone lying at another angle. */
  function isAfterFall(restingSample: VectorSample): boolean {
    return (
      latestMs - impact.timestampMs <= MAX_FALL_SETTLING_MS &&
      exceedsAngle(restingSample, impact.gravity, OFF_AXIS_COSINE)
    )
  }

  function resolveBurst({ verdict, startMs, peakG }: Burst): ShakeEvent | null {
    if (verdict === 'gait') burst = null
    if (verdict !== 'shake' || latestMs < nextEventMs) return null
    nextEventMs = latestMs + SHAKE_COOLDOWN_MS
    startCooldown(startMs, SHAKE_COOLDOWN_MS)
    return { kind: 'shake', peakG }
  }

  function startCooldown(timestampMs: number, remainingMs: number): void {
    if (remainingMs <= 0) return
    nextOnsetMs = Math.max(nextOnsetMs, timestampMs + remainingMs)
    discardImpacts()
  }

  return {
    startCooldown,
    setThreshold: (threshold) => void (thresholdG = threshold),
    getPendingEvent() {
      if (!burst || latestMs < nextEventMs || !isJolt(burst.peakG, gait.getFootfallG())) return null
      // Samples that began in mid-stride give nothing to compare the peak with.
      const hasHistory = Number.isFinite(lastRestMs) || gait.getFootfallG() > 0
      return hasHistory ? { kind: 'shake', peakG: burst.peakG } : null
    },
    addSample(sample) {
      const isAfterGap = sample.timestampMs - latestMs > MAX_SAMPLE_INTERVAL_MS
      const intervalMs = isAfterGap ? 0 : sample.timestampMs - latestMs
      latestMs = sample.timestampMs
      if (isAfterGap) resetMotion(sample)

      const magnitudeG = computeMagnitude(sample)
      interpolateVector(gravity, sample, computeFilterGain(intervalMs, GRAVITY_TIME_CONSTANT_MS))
      const isOscillating = strokes.addSample(sample, gravity, intervalMs)
      const isAtRest = gait.addSample(magnitudeG, intervalMs)
      if (isAtRest) lastRestMs = latestMs
      if (latestMs < nextOnsetMs) return null
      if (magnitudeG > thresholdG) recordImpact(magnitudeG, isOscillating)
      if (isAtRest && isAfterFall(sample)) openBurst()
      if (!burst) return null

      burst.peakG = Math.max(burst.peakG, magnitudeG)
      if (!isJolt(burst.peakG, magnitudeG)) burst.lastImpactMs = latestMs
      if (magnitudeG <= MAX_WEIGHTLESS_G) burst.weightlessDurationMs += intervalMs
      else if (exceedsAngle(sample, gravity, OFF_AXIS_COSINE)) burst.offAxisDurationMs += intervalMs
      const isSustainedLoad = computeMagnitude(gravity) > MAX_GAIT_MEAN_G
      if (isAtRest || isOscillating || isSustainedLoad) burst.verdict = 'shake'
      if (burst.verdict === 'undecided') {
        burst.verdict = classifyBurst(burst, latestMs, gait.getFootfallG())
      }
      return resolveBurst(burst)
    },
  }
}
