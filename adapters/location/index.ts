import type { AdapterContext } from '@/adapters/context'
import {
  createBackgroundTask,
  type DefineLocationTask,
  type TaskLibraries,
} from '@/adapters/location/background-task'
import { convertLocation } from '@/adapters/location/convert-location'
import {
  createAndroidPositionWatch,
  createExpoPositionWatch,
} from '@/adapters/location/position-watch'
import type { LocationFix, LocationService } from '@/lib/device/location'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import type { AndroidLocationModule } from '@/modules/clamour-device'

interface LocationLibraries extends TaskLibraries {
  androidModule: AndroidLocationModule | null
}

interface DeviceLocation {
  service: LocationService
  defineLocationTask: DefineLocationTask
}

/** A position watch feeds `subscribe`. The background task runs beside it and can repeat its fixes. */
export function createDeviceLocation(
  libraries: LocationLibraries,
  context: AdapterContext
): DeviceLocation {
  const { location, androidModule } = libraries
  const fixes = createEmitter<LocationFix>()
  const task = createBackgroundTask(libraries, context)
  const watchPosition = androidModule
    ? createAndroidPositionWatch(androidModule, context)
    : createExpoPositionWatch(location, context)
  let closeWatch: Unsubscribe | null = null

  return {
    defineLocationTask: task.defineTask,
    service: {
      isEnabled: () => location.hasServicesEnabledAsync(),
      subscribe: fixes.subscribe,
      async setProfile(profile) {
        closeWatch?.()
        closeWatch = profile && watchPosition(profile, fixes.emit)
        await task.setProfile(profile)
      },
      async getLastKnownFix() {
        const lastLocation = await location.getLastKnownPositionAsync()
        return lastLocation && convertLocation(lastLocation, context.platform)
      },
    },
  }
}
