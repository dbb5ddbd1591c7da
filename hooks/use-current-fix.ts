import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import type { LocationFix } from '@/lib/device/location'
import { isCurrentFix } from '@/lib/places/availability'
import { useStore } from 'zustand'

/** The latest fix, while it is recent and accurate enough to compare with a place. */
export function useCurrentFix(): LocationFix | null {
  const { location, services } = useRuntime()
  const isVisible = useIsScreenVisible()
  const fix = useStore(location.store, (state) => (isVisible ? state.latestFix : null))
  return useCurrentTime(() => isCurrentFix(services.clock, fix)) ? fix : null
}
