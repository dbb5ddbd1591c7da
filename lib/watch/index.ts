import type { FeatureContext } from '@/lib/feature-context'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import { createStoredValue } from '@/lib/stored-value'
import { MINUTE_MS } from '@/lib/utils/time'
import { loadLogStart } from '@/lib/watch/log-start'
import { openPhoneSession, type PhoneSession } from '@/lib/watch/phone-session'
import type { WatchLink } from '@/lib/watch/types'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'

export interface WatchLinkModule extends RuntimeModule {
  store: ReadonlyStore<WatchLink>
  refreshConnection(): void
}

const INITIAL_STATE: WatchLink = {
  isPaired: false,
  isAppInstalled: false,
  isReachable: false,
  isWorn: null,
  lastSeenAt: null,
  watchDetectors: [],
}

export function createWatchLink(context: FeatureContext): WatchLinkModule {
  const store = createStore(() => INITIAL_STATE)
  const storedLastSeenAt = createStoredValue(context.database, 'watchLastSeenAt', v.number())
  let session: PhoneSession | null = null

  // Settings shows whole minutes, so most heartbeats need no write.
  store.subscribe(({ lastSeenAt }, previous) => {
    if (!session || lastSeenAt === null) return
    if (getMinuteIndex(lastSeenAt) === getMinuteIndex(previous.lastSeenAt ?? 0)) return
    storedLastSeenAt.saveValue(lastSeenAt).catch(() => undefined)
  })

  return {
    store,
    refreshConnection: () => session?.refreshConnection(),
    async start() {
      if (!context.services.watchBridge.isSupported) return
      store.setState({ lastSeenAt: await storedLastSeenAt.loadValue() })
      session = openPhoneSession(context, store, await loadLogStart(context))
    },
    async stop() {
      session?.closeSession()
      session = null
      store.setState(INITIAL_STATE)
    },
  }
}

function getMinuteIndex(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS)
}
