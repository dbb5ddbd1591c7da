import {
  encodePictureJpeg,
  readPicturePixels,
  type ImageLibraries,
} from '@/adapters/camera/picture-converter'
import {
  releaseSharedObject,
  runInResourceScope,
  type AwaitNativeCall,
} from '@/adapters/camera/resource-scope'
import type { Camera } from '@/lib/device/camera'
import type { Clock } from '@/lib/device/clock'
import { createEmitter } from '@/lib/utils/emitter'
import { TimeoutError } from '@/lib/utils/timeout'
import type { CameraView, PictureRef } from 'expo-camera'

interface ReadyPreview {
  view: Pick<CameraView, 'takePictureAsync'>
  remountView(): void
}

export interface DeviceCamera {
  service: Camera
  /** Called with each `onCameraReady` event, and with null when the view fails or unmounts. */
  setPreview(preview: ReadyPreview | null): void
}

export function createDeviceCamera(libraries: ImageLibraries, clock: Clock): DeviceCamera {
  const readinessChanges = createEmitter<void>()
  let currentPreview: ReadyPreview | null = null

  async function takePicture(awaitNativeCall: AwaitNativeCall): Promise<PictureRef> {
    const preview = currentPreview
    // On Android, a capture before the camera is bound never settles.
    if (!preview) throw new Error('captureImage requires a ready CameraPreview')
    const capture = preview.view.takePictureAsync({
      pictureRef: true,
      shutterSound: false,
      quality: 0.85,
    })
    const picture = await awaitNativeCall(capture, releaseSharedObject).catch((error: unknown) => {
      // On iOS, a capture that never ends makes the view reject every later one.
      if (error instanceof TimeoutError && preview === currentPreview) preview.remountView()
      throw error
    })
    if (!picture) throw new Error('takePictureAsync returned undefined: the view is unmounted')
    return picture
  }

  return {
    setPreview(preview) {
      currentPreview = preview
      readinessChanges.emit()
    },
    service: {
      isReady: () => currentPreview !== null,
      subscribeToReadiness: readinessChanges.subscribe,
      captureImage: ({ includesJpeg }) =>
        runInResourceScope(clock, async (awaitNativeCall) => {
          const context = { ...libraries, awaitNativeCall }
          const picture = await takePicture(awaitNativeCall)
          return {
            pixels: await readPicturePixels(context, picture),
            jpegBytes: includesJpeg ? await encodePictureJpeg(context, picture) : null,
          }
        }),
    },
  }
}
