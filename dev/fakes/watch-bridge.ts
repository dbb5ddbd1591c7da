import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { SystemService } from '@/lib/device/system'
import type { WatchBridge } from '@/lib/device/watch'

export interface FakeWatchBridge {
  service: WatchBridge
}

export function createFakeWatchBridge(
  _clock: VirtualClock,
  platform: SystemService['platform']
): FakeWatchBridge {
  return { service: { isSupported: platform === 'ios' } }
}
