import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { useVisibleStore } from '@/hooks/use-visible-store'
import type { LocationFix } from '@/lib/device/location'
import { isCurrentFix } from '@/lib/places/availability'

/** The latest fix, while it is recent and accurate enough to compare with a place. */
export function useCurrentFix(): LocationFix | null {
  const { location, services } = useRuntime()
  const fix = useVisibleStore(location.store, (state) => state.latestFix)
  return useCurrentTime(() => isCurrentFix(services.clock, fix)) ? fix : null
}
