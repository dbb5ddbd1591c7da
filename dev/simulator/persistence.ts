import type { StoreApi } from 'zustand/vanilla'

const KEY_PREFIX = 'clamour-simulator.'

const valueGetters = new Map<string, () => unknown>()

window.addEventListener('pagehide', () => {
  for (const [key, getValue] of valueGetters) {
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(getValue()))
  }
})

/** Returns what the previous page load saved under `key`, and saves `getValue()` on unload. */
export function persistValue<Value>(key: string, getValue: () => Value): Value | null {
  valueGetters.set(key, getValue)
  return JSON.parse(localStorage.getItem(KEY_PREFIX + key) ?? 'null') as Value | null
}

/** Makes the part of `store` that `selectState` picks survive a reload. */
export function persistStore<State extends object>(
  key: string,
  store: StoreApi<State>,
  selectState: (state: State) => Partial<State> = (state) => state
): void {
  store.setState(persistValue(key, () => selectState(store.getState())) ?? {})
}

export function clearPersistedValues(): void {
  for (const key of valueGetters.keys()) localStorage.removeItem(KEY_PREFIX + key)
  valueGetters.clear()
}
