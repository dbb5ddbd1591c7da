import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { SystemService } from '@/lib/device/system'
import type { WatchBridge, WatchConnection } from '@/lib/device/watch'
import { createEmitter, type Emitter, type Unsubscribe } from '@/lib/utils/emitter'
import { createStore, type StoreApi } from 'zustand/vanilla'

const DEFAULT_LATENCY_MS = 50

interface FakeLinkState extends WatchConnection {
  /** The delay of each delivery of `payload`: none loses it, and two duplicate it. */
  getDeliveryDelaysMs(payload: unknown): readonly number[]
}

/** The watch's end of the link. */
interface WatchEndpoint {
  isReachable(): boolean
  sendMessage(payload: unknown): void
  subscribeToMessages(listener: (payload: unknown) => void): Unsubscribe
}

export interface FakeWatchBridge {
  service: WatchBridge
  store: StoreApi<FakeLinkState>
  watchEndpoint: WatchEndpoint
}

export function createFakeWatchBridge(
  clock: VirtualClock,
  platform: SystemService['platform']
): FakeWatchBridge {
  const store = createStore<FakeLinkState>(() => ({
    isPaired: false,
    isAppInstalled: true,
    isReachable: true,
    getDeliveryDelaysMs: () => [DEFAULT_LATENCY_MS],
  }))
  const connections = createEmitter<WatchConnection>()
  const phoneInbox = createEmitter<unknown>()
  const watchInbox = createEmitter<unknown>()
  let undeliveredContext: string | null = null

  function getConnection(): WatchConnection {
    const state = store.getState()
    const isPaired = platform === 'ios' && state.isPaired
    const isAppInstalled = isPaired && state.isAppInstalled
    return { isPaired, isAppInstalled, isReachable: isAppInstalled && state.isReachable }
  }

  function deliverPayload(inbox: Emitter<unknown>, payload: unknown): void {
    if (!getConnection().isReachable) return
    for (const delayMs of store.getState().getDeliveryDelaysMs(payload)) {
      clock.setTimeout(() => inbox.emit(payload), delayMs)
    }
  }

  function deliverContext(): void {
    if (undeliveredContext === null || !getConnection().isReachable) return
    deliverPayload(watchInbox, undeliveredContext)
    undeliveredContext = null
  }

  store.subscribe(() => {
    connections.emit(getConnection())
    deliverContext()
  })

  return {
    store,
    service: {
      isSupported: platform === 'ios',
      refreshConnection: async () => connections.emit(getConnection()),
      subscribeToConnection: connections.subscribe,
      subscribeToMessages: phoneInbox.subscribe,
      async sendMessage(payload) {
        if (!getConnection().isReachable) throw new Error('Cannot send while isReachable=false')
        deliverPayload(watchInbox, payload)
      },
      async updateContext(payload) {
        undeliveredContext = payload
        deliverContext()
      },
    },
    watchEndpoint: {
      isReachable: () => getConnection().isReachable,
      sendMessage: (payload) => deliverPayload(phoneInbox, payload),
      subscribeToMessages: watchInbox.subscribe,
    },
  }
}
