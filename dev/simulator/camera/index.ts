import type { WalkFrame } from '@/db/walk-frames'
import {
  createBrowserFrameStore,
  type BrowserFrameStore,
} from '@/dev/simulator/camera/browser-frame-store'
import {
  renderSceneJpeg,
  renderScenePixels,
  type Scene,
} from '@/dev/simulator/camera/scene-painter'
import { createSceneSource, type SceneSource } from '@/dev/simulator/camera/scene-source'
import type { SimulatedHardware } from '@/dev/simulator/create-simulator'
import { createWorkerModelRunner } from '@/dev/vision/worker-model-runner'
import type { Camera, ModelRunner } from '@/lib/device/camera'
import type { Services } from '@/lib/services'
import { classifyHazards } from '@/lib/walk/hazard-classifier'
import { prepareModelInput } from '@/lib/walk/pixels'

/** How far a fast scenario may run ahead of an inference, as if the model were this slow. */
const MAX_INFERENCE_DURATION_MS = 3000

export interface SimulatedCamera {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
  sceneSource: SceneSource
  fileStore: BrowserFrameStore['store']
  /** Draws `scene`, analyses it with the real model and stores its image. It writes no row. */
  storeSceneImage(
    sessionId: string,
    scene: Scene
  ): Promise<Pick<WalkFrame, 'id' | 'imagePath' | 'byteCount' | 'hazards'>>
}

export function createSimulatedCamera({ device, world }: SimulatedHardware): SimulatedCamera {
  const { clock } = device
  const sceneSource = createSceneSource(world)
  const frameStore = createBrowserFrameStore(clock)
  const workerRunner = createWorkerModelRunner()
  // `CameraPreview` makes the camera ready.
  device.walk.camera.store.setState({ isReady: false })

  const camera: Camera = {
    ...device.walk.camera.service,
    async captureImage({ includesJpeg }) {
      const scene = sceneSource.getScene()
      return {
        pixels: renderScenePixels(scene),
        jpegBytes: includesJpeg ? renderSceneJpeg(scene) : null,
      }
    },
  }
  const modelRunner: ModelRunner = {
    loadModel: () => clock.trackWork(workerRunner.loadModel()),
    runModel(rgbBytes) {
      const inference = workerRunner.runModel(rgbBytes)
      const holdClock = (): void => void clock.trackWork(Promise.allSettled([inference]))
      return inference.finally(clock.setTimeout(holdClock, MAX_INFERENCE_DURATION_MS))
    },
  }

  return {
    services: { camera, modelRunner, frameStore: frameStore.service },
    sceneSource,
    fileStore: frameStore.store,
    async storeSceneImage(sessionId, scene) {
      const id = crypto.randomUUID()
      const imagePath = `${sessionId}/${id}.jpg`
      const { rgbBytes, meanLuminance } = prepareModelInput(renderScenePixels(scene))
      const inference = workerRunner.runModel(rgbBytes)
      const jpegBytes = renderSceneJpeg(scene)
      const [output] = await Promise.all([
        inference,
        frameStore.service.writeImage(imagePath, jpegBytes),
      ])
      const { hazards } = classifyHazards(output, meanLuminance)
      return { id, imagePath, byteCount: jpegBytes.length, hazards }
    },
  }
}
