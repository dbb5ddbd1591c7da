import { useRuntime } from '@/hooks/use-runtime'
import type { CancelTimer } from '@/lib/device/clock'
import type { Services } from '@/lib/services'
import { createEmitter, type Emitter, type Unsubscribe } from '@/lib/utils/emitter'
import { useSyncExternalStore } from 'react'

const TICK_INTERVAL_MS = 1000

type Ticker = Pick<Emitter<void>, 'subscribe'>

const tickers = new WeakMap<Services, Ticker>()

/**
 * Derives a value from the current time, such as "12 min ago". The component re-renders only when
 * that value changes.
 */
export function useCurrentTime<Value extends string | number | boolean | null>(
  selectValue: (epochMs: number) => Value
): Value {
  const { services } = useRuntime()
  return useSyncExternalStore(getTicker(services).subscribe, () =>
    selectValue(services.clock.getEpochMs())
  )
}

function getTicker(services: Services): Ticker {
  const ticker = tickers.get(services) ?? createTicker(services)
  tickers.set(services, ticker)
  return ticker
}

/** One timer for all subscribers. It pauses in the background, where screens stay mounted. */
function createTicker({ clock, appState }: Services): Ticker {
  const ticks = createEmitter<void>()
  let cancelTimer: CancelTimer | undefined
  let unsubscribeFromAppState: Unsubscribe | undefined

  function runTick(): void {
    cancelTimer?.()
    if (!appState.isForeground()) return
    cancelTimer = clock.setTimeout(runTick, TICK_INTERVAL_MS)
    ticks.emit()
  }

  return {
    subscribe(listener) {
      if (ticks.getListenerCount() === 0) {
        unsubscribeFromAppState = appState.subscribe(runTick)
        runTick()
      }
      const unsubscribe = ticks.subscribe(listener)
      return () => {
        unsubscribe()
        if (ticks.getListenerCount() > 0) return
        unsubscribeFromAppState?.()
        cancelTimer?.()
      }
    },
  }
}
