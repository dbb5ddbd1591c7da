import { useLocationBlocker } from '@/hooks/use-place-blockers'
import { useRuntime } from '@/hooks/use-runtime'
import { MAX_PLACE_ACCURACY_M } from '@/lib/detectors/place-exit'
import type { LocationFix } from '@/lib/device/location'
import type { LocationBlocker } from '@/lib/location/blockers'
import { useEffect, useState } from 'react'

const CENTER_REQUEST = { maxAgeMs: 5000, targetAccuracyM: 15, timeoutMs: 20_000 }

export interface PlaceCenterSearch {
  /** The best fix so far, however inaccurate. */
  bestFix: LocationFix | null
  /** `bestFix`, once it is accurate enough to be the centre of a place. */
  center: LocationFix | null
  isSearching: boolean
  blocker: LocationBlocker | null
  restartSearch(): void
}

/** Finds the position at which the screen was opened, and refines it for up to 20 s. */
export function usePlaceCenter(): PlaceCenterSearch {
  const { location } = useRuntime()
  const blocker = useLocationBlocker()
  const [bestFix, setBestFix] = useState<LocationFix | null>(null)
  const [isFinished, setIsFinished] = useState(false)
  const isSearching = !isFinished && blocker === null

  useEffect(() => {
    if (!isSearching) return undefined
    const controller = new AbortController()
    const { signal } = controller
    void location.requestFix({ ...CENTER_REQUEST, signal, onProgress: setBestFix }).then(() => {
      // A search that found location switched off resumes when it is switched on.
      if (!signal.aborted && location.store.getState().isEnabled) setIsFinished(true)
    })
    return () => controller.abort()
  }, [location, isSearching])

  return {
    bestFix,
    center: bestFix && bestFix.accuracyM <= MAX_PLACE_ACCURACY_M ? bestFix : null,
    isSearching,
    blocker,
    restartSearch() {
      setBestFix(null)
      setIsFinished(false)
    },
  }
}
