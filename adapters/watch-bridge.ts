import type { WatchBridge, WatchConnection } from '@/lib/device/watch'
import { createEmitter } from '@/lib/utils/emitter'
import { Platform } from 'react-native'

type WatchConnectivityLibrary = Pick<
  typeof import('react-native-watch-connectivity'),
  | 'getIsPaired'
  | 'getIsWatchAppInstalled'
  | 'getReachability'
  | 'sendMessage'
  | 'updateApplicationContext'
  | 'watchEvents'
>

const UNSUPPORTED_BRIDGE: WatchBridge = {
  isSupported: false,
  subscribeToConnection: () => () => {},
  subscribeToMessages: () => () => {},
  async refreshConnection() {},
  async sendMessage() {},
  async updateContext() {},
}

export function createDeviceWatchBridge(): WatchBridge {
  if (Platform.OS !== 'ios') return UNSUPPORTED_BRIDGE
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws off iOS.
  return createWatchBridge(require('react-native-watch-connectivity') as WatchConnectivityLibrary)
}

/**
 * A message travels as `{payload: <JSON text>}`. WatchConnectivity accepts only property lists, and
 * the library claims the top-level key `id`.
 */
function createWatchBridge(library: WatchConnectivityLibrary): WatchBridge {
  const { watchEvents } = library
  const connections = createEmitter<WatchConnection>()

  async function refreshConnection(): Promise<void> {
    const [isPaired, isAppInstalled, isReachable] = await Promise.all([
      library.getIsPaired(),
      library.getIsWatchAppInstalled(),
      library.getReachability(),
    ])
    connections.emit({ isPaired, isAppInstalled, isReachable })
  }

  // The library does not report the end of activation, before which all three values are false,
  // so a change in any one of them reads all three again.
  const handleChange = (): void => void refreshConnection().catch(() => undefined)

  return {
    isSupported: true,
    refreshConnection,
    subscribeToConnection(listener) {
      const subscriptions = [
        connections.subscribe(listener),
        watchEvents.addListener('paired', handleChange),
        watchEvents.addListener('installed', handleChange),
        watchEvents.addListener('reachability', handleChange),
        watchEvents.addListener('session-did-deactivate', handleChange),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
    subscribeToMessages: (listener) =>
      watchEvents.addListener('message', (message) => listener(message.payload)),
    sendMessage: (payload) =>
      new Promise((resolve, reject) => library.sendMessage({ payload }, () => resolve(), reject)),
    updateContext: async (payload) => library.updateApplicationContext({ payload }),
  }
}
