import type { SimulatedHardware } from '@/dev/simulator/create-simulator'
import type { Services } from '@/lib/services'

export interface SimulatedCamera {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
}

export function createSimulatedCamera({ device }: SimulatedHardware): SimulatedCamera {
  return { services: device.walk.services }
}
