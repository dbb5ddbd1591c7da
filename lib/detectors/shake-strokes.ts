import { computeFilterGain, interpolateVector, type Vector } from '@/lib/detectors/math'

/** Passes a hand's 2–8 Hz and attenuates the ringing of a heel strike. */
const SMOOTHING_TIME_CONSTANT_MS = 25
/** Between footfalls a body accelerates downwards at 1 g at most; a hand can pull harder. */
const MIN_STROKE_G = 1.2
/** A limb that swings with the stride reverses less often than this. */
const MAX_STROKE_INTERVAL_MS = 280

/** Counts the consecutive forceful reversals of direction that make up a deliberate shake. */
export interface StrokeCounter {
  /** Returns the number of strokes in the current sequence. */
  addSample(acceleration: Vector, gravity: Vector, intervalMs: number): number
}

export function createStrokeCounter(): StrokeCounter {
  const linear: Vector = { x: 0, y: 0, z: 0 }
  /** The strongest linear acceleration of the current stroke. */
  const peak: Vector = { x: 0, y: 0, z: 0 }
  let peakG = 0
  let strokeAgeMs = 0
  let strokeCount = 0

  return {
    addSample(acceleration, gravity, intervalMs) {
      const gain = computeFilterGain(intervalMs, SMOOTHING_TIME_CONSTANT_MS)
      const x = (linear.x += gain * (acceleration.x - gravity.x - linear.x))
      const y = (linear.y += gain * (acceleration.y - gravity.y - linear.y))
      const z = (linear.z += gain * (acceleration.z - gravity.z - linear.z))
      const linearG = Math.sqrt(x * x + y * y + z * z)
      strokeAgeMs += intervalMs
      if (strokeAgeMs > MAX_STROKE_INTERVAL_MS) strokeCount = 0
      if (linearG <= MIN_STROKE_G) return strokeCount

      const isNewStroke =
        strokeCount === 0 || x * peak.x + y * peak.y + z * peak.z < -MIN_STROKE_G * peakG
      if (isNewStroke) {
        strokeCount++
        strokeAgeMs = 0
      }
      if (isNewStroke || linearG > peakG) {
        interpolateVector(peak, linear, 1)
        peakG = linearG
      }
      return strokeCount
    },
  }
}
