import { useRuntime } from '@/hooks/use-runtime'
import type { WalkStartFailure } from '@/lib/walk/types'
import { useCallback, useSyncExternalStore } from 'react'

/** What prevents a walk from starting now, or null. */
export function useStartBlocker(): WalkStartFailure | null {
  const { walk, permissions, location } = useRuntime()
  const subscribeToStores = useCallback(
    (listener: () => void) => {
      const unsubscribers = [walk, permissions, location].map(({ store }) =>
        store.subscribe(listener)
      )
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    [walk, permissions, location]
  )
  return useSyncExternalStore(subscribeToStores, () => walk.getStartBlocker())
}
