import type { AdapterContext } from '@/adapters/context'
import { convertLocation } from '@/adapters/location/convert-location'
import { PROFILE_OPTIONS } from '@/adapters/location/profiles'
import { openRestartingWatch } from '@/adapters/restarting-watch'
import type { LocationFix, LocationProfile } from '@/lib/device/location'
import type { Unsubscribe } from '@/lib/utils/emitter'
import type { AndroidLocationModule } from '@/modules/clamour-device'
import type * as ExpoLocation from 'expo-location'

type WatchPosition = (profile: LocationProfile, listener: (fix: LocationFix) => void) => Unsubscribe

/** Delivers only in the foreground. */
export function createExpoPositionWatch(
  library: typeof ExpoLocation,
  context: AdapterContext
): WatchPosition {
  return (profile, listener) =>
    openRestartingWatch(context, (onError) =>
      library.watchPositionAsync(
        {
          accuracy: library.Accuracy[PROFILE_OPTIONS[profile].accuracyName],
          timeInterval: PROFILE_OPTIONS[profile].foregroundIntervalMs,
          distanceInterval: 0,
          mayShowUserSettingsDialog: false,
        },
        (location) => listener(convertLocation(location, context.platform)),
        onError
      )
    )
}

/**
 * Also delivers in the background while the foreground service runs. expo-location can do that only
 * with the "all the time" permission or with a second service and notification of its own.
 */
export function createAndroidPositionWatch(
  module: AndroidLocationModule,
  { appState }: AdapterContext
): WatchPosition {
  return (profile, listener) => {
    const { accuracyName, foregroundIntervalMs, backgroundIntervalMs } = PROFILE_OPTIONS[profile]

    /** Replaces the previous request, so a failed one is retried at the next app state change. */
    function requestUpdates(isForeground: boolean): void {
      const intervalMs = isForeground ? foregroundIntervalMs : backgroundIntervalMs
      module.startUpdates(intervalMs, accuracyName !== 'Balanced').catch(() => undefined)
    }

    const subscription = module.addListener('onLocation', listener)
    const unsubscribeFromAppState = appState.subscribe(requestUpdates)
    requestUpdates(appState.isForeground())
    return () => {
      unsubscribeFromAppState()
      subscription.remove()
      module.stopUpdates().catch(() => undefined)
    }
  }
}
