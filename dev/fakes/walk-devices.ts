import { createFakeCamera, type FakeCamera } from '@/dev/fakes/camera'
import { createFakeFrameStore, type FakeFrameStore } from '@/dev/fakes/frame-store'
import { createFakeModelRunner, type FakeModelRunner } from '@/dev/fakes/model-runner'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { Services } from '@/lib/services'

/** To make a call hang or fail, replace its method on `services`. */
export interface FakeWalkDevices {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
  camera: FakeCamera
  model: FakeModelRunner
  frameStore: FakeFrameStore
}

export function createFakeWalkDevices(clock: VirtualClock): FakeWalkDevices {
  const camera = createFakeCamera(clock)
  const model = createFakeModelRunner(clock)
  const frameStore = createFakeFrameStore()
  const services = {
    camera: camera.service,
    modelRunner: model.service,
    frameStore: frameStore.service,
  }
  return { services, camera, model, frameStore }
}
