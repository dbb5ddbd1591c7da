import { createUniformPixels } from '@/dev/fakes/camera'
import type { Detection } from '@/dev/fakes/model-runner'
import type { World } from '@/dev/world'
import { rideVehicle } from '@/dev/world/location-scenarios'
import {
  climbStairs,
  holdMagnet,
  rideLift,
  shakePhone,
  turnPhone,
} from '@/dev/world/sensor-scenarios'
import { walkWindingRoute } from '@/dev/world/walk-scenarios'
import type { DeviceActions } from '@/test/simulation/actions/types'
import type { Simulation } from '@/test/simulation/simulation'

export const PERSON: Detection = { classId: 0, score: 0.9, corners: [0.2, 0.4, 0.9, 0.6] }
const BUS: Detection = { classId: 5, score: 0.9, corners: [0.1, 0.1, 0.9, 0.9] }

/** Activities continue while later actions are performed. */
export const ACTIVITY_ACTIONS: DeviceActions = {
  walk: [12, createMovementAction(walkWindingRoute, [15, 40, 100])],
  rideVehicle: [2, createMovementAction(rideVehicle, [120, 300])],
  climbStairs: [2, createMovementAction(climbStairs, [-2, 2])],
  rideLift: [2, createMovementAction(rideLift, [-4, -2, 2, 4])],
  turnAround: [1, createMovementAction(turnPhone, [180])],
  shakePhone: [6, ({ world }) => void shakePhone(world)],
  shakeWrist: [2, ({ wrist }) => void wrist.shakeWrist()],
  holdMagnet: [4, ({ world }) => void holdMagnet(world)],
  injectGpsOutlier: [1, ({ gpsReceiver }) => gpsReceiver.injectOutlier()],
  changeScene: [
    3,
    (simulation) => {
      const { sampleItem } = simulation.random
      setScene(simulation, sampleItem([5, 128, 128]), sampleItem([[], [], [PERSON], [PERSON, BUS]]))
    },
  ],
}

export function setScene({ device }: Simulation, greyLevel: number, detections: Detection[]) {
  device.walk.camera.store.setState({ pixels: createUniformPixels(greyLevel) })
  device.walk.model.store.setState({ detections })
}

/** The user makes one movement at a time. */
function createMovementAction(
  runScenario: (world: World, amount: number) => Promise<void>,
  amounts: number[]
) {
  return (simulation: Simulation) => {
    simulation.movement ??= runScenario(
      simulation.world,
      simulation.random.sampleItem(amounts)
    ).then(() => void (simulation.movement = null))
  }
}
