import type { SimulatedHardware } from '@/dev/simulator/create-simulator'

export interface SimulatedWatch {
  isSupported: boolean
}

export function createSimulatedWatch({ device }: SimulatedHardware): SimulatedWatch {
  return { isSupported: device.services.watchBridge.isSupported }
}
