import type { LocationState, LocationTracker } from '@/lib/location/types'
import type { ModuleContext } from '@/lib/module'
import { createStore } from 'zustand/vanilla'

export function createLocationTracker({ services }: ModuleContext): LocationTracker {
  return {
    store: createStore<LocationState>(() => ({
      latestFix: null,
      isEnabled: true,
      isTravelling: false,
    })),
    subscribeToFixes: (_profile, listener) => services.location.subscribe(listener),
    requestFix: () => services.location.getLastKnownFix(),
    ingestFixes() {},
    async start() {},
    async stop() {},
  }
}
