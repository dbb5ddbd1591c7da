import type { SensorName, SensorSamples, VectorSample } from '@/lib/device/sensors'

// The measuring ranges of phone sensors. NaN and sentinels such as -1 or 9999 fall outside them.
const MIN_PRESSURE_HPA = 260
const MAX_PRESSURE_HPA = 1260
const MAX_ACCELERATION_G = 64
const MAX_FIELD_UT = 5000
const MAX_STEP_COUNT = 1e8

/** How far a timestamp may run ahead of the earlier ones, relative to the time of delivery. */
const MAX_TIMESTAMP_LEAD_MS = 10_000
/** Timestamps that stay out of sequence for this long come from a sensor clock that has jumped. */
const RESYNCHRONIZATION_DELAY_MS = 2000

export const SAMPLE_VALIDATORS: { [Name in SensorName]: (sample: SensorSamples[Name]) => boolean } =
  {
    pressure: ({ pressureHpa }) =>
      pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA,
    acceleration: (sample) => isWithinRange(sample, MAX_ACCELERATION_G),
    // iOS reports a zero vector until the magnetometer is calibrated.
    magneticField: (sample) => isWithinRange(sample, MAX_FIELD_UT) && !isWithinRange(sample, 0),
    heading: ({ headingDeg }) => headingDeg >= 0 && headingDeg <= 360,
    steps: ({ stepCount }) => stepCount >= 0 && stepCount <= MAX_STEP_COUNT,
  }

/** `restarted` accepts the sample, but its timestamp is not after the last accepted one. */
type SequenceResult = 'accepted' | 'rejected' | 'restarted'

export function createSequenceValidator(): (timestampMs: number, nowMs: number) => SequenceResult {
  let previousTimestampMs = -Infinity
  /** The sensor clock minus the monotonic clock, from the sample that was delivered fastest. */
  let clockOffsetMs: number | null = null
  let firstRejectionMs: number | null = null

  return (timestampMs, nowMs) => {
    if (!Number.isFinite(timestampMs)) return 'rejected'
    const offsetMs = timestampMs - nowMs
    const isIncreasing = timestampMs > previousTimestampMs
    clockOffsetMs ??= offsetMs
    if (!isIncreasing || offsetMs > clockOffsetMs + MAX_TIMESTAMP_LEAD_MS) {
      firstRejectionMs ??= nowMs
      if (nowMs - firstRejectionMs < RESYNCHRONIZATION_DELAY_MS) return 'rejected'
      if (timestampMs === previousTimestampMs) return 'rejected'
    }
    if (!isIncreasing || offsetMs > clockOffsetMs) clockOffsetMs = offsetMs
    previousTimestampMs = timestampMs
    firstRejectionMs = null
    return isIncreasing ? 'accepted' : 'restarted'
  }
}

function isWithinRange({ x, y, z }: VectorSample, limit: number): boolean {
  return x >= -limit && x <= limit && y >= -limit && y <= limit && z >= -limit && z <= limit
}
