import {
  computeDotProduct,
  computeFilterGain,
  computeMagnitude,
  type Vector,
} from '@/lib/detectors/math'

/** Passes a hand's 2–8 Hz and attenuates the ringing of a heel strike. */
const SMOOTHING_TIME_CONSTANT_MS = 25
const MIN_STROKE_G = 0.9
/** 214 cycles a minute, above a runner's cadence. */
const MAX_VERTICAL_CYCLE_MS = 280
/** 109 cycles a minute. A runner's arm or leg swings to and fro only once in two steps. */
const MAX_HORIZONTAL_CYCLE_MS = 550
/** Above the braking and the push of each step. */
const MIN_HORIZONTAL_STROKE_G = 1.5
/** The ringing of one impact dies away within four strokes. */
const MIN_STROKE_COUNT = 7

/** Recognises forceful reversals of direction that follow each other faster than any gait. */
export interface StrokeTracker {
  /** Returns whether the phone is oscillating. */
  addSample(acceleration: Vector, gravity: Vector, intervalMs: number): boolean
}

export function createStrokeTracker(): StrokeTracker {
  const linear: Vector = { x: 0, y: 0, z: 0 }
  /** The strongest linear acceleration of the current stroke. */
  const peak: Vector = { x: 0, y: 0, z: 0 }
  let peakG = 0
  let maxCycleMs = 0
  let previousMaxCycleMs = 0
  let strokeCount = 0
  let strokeAgeMs = 0
  let previousStrokeMs = 0

  return {
    addSample(acceleration, gravity, intervalMs) {
      const gain = computeFilterGain(intervalMs, SMOOTHING_TIME_CONSTANT_MS)
      const x = (linear.x += gain * (acceleration.x - gravity.x - linear.x))
      const y = (linear.y += gain * (acceleration.y - gravity.y - linear.y))
      const z = (linear.z += gain * (acceleration.z - gravity.z - linear.z))
      const linearG = Math.sqrt(x * x + y * y + z * z)
      strokeAgeMs += intervalMs
      if (strokeAgeMs > maxCycleMs) strokeCount = 0
      if (linearG <= MIN_STROKE_G) return strokeCount >= MIN_STROKE_COUNT

      const isReversal = x * peak.x + y * peak.y + z * peak.z < -MIN_STROKE_G * peakG
      if (isReversal || strokeCount === 0) {
        const isTooSlow = previousStrokeMs + strokeAgeMs > Math.min(previousMaxCycleMs, maxCycleMs)
        strokeCount = strokeCount > 1 && isTooSlow ? 2 : strokeCount + 1
        previousMaxCycleMs = maxCycleMs
        previousStrokeMs = strokeAgeMs
        strokeAgeMs = peakG = 0
      }
      if (linearG > peakG) {
        Object.assign(peak, linear)
        peakG = linearG
        maxCycleMs = getMaxCycleMs(peak, gravity)
      }
      return strokeCount >= MIN_STROKE_COUNT
    },
  }
}

function getMaxCycleMs(stroke: Vector, gravity: Vector): number {
  const verticalG = computeDotProduct(stroke, gravity) / computeMagnitude(gravity)
  const isHorizontal = computeMagnitude(stroke) > Math.hypot(verticalG, MIN_HORIZONTAL_STROKE_G)
  return isHorizontal ? MAX_HORIZONTAL_CYCLE_MS : MAX_VERTICAL_CYCLE_MS
}
