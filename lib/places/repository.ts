import { setValue } from '@/db/key-values'
import { listPlaces, updatePlacePresence, type Place } from '@/db/places'
import type { PendingCrossings } from '@/lib/detectors/place-exit'
import type { ModuleContext } from '@/lib/module'
import { createStoredValue } from '@/lib/stored-value'
import { MINUTE_MS } from '@/lib/utils/time'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

const CROSSINGS_KEY = 'pendingCrossings'
const RETRY_DELAY_MS = MINUTE_MS

const crossingsSchema = v.record(
  v.string(),
  v.object({ startedAt: v.number(), fixCount: v.number() })
)

export interface PlacesState {
  places: readonly Place[]
  /** Stored, because Android may deliver each background fix to a new process. */
  pendingCrossings: PendingCrossings
}

/** Memory holds the current presence and the database follows, so a failed write stops nothing. */
export interface PlaceRepository {
  store: StoreApi<PlacesState>
  loadPlaces(): Promise<void>
  unloadPlaces(): void
  /** Applies the changes at once. Writes only if something is unsaved. */
  savePresence(changedPlaces: readonly Place[], pendingCrossings: PendingCrossings): void
  waitForWrites(): Promise<void>
}

export function createPlaceRepository({ database, services }: ModuleContext): PlaceRepository {
  const store = createStore<PlacesState>(() => ({ places: [], pendingCrossings: {} }))
  const storedCrossings = createStoredValue(database, CROSSINGS_KEY, crossingsSchema)
  /** After a failed write, the monotonic time at which to write every place again. */
  let retryAtMs = Infinity
  let lastWrite = Promise.resolve()

  async function writePresence(changedPlaces: readonly Place[]): Promise<void> {
    const { places, pendingCrossings } = store.getState()
    const unsavedPlaces = retryAtMs === Infinity ? changedPlaces : places
    retryAtMs = Infinity
    try {
      await database.write(['places', 'key_values'], async (sql) => {
        for (const place of unsavedPlaces) await updatePlacePresence(sql, place)
        await setValue(sql, CROSSINGS_KEY, pendingCrossings)
      })
    } catch {
      retryAtMs = services.clock.getMonotonicMs() + RETRY_DELAY_MS
    }
  }

  return {
    store,
    async loadPlaces() {
      const places = await database.read(listPlaces)
      store.setState({ places, pendingCrossings: (await storedCrossings.loadValue()) ?? {} })
    },
    waitForWrites: () => lastWrite,
    unloadPlaces: () => store.setState(store.getInitialState()),
    savePresence(changedPlaces, pendingCrossings) {
      const state = store.getState()
      const hasChanges =
        changedPlaces.length > 0 || !shallow(pendingCrossings, state.pendingCrossings)
      if (hasChanges) {
        const changesById = new Map(changedPlaces.map((place) => [place.id, place]))
        const places = state.places.map((place) => changesById.get(place.id) ?? place)
        store.setState({ places, pendingCrossings })
      }
      if (hasChanges || services.clock.getMonotonicMs() >= retryAtMs) {
        lastWrite = writePresence(changedPlaces)
      }
    },
  }
}
