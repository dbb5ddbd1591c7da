import { useRuntime } from '@/hooks/use-runtime'
import { getLocationBlocker, type LocationBlocker } from '@/lib/location/blockers'
import { getExitBlocker, type ExitBlocker } from '@/lib/places/availability'
import { useStore } from 'zustand'

export type PlaceBlocker = LocationBlocker | ExitBlocker

/** What prevents a precise fix, or null. */
export function useLocationBlocker(): LocationBlocker | null {
  const { location, permissions } = useRuntime()
  const status = useStore(permissions.store, (statuses) => statuses.locationWhenInUse)
  const isEnabled = useStore(location.store, (state) => state.isEnabled)
  return getLocationBlocker(status, isEnabled)
}

/** What prevents exit detection, or null. */
export function useExitBlocker(): PlaceBlocker | null {
  const { settings, permissions } = useRuntime()
  const status = useStore(permissions.store, (statuses) => statuses.locationWhenInUse)
  const exitBlocker = useStore(settings.store, (state) => getExitBlocker(state, status))
  const locationBlocker = useLocationBlocker()
  return exitBlocker ?? locationBlocker
}
