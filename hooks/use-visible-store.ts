import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { useSyncExternalStore } from 'react'
import type { StoreApi } from 'zustand'

/** Like `useStore`, except that a change does not re-render a hidden screen. */
export function useVisibleStore<State, Value>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value
): Value {
  return useSyncExternalStore(useIsScreenVisible() ? store.subscribe : skipSubscription, () =>
    selectValue(store.getState())
  )
}

function skipSubscription(): Unsubscribe {
  return () => undefined
}
