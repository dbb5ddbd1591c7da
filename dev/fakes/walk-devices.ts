import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { Services } from '@/lib/services'

export interface FakeWalkDevices {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
}

export function createFakeWalkDevices(_clock: VirtualClock): FakeWalkDevices {
  return {
    services: {
      camera: { isReady: () => false },
      modelRunner: { async loadModel() {} },
      frameStore: { resolveImageUri: async () => null },
    },
  }
}
