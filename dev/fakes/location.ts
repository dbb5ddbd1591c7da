import type { LocationFix, LocationProfile, LocationService } from '@/lib/device/location'
import { createEmitter } from '@/lib/utils/emitter'
import { createStore, type StoreApi } from 'zustand/vanilla'

interface FakeLocationState {
  isEnabled: boolean
  profile: LocationProfile | null
}

export interface FakeLocation {
  service: LocationService
  store: StoreApi<FakeLocationState>
  emitFix(fix: LocationFix): void
}

export function createFakeLocation(): FakeLocation {
  const store = createStore<FakeLocationState>(() => ({ isEnabled: true, profile: null }))
  const fixes = createEmitter<LocationFix>()
  let lastKnownFix: LocationFix | null = null

  return {
    store,
    service: {
      isEnabled: async () => store.getState().isEnabled,
      setProfile: async (profile) => store.setState({ profile }),
      subscribe: fixes.subscribe,
      getLastKnownFix: async () => lastKnownFix,
    },
    emitFix(fix) {
      lastKnownFix = fix
      fixes.emit(fix)
    },
  }
}
