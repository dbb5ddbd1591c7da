import type { ScreenWakeLock } from '@/lib/device/system'
import type * as ExpoKeepAwake from 'expo-keep-awake'

const LOCK_TAG = 'clamour-screen'

export function createScreenWakeLock(
  library: Pick<typeof ExpoKeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>
): ScreenWakeLock {
  return {
    setEnabled(isEnabled) {
      const updateLock = isEnabled ? library.activateKeepAwakeAsync : library.deactivateKeepAwake
      // Android rejects both calls when there is no activity, and so no window to keep on.
      updateLock(LOCK_TAG).catch(() => undefined)
    },
  }
}
