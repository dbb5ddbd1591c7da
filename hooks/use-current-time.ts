import { useRuntime } from '@/hooks/use-runtime'
import { useCallback, useSyncExternalStore } from 'react'

const TICK_INTERVAL_MS = 1000

/**
 * Derives a value from the current time, such as "12 min ago". The component re-renders only when
 * that value changes.
 */
export function useCurrentTime<Value extends string | number | boolean | null>(
  selectValue: (epochMs: number) => Value
): Value {
  const { clock } = useRuntime().services
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const handleTick = (): void => {
        cancelTimer = clock.setTimeout(handleTick, TICK_INTERVAL_MS)
        listener()
      }
      let cancelTimer = clock.setTimeout(handleTick, TICK_INTERVAL_MS)
      return () => cancelTimer()
    },
    [clock]
  )
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getEpochMs()))
}
