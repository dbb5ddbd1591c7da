import type { Clock } from '@/lib/device/clock'
import type { CameraPreviewProps } from '@/lib/device/views'
import type { Services } from '@/lib/services'
import type { ComponentType } from 'react'

interface WalkDevices {
  services: Pick<Services, 'camera' | 'modelRunner' | 'frameStore'>
  CameraPreview: ComponentType<CameraPreviewProps>
}

export function createWalkDevices(_clock: Clock): WalkDevices {
  throw new Error('createWalkDevices is not implemented')
}
