import { computeMagnitude, type Vector } from '@/lib/detectors/math'
import type { VectorSample } from '@/lib/device/sensors'
import { SECOND_MS } from '@/lib/utils/time'

const ESTIMATE_INTERVAL_MS = SECOND_MS
/** The median ignores a disturbance of the platform's calibration that lasts under 30 s. */
const ESTIMATE_COUNT = 61
/** A 10 s median lags such a ramp by 10 µT, which is half of the lowest magnet threshold. */
const OFFSET_DECAY_UT_PER_MS = 2 / SECOND_MS

interface BiasFilter {
  /** Takes simultaneous samples, whose difference is the platform's current bias estimate. */
  addPair(raw: VectorSample, calibrated: Vector): void
  /** Null before the first pair. */
  removeBias(raw: VectorSample): VectorSample | null
}

/**
 * Subtracts a slow median of the platform's bias estimates. When the median moves, as after a
 * magnetic case is fitted, the step in magnitude would read as a magnet. It is cancelled by a
 * decaying offset, which is a scalar so that rotating the phone does not modulate it.
 */
export function createBiasFilter(): BiasFilter {
  let estimates: Vector[] = []
  let bias: Vector | null = null
  let updatedAtMs = -Infinity
  let initialOffsetUT = 0

  function getOffsetUT(timestampMs: number): number {
    const decayUT = (timestampMs - updatedAtMs) * OFFSET_DECAY_UT_PER_MS
    return Math.sign(initialOffsetUT) * Math.max(0, Math.abs(initialOffsetUT) - decayUT)
  }

  return {
    addPair(raw, calibrated) {
      if (raw.timestampMs - updatedAtMs < ESTIMATE_INTERVAL_MS) return
      const estimate = subtractVectors(raw, calibrated)
      estimates = bias
        ? [...estimates.slice(1), estimate]
        : new Array<Vector>(ESTIMATE_COUNT).fill(estimate)
      const previousBias = bias ?? estimate
      bias = computeMedianVector(estimates)
      const stepUT = computeDistance(raw, bias) - computeDistance(raw, previousBias)
      initialOffsetUT = getOffsetUT(raw.timestampMs) - stepUT
      updatedAtMs = raw.timestampMs
    },
    removeBias(raw) {
      if (!bias) return null
      const { x, y, z } = subtractVectors(raw, bias)
      const scale = Math.max(0, 1 + getOffsetUT(raw.timestampMs) / computeDistance(raw, bias))
      return { timestampMs: raw.timestampMs, x: x * scale, y: y * scale, z: z * scale }
    },
  }
}

function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y, z: left.z - right.z }
}

function computeDistance(from: Vector, to: Vector): number {
  return computeMagnitude(subtractVectors(from, to))
}

function computeMedianVector(vectors: readonly Vector[]): Vector {
  const computeAxisMedian = (axis: keyof Vector): number =>
    vectors.map((vector) => vector[axis]).sort((left, right) => left - right)[vectors.length >> 1]
  return { x: computeAxisMedian('x'), y: computeAxisMedian('y'), z: computeAxisMedian('z') }
}
