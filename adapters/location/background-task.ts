import type { AdapterContext } from '@/adapters/context'
import { convertLocation } from '@/adapters/location/convert-location'
import { PROFILE_OPTIONS } from '@/adapters/location/profiles'
import type { LocationFix, LocationProfile } from '@/lib/device/location'
import { createMutex } from '@/lib/utils/mutex'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type * as ExpoLocation from 'expo-location'
import type * as ExpoTaskManager from 'expo-task-manager'

const TASK_NAME = 'clamour-location'
const REGISTRATION_TIMEOUT_MS = 5000
/** On Android each delivery is a scheduled job, and jobs are subject to quotas. */
const MIN_TASK_INTERVAL_MS = 15_000

export interface TaskLibraries {
  location: typeof ExpoLocation
  taskManager: Pick<typeof ExpoTaskManager, 'defineTask' | 'getTaskOptionsAsync'>
}

export type DefineLocationTask = (handleFixes: (fixes: LocationFix[]) => Promise<void>) => void

interface BackgroundTask {
  defineTask: DefineLocationTask
  setProfile(profile: LocationProfile | null): Promise<void>
}

/** The task keeps the process running on iOS, and relaunches a process that the system has ended. */
export function createBackgroundTask(
  { location, taskManager }: TaskLibraries,
  { platform, clock, appState }: AdapterContext
): BackgroundTask {
  const runExclusive = createMutex()

  async function registerTask(profile: LocationProfile): Promise<void> {
    if (platform === 'android' && !(await location.getBackgroundPermissionsAsync()).granted) return
    const options = getTaskOptions(location, profile, platform)
    // Registering produces a fix, so in a headless launch it would cause the next launch.
    if (!appState.isForeground() && (await isRegisteredWith(options))) return
    await location.startLocationUpdatesAsync(TASK_NAME, options)
  }

  async function isRegisteredWith({
    accuracy,
  }: ExpoLocation.LocationTaskOptions): Promise<boolean> {
    const options = await taskManager.getTaskOptionsAsync<ExpoLocation.LocationTaskOptions | null>(
      TASK_NAME
    )
    return options?.accuracy === accuracy
  }

  async function unregisterTask(): Promise<void> {
    const isRegistered = await location.hasStartedLocationUpdatesAsync(TASK_NAME)
    if (isRegistered) await location.stopLocationUpdatesAsync(TASK_NAME)
  }

  return {
    setProfile: (profile) =>
      runExclusive(() => {
        const update = profile ? registerTask(profile) : unregisterTask()
        return awaitWithTimeout(clock, update, REGISTRATION_TIMEOUT_MS)
      }),
    defineTask(handleFixes) {
      type TaskData = { locations: ExpoLocation.LocationObject[] } | null
      taskManager.defineTask<TaskData>(TASK_NAME, async ({ data, error }) => {
        if (error || !data) return
        await handleFixes(data.locations.map((entry) => convertLocation(entry, platform)))
      })
    },
  }
}

function getTaskOptions(
  { Accuracy, ActivityType }: typeof ExpoLocation,
  profile: LocationProfile,
  platform: AdapterContext['platform']
): ExpoLocation.LocationTaskOptions {
  const { accuracyName, backgroundIntervalMs } = PROFILE_OPTIONS[profile]
  const accuracy = Accuracy[accuracyName]
  if (platform === 'android') {
    const timeInterval = Math.max(backgroundIntervalMs, MIN_TASK_INTERVAL_MS)
    return { accuracy, timeInterval, distanceInterval: 0 }
  }
  // iOS suspends an app whose updates pause or have a distance filter.
  return {
    accuracy,
    activityType: profile === 'walk' ? ActivityType.Fitness : ActivityType.Other,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  }
}
