import type { WatchBridge } from '@/lib/device/watch'

export function createDeviceWatchBridge(): WatchBridge {
  throw new Error('createDeviceWatchBridge is not implemented')
}
