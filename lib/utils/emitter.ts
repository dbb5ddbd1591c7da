export type Unsubscribe = () => void

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe
  emit(event: Event): void
  getListenerCount(): number
}

/** The listener array is replaced on change, so `emit` allocates nothing and is re-entrant. */
export function createEmitter<Event>(): Emitter<Event> {
  let listeners: ((event: Event) => void)[] = []
  return {
    subscribe(listener) {
      listeners = [...listeners, listener]
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener)
      }
    },
    emit(event) {
      for (const listener of listeners) listener(event)
    },
    getListenerCount: () => listeners.length,
  }
}
