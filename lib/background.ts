import type { LocationTracker } from '@/lib/location/types'
import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Remarks } from '@/lib/remarks'
import { createStore } from 'zustand/vanilla'

export interface BackgroundState {
  /** Why monitoring works only while the app is open; null when it also works locked, or is off. */
  limitation: 'locationPermission' | 'locationDisabled' | 'serviceFailed' | 'unsupported' | null
}

export interface BackgroundMonitoring extends RuntimeModule {
  store: ReadonlyStore<BackgroundState>
}

interface BackgroundContext extends ModuleContext {
  remarks: Remarks
  location: LocationTracker
}

export function createBackgroundMonitoring(_context: BackgroundContext): BackgroundMonitoring {
  return {
    store: createStore<BackgroundState>(() => ({ limitation: null })),
    async start() {},
    async stop() {},
  }
}
