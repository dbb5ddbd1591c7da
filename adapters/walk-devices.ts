import { createDeviceCamera } from '@/adapters/camera'
import { createCameraPreview } from '@/adapters/camera/camera-preview'
import { prepareDataDirectory } from '@/adapters/data-directory'
import { createFrameStore } from '@/adapters/frame-store'
import { createModelRunner } from '@/adapters/model-runner'
import modelAssetId from '@/assets/models/ssd-mobilenet-v2.tflite'
import type { Clock } from '@/lib/device/clock'
import type { CameraPreviewProps } from '@/lib/device/views'
import type { Services } from '@/lib/services'
import { Asset } from 'expo-asset'
import { CameraView } from 'expo-camera'
import * as fileSystem from 'expo-file-system'
import * as legacyFileSystem from 'expo-file-system/legacy'
import { Image } from 'expo-image'
import * as manipulator from 'expo-image-manipulator'
import type { ComponentType } from 'react'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import { Images } from 'react-native-nitro-image'

interface WalkDevices {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
  CameraPreview: ComponentType<CameraPreviewProps>
}

export function createWalkDevices(clock: Clock): WalkDevices {
  const camera = createDeviceCamera(
    { manipulator, imageFactory: Images, File: fileSystem.File },
    clock
  )
  return {
    services: {
      camera: camera.service,
      modelRunner: createModelRunner({ Asset, loadTensorflowModel }, modelAssetId),
      frameStore: createFrameStore(
        { fileSystem, legacyFileSystem, imageCache: Image },
        prepareDataDirectory
      ),
    },
    CameraPreview: createCameraPreview(CameraView, camera, clock),
  }
}
