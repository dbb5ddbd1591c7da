import type { AdapterContext } from '@/adapters/context'
import type { BackgroundAction, BackgroundExecution } from '@/lib/device/system'
import type { AndroidServiceModule } from '@/modules/clamour-device'
import type { AppRegistry } from 'react-native'

const SERVICE_OPTIONS = { headlessTaskName: 'clamour-monitoring', channelName: 'Monitoring' }

export function createBackgroundExecution(
  serviceModule: AndroidServiceModule | null,
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>,
  platform: AdapterContext['platform']
): BackgroundExecution {
  // Android pauses JavaScript timers in the background unless a headless task is pending.
  if (serviceModule) {
    appRegistry.registerHeadlessTask(SERVICE_OPTIONS.headlessTaskName, () => waitIndefinitely)
  }
  const mechanismWithoutService = platform === 'ios' ? 'locationUpdates' : 'none'

  return {
    mechanism: serviceModule ? 'foregroundService' : mechanismWithoutService,
    startService: async (notification) =>
      serviceModule?.startService({ ...SERVICE_OPTIONS, ...notification }),
    stopService: async () => serviceModule?.stopService(),
    subscribeToActions(listener) {
      const subscription = serviceModule?.addListener('onAction', ({ action }) =>
        listener(action as BackgroundAction)
      )
      return () => subscription?.remove()
    },
  }
}

function waitIndefinitely(): Promise<void> {
  return new Promise(() => undefined)
}
