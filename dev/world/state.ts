import type { Coordinates } from '@/lib/device/location'
import { applyDisplacement, RADIANS_PER_DEGREE } from '@/lib/location/geodesy'
import { normalizeAngleDeg } from '@/lib/utils/numbers'

export const GAITS = {
  none: { cadenceHz: 0, footfallG: 0 },
  walking: { cadenceHz: 1.8, footfallG: 0.7 },
  jogging: { cadenceHz: 2.7, footfallG: 2 },
} as const

/** The physical situation of the simulated phone. Scenarios change only this. */
export interface WorldState extends Coordinates {
  /** Above sea level. */
  heightM: number
  headingDeg: number
  odometerM: number
  /** Fractional: the fraction is the phase of the current step. */
  stepCount: number
  seaLevelPressureHpa: number
  motion: Motion
}

export interface Motion {
  gait: keyof typeof GAITS
  speedMps: number
  verticalSpeedMps: number
  turnRateDegPerS: number
  pressureRateHpaPerS: number
  shakeAmplitudeG: number
  magnetFieldUT: number
}

export const NO_MOTION: Motion = {
  gait: 'none',
  speedMps: 0,
  verticalSpeedMps: 0,
  turnRateDegPerS: 0,
  pressureRateHpaPerS: 0,
  shakeAmplitudeG: 0,
  magnetFieldUT: 0,
}

export const INITIAL_WORLD_STATE: WorldState = {
  lat: 51.50731,
  lon: -0.16572,
  heightM: 24,
  headingDeg: 48,
  odometerM: 0,
  stepCount: 0,
  seaLevelPressureHpa: 1016,
  motion: NO_MOTION,
}

/** Moves `state` forward by `durationS`, in place. */
export function integrateMotion(state: WorldState, durationS: number): void {
  const { motion } = state
  state.heightM += motion.verticalSpeedMps * durationS
  state.headingDeg = normalizeAngleDeg(state.headingDeg + motion.turnRateDegPerS * durationS)
  state.seaLevelPressureHpa += motion.pressureRateHpaPerS * durationS
  state.stepCount += GAITS[motion.gait].cadenceHz * durationS
  if (motion.speedMps === 0) return
  const distanceM = motion.speedMps * durationS
  const headingRad = state.headingDeg * RADIANS_PER_DEGREE
  const eastM = distanceM * Math.sin(headingRad)
  const northM = distanceM * Math.cos(headingRad)
  state.odometerM += distanceM
  Object.assign(state, applyDisplacement(state, { eastM, northM }))
}
