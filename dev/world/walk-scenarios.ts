import type { World } from '@/dev/world'
import { WALKING_SPEED_MPS, walkStraight } from '@/dev/world/sensor-scenarios'

/** Walks a route with bends and gentle hills until the returned function is called. */
export function startWindingRoute(world: World): () => void {
  function startStep(): () => void {
    const { odometerM } = world.state
    return world.startMotion({
      gait: 'walking',
      speedMps: WALKING_SPEED_MPS,
      turnRateDegPerS: 2 * Math.sin(odometerM / 45 + 0.4) + 1.5 * Math.sin(odometerM / 17),
      verticalSpeedMps: 0.035 * Math.sin(odometerM / 110),
    })
  }
  let endStep = startStep()
  const unsubscribe = world.subscribeToTicks(() => {
    endStep()
    endStep = startStep()
  })
  return () => {
    unsubscribe()
    endStep()
  }
}

export function walkWindingRoute(world: World, distanceM: number): Promise<void> {
  return world.clock
    .waitForDuration(computeWalkDurationMs(distanceM))
    .then(startWindingRoute(world))
}

export function computeWalkDurationMs(distanceM: number): number {
  return (1000 * distanceM) / WALKING_SPEED_MPS
}

/** Stands briefly at both ends, so that the GPS receiver has a fix at each. */
export async function walkMeasuredDistance(world: World, distanceM: number): Promise<void> {
  await world.clock.waitForDuration(1500)
  await walkStraight(world, distanceM)
  await world.clock.waitForDuration(8000)
}
