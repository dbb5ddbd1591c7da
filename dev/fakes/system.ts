import { version } from '@/package.json'
import type { BackgroundAction, LocalNotification, SystemService } from '@/lib/device/system'
import type { Services } from '@/lib/services'
import { createEmitter } from '@/lib/utils/emitter'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface FakeSystemState {
  isForeground: boolean
  isOnline: boolean
  isBatteryLow: boolean
  isServiceRunning: boolean
  isScreenWakeLockEnabled: boolean
  hapticCount: number
  notifications: LocalNotification[]
}

type SystemServiceName =
  | 'system'
  | 'appState'
  | 'background'
  | 'notifications'
  | 'haptics'
  | 'screenWakeLock'
  | 'network'
  | 'battery'

export interface FakeSystem {
  services: Pick<Services, SystemServiceName>
  store: StoreApi<FakeSystemState>
  emitBackgroundAction(action: BackgroundAction): void
  /** Leaves the app and comes back, as a visit to the system settings does. */
  cycleForeground(): void
}

export function createFakeSystem(platform: SystemService['platform']): FakeSystem {
  const store = createStore<FakeSystemState>(() => ({
    isForeground: true,
    isOnline: true,
    isBatteryLow: false,
    isServiceRunning: false,
    isScreenWakeLockEnabled: false,
    hapticCount: 0,
    notifications: [],
  }))
  const { getState, setState } = store
  const backgroundActions = createEmitter<BackgroundAction>()

  return {
    store,
    emitBackgroundAction: backgroundActions.emit,
    cycleForeground() {
      setState({ isForeground: false })
      setState({ isForeground: true })
    },
    services: {
      system: {
        platform,
        appVersion: version,
        createUuid: () => crypto.randomUUID(),
        clearHttpCache: () => Promise.resolve(),
      },
      appState: {
        isForeground: () => getState().isForeground,
        subscribe: (listener) =>
          store.subscribe((state, previousState) => {
            if (state.isForeground !== previousState.isForeground) listener(state.isForeground)
          }),
      },
      background: {
        mechanism: platform === 'ios' ? 'locationUpdates' : 'foregroundService',
        startService: async () => setState({ isServiceRunning: true }),
        stopService: async () => setState({ isServiceRunning: false }),
        subscribeToActions: backgroundActions.subscribe,
      },
      notifications: {
        postNotification: async (notification) =>
          setState({ notifications: [...getState().notifications, notification] }),
        dismissAllNotifications: async () => setState({ notifications: [] }),
      },
      haptics: { playHaptic: () => setState({ hapticCount: getState().hapticCount + 1 }) },
      screenWakeLock: {
        setEnabled: (isScreenWakeLockEnabled) => setState({ isScreenWakeLockEnabled }),
      },
      network: { isOnline: async () => getState().isOnline },
      battery: {
        isLow: async () => getState().isBatteryLow,
        isOptimizationEnabled: async () => platform === 'android',
      },
    },
  }
}
