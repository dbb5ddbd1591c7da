import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import type { LocationFix } from '@/lib/device/location'
import { isCurrentFix } from '@/lib/places/availability'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { useSyncExternalStore } from 'react'

/**
 * The latest fix, while it is recent and accurate enough to compare with a place. A fix does not
 * re-render a hidden screen.
 */
export function useCurrentFix(): LocationFix | null {
  const { location, services } = useRuntime()
  const fix = useSyncExternalStore(
    useIsScreenVisible() ? location.store.subscribe : skipSubscription,
    () => location.store.getState().latestFix
  )
  return useCurrentTime(() => isCurrentFix(services.clock, fix)) ? fix : null
}

function skipSubscription(): Unsubscribe {
  return () => undefined
}
