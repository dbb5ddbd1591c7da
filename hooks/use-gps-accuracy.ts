import { useRuntime } from '@/hooks/use-runtime'
import type { CancelTimer } from '@/lib/device/clock'
import { useEffect, useState } from 'react'

const FIX_TIMEOUT_MS = 20_000

/**
 * The accuracy of the latest fix in whole metres, or null without a recent fix. GPS runs at its
 * fastest rate while `isEnabled`.
 */
export function useGpsAccuracy(isEnabled: boolean): number | null {
  const { location, services } = useRuntime()
  const [accuracyM, setAccuracyM] = useState<number | null>(null)

  useEffect(() => {
    if (!isEnabled) return undefined
    let cancelTimer: CancelTimer | undefined
    const unsubscribe = location.subscribeToFixes('walk', (fix) => {
      cancelTimer?.()
      cancelTimer = services.clock.setTimeout(() => setAccuracyM(null), FIX_TIMEOUT_MS)
      setAccuracyM(Math.ceil(fix.accuracyM))
    })
    return () => {
      unsubscribe()
      cancelTimer?.()
      setAccuracyM(null)
    }
  }, [isEnabled, location, services])

  return accuracyM
}
