import { getLocationBlocker } from '@/lib/location/blockers'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type { WalkContext } from '@/lib/walk/context'
import type { WalkStartFailure } from '@/lib/walk/types'

const MIN_FREE_BYTE_COUNT = 200_000_000
const STATUS_TIMEOUT_MS = 2000

export function getStartBlocker({
  permissions,
  location,
  store,
}: WalkContext): WalkStartFailure | null {
  if (store.getState().activeWalk) return 'alreadyRecording'
  if (!permissions.hasPermission('camera')) return 'cameraDenied'
  const locationBlocker = getLocationBlocker(
    permissions.store.getState().locationWhenInUse,
    location.store.getState().isEnabled
  )
  if (locationBlocker) return locationBlocker
  return store.getState().isStorageLow ? 'storageLow' : null
}

/** Rereads `isStorageLow` and `isBatteryLow`. One that cannot be read keeps its last value. */
export async function refreshDeviceStatus({ services, store }: WalkContext): Promise<void> {
  const { clock, frameStore, battery } = services
  async function refreshStorage(): Promise<void> {
    const freeByteCount = await awaitWithTimeout(
      clock,
      frameStore.getFreeByteCount(),
      STATUS_TIMEOUT_MS
    )
    store.setState({ isStorageLow: freeByteCount < MIN_FREE_BYTE_COUNT })
  }
  async function refreshBattery(): Promise<void> {
    store.setState({
      isBatteryLow: await awaitWithTimeout(clock, battery.isLow(), STATUS_TIMEOUT_MS),
    })
  }
  await Promise.allSettled([refreshStorage(), refreshBattery()])
}
