import type { World } from '@/dev/world'
import { walkStraight } from '@/dev/world/sensor-scenarios'
import type { Coordinates } from '@/lib/device/location'
import { computeDisplacement, RADIANS_PER_DEGREE } from '@/lib/location/geodesy'
import { normalizeAngleDeg } from '@/lib/utils/numbers'

const CRUISE_SPEED_MPS = 14
/** One second at each speed. */
const RAMP_SPEEDS_MPS = [2, 4, 6, 8, 10, 12]
const RAMP_DISTANCE_M = RAMP_SPEEDS_MPS.reduce((sumM, speedMps) => sumM + speedMps)
const MAX_WALKING_DISTANCE_M = 600

/** Accelerates, cruises and brakes. `distanceM` is at least 100. */
export async function rideVehicle(world: World, distanceM: number): Promise<void> {
  const cruiseDurationMs = (1000 * (distanceM - 2 * RAMP_DISTANCE_M)) / CRUISE_SPEED_MPS
  for (const speedMps of RAMP_SPEEDS_MPS) await world.applyMotion({ speedMps }, 1000)
  await world.applyMotion({ speedMps: CRUISE_SPEED_MPS }, cruiseDurationMs)
  for (const speedMps of RAMP_SPEEDS_MPS.toReversed()) await world.applyMotion({ speedMps }, 1000)
}

/** Turns towards `destination` and walks there, or rides if it is far. */
export function travelTo(world: World, destination: Coordinates): Promise<void> {
  const { eastM, northM } = computeDisplacement(world.state, destination)
  const distanceM = Math.hypot(eastM, northM)
  world.state.headingDeg = normalizeAngleDeg(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE)
  return (distanceM > MAX_WALKING_DISTANCE_M ? rideVehicle : walkStraight)(world, distanceM)
}
