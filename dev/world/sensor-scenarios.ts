import type { World } from '@/dev/world'
import { MINUTE_MS } from '@/lib/utils/time'

const FLOOR_HEIGHT_M = 3
const SETTLING_DURATION_MS = 10_000
export const WALKING_SPEED_MPS = 1.4
export const WEATHER_FRONT_DURATION_MS = 30 * MINUTE_MS

/** Two flights and two landings per floor. A negative `floorCount` descends. */
export async function climbStairs(world: World, floorCount: number): Promise<void> {
  const flightDurationS = 5
  const verticalSpeedMps = (Math.sign(floorCount) * FLOOR_HEIGHT_M) / 2 / flightDurationS
  await world.applyMotion({ gait: 'walking' }, 4000)
  for (let flightIndex = 0; flightIndex < 2 * Math.abs(floorCount); flightIndex++) {
    await world.applyMotion({ gait: 'walking', verticalSpeedMps }, flightDurationS * 1000)
    await world.applyMotion({ gait: 'walking', turnRateDegPerS: 90 }, 2000)
  }
  await world.clock.waitForDuration(SETTLING_DURATION_MS - 2000)
}

/** Accelerates, cruises and brakes. `|floorCount|` is at least 1. */
export async function rideLift(world: World, floorCount: number): Promise<void> {
  const cruiseSpeedMps = Math.sign(floorCount) * 1.5
  const cruiseDurationMs = (1000 * floorCount * FLOOR_HEIGHT_M) / cruiseSpeedMps - 2000
  await world.clock.waitForDuration(6000)
  await world.applyMotion({ verticalSpeedMps: cruiseSpeedMps / 2 }, 2000)
  await world.applyMotion({ verticalSpeedMps: cruiseSpeedMps }, cruiseDurationMs)
  await world.applyMotion({ verticalSpeedMps: cruiseSpeedMps / 2 }, 2000)
  await world.clock.waitForDuration(SETTLING_DURATION_MS)
}

export async function shakePhone(world: World, shakeAmplitudeG = 3.2): Promise<void> {
  await world.clock.waitForDuration(1000)
  await world.applyMotion({ shakeAmplitudeG }, 800)
  await world.clock.waitForDuration(2000)
}

export async function holdMagnet(world: World): Promise<void> {
  await world.clock.waitForDuration(3000)
  await world.applyMotion({ magnetFieldUT: 25 }, 200)
  await world.applyMotion({ magnetFieldUT: 140 }, 2400)
  await world.applyMotion({ magnetFieldUT: 25 }, 200)
  await world.clock.waitForDuration(1000)
}

/** Starts and ends at a walk, and runs one full circle, so the position barely changes. */
export async function jogInCircle(world: World): Promise<void> {
  await world.applyMotion({ gait: 'walking', speedMps: WALKING_SPEED_MPS }, 4000)
  await world.applyMotion({ gait: 'jogging', speedMps: 2.8, turnRateDegPerS: 6 }, MINUTE_MS)
  await world.applyMotion({ gait: 'walking', speedMps: WALKING_SPEED_MPS }, 4000)
}

export function turnPhone(world: World, angleDeg: number): Promise<void> {
  return world.applyMotion({ turnRateDegPerS: angleDeg / 2 }, 2000)
}

/** 2 hPa in half an hour, which the altitude formula alone would read as 17 m. */
export function passWeatherFront(world: World): Promise<void> {
  const changeHpa = world.state.seaLevelPressureHpa > 1000 ? -2 : 2
  const pressureRateHpaPerS = changeHpa / (WEATHER_FRONT_DURATION_MS / 1000)
  return world.applyMotion({ pressureRateHpaPerS }, WEATHER_FRONT_DURATION_MS)
}

export function walkStraight(world: World, distanceM: number): Promise<void> {
  const durationMs = (1000 * distanceM) / WALKING_SPEED_MPS
  return world.applyMotion({ gait: 'walking', speedMps: WALKING_SPEED_MPS }, durationMs)
}
