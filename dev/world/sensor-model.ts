import type { SampleNoise } from '@/dev/world/noise'
import { GAITS, type WorldState } from '@/dev/world/state'
import type { PressureSample, VectorSample } from '@/lib/device/sensors'
import { RADIANS_PER_DEGREE } from '@/lib/location/geodesy'

/** About 0.12 m, typical of a phone's barometer. */
const PRESSURE_NOISE_HPA = 0.015
const ACCELERATION_NOISE_G = 0.008
const FIELD_NOISE_UT = 0.4
/** The Earth's field in London. */
const HORIZONTAL_FIELD_UT = 19.5
const VERTICAL_FIELD_UT = 44.9
const SHAKE_FREQUENCY_HZ = 5

export function measurePressure(
  { seaLevelPressureHpa, heightM }: WorldState,
  timestampMs: number,
  sampleNoise: SampleNoise
): PressureSample {
  const pressureHpa = seaLevelPressureHpa * (1 - heightM / 44330) ** (1 / 0.1903)
  return { timestampMs, pressureHpa: pressureHpa + sampleNoise(PRESSURE_NOISE_HPA) }
}

export function measureAcceleration(
  { motion, stepCount }: WorldState,
  timestampMs: number,
  sampleNoise: SampleNoise
): VectorSample {
  const { footfallG } = GAITS[motion.gait]
  // One narrow impact per step, offset to a mean of 0 and scaled to a peak of 1.
  const footfallShape = (Math.sin(Math.PI * stepCount) ** 8 - 35 / 128) / (1 - 35 / 128)
  const shakePhase = 2 * Math.PI * SHAKE_FREQUENCY_HZ * (timestampMs / 1000)
  const noiseG = ACCELERATION_NOISE_G + 0.03 * (footfallG + motion.shakeAmplitudeG)
  return {
    timestampMs,
    x: motion.shakeAmplitudeG * Math.sin(shakePhase) + sampleNoise(noiseG),
    y: 0.2 * footfallG * Math.cos(Math.PI * stepCount) + sampleNoise(noiseG),
    z: -1 - footfallG * footfallShape + sampleNoise(noiseG),
  }
}

export function measureMagneticField(
  { motion, headingDeg }: WorldState,
  timestampMs: number,
  sampleNoise: SampleNoise
): VectorSample {
  const headingRad = headingDeg * RADIANS_PER_DEGREE
  return {
    timestampMs,
    x: -HORIZONTAL_FIELD_UT * Math.sin(headingRad) + sampleNoise(FIELD_NOISE_UT),
    y: HORIZONTAL_FIELD_UT * Math.cos(headingRad) + sampleNoise(FIELD_NOISE_UT),
    z: -VERTICAL_FIELD_UT - motion.magnetFieldUT + sampleNoise(FIELD_NOISE_UT),
  }
}

/** The inverse of `measurePressure`, without noise. */
export function computeHeightM({ seaLevelPressureHpa }: WorldState, pressureHpa: number): number {
  return 44330 * (1 - (pressureHpa / seaLevelPressureHpa) ** 0.1903)
}
