import type { Coordinates } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'
import { computeDistanceM } from '@/lib/location/geodesy'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import { announceExit } from '@/lib/places/announcer'
import { getExitBlocker } from '@/lib/places/availability'
import { createPlaceCommands, type PlaceCommands } from '@/lib/places/commands'
import { watchPlaceExits } from '@/lib/places/exit-watcher'
import { createPlaceRepository, type PlacesState } from '@/lib/places/repository'
import type { Unsubscribe } from '@/lib/utils/emitter'

export interface Places extends RuntimeModule, PlaceCommands {
  store: ReadonlyStore<PlacesState>
  /** Names of the places whose radius contains `coordinates`, nearest first. */
  findPlaceNames(coordinates: Coordinates): string[]
  /** Resolves when every fix received so far has been stored, logged and notified. */
  waitUntilIdle(): Promise<void>
}

export function createPlaces(context: FeatureContext): Places {
  const { settings, permissions } = context
  const repository = createPlaceRepository(context)
  const commands = createPlaceCommands(context, repository)
  const { store } = repository
  const pendingTasks = new Set<Promise<unknown>>()
  let isStarted = false
  let subscriptions: Unsubscribe[] = []
  let stopWatching: Unsubscribe | undefined

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (!isStarted) return Promise.reject(new Error('The places module is not started'))
    const result = task().finally(() => pendingTasks.delete(result))
    pendingTasks.add(result)
    return result
  }

  async function waitUntilIdle(): Promise<void> {
    await Promise.allSettled([...pendingTasks, repository.waitForWrites()])
  }

  function updateWatcher(): void {
    const locationStatus = permissions.store.getState().locationWhenInUse
    if (isStarted && getExitBlocker(settings.store.getState(), locationStatus) === null) {
      stopWatching ??= watchPlaceExits(context, repository, (places) => {
        void runTask(() => announceExit(context, places))
      })
    } else {
      stopWatching?.()
      stopWatching = undefined
    }
  }

  /** A place that was left while detection was off must not be announced when it resumes. */
  function handleConditionChange(): void {
    const wasWatching = stopWatching !== undefined
    updateWatcher()
    if (wasWatching || !stopWatching) return
    const insidePlaces = store.getState().places.filter((place) => place.insideState === 'inside')
    const resetPlaces = insidePlaces.map((place) => ({ ...place, insideState: 'unknown' as const }))
    repository.savePresence(resetPlaces, {})
  }

  return {
    store,
    waitUntilIdle,
    addPlace: (details, center) => runTask(() => commands.addPlace(details, center)),
    editPlace: (placeId, details) => runTask(() => commands.editPlace(placeId, details)),
    removePlace: (placeId) => runTask(() => commands.removePlace(placeId)),
    findPlaceNames: (coordinates) =>
      store
        .getState()
        .places.map((place) => ({ place, distanceM: computeDistanceM(place, coordinates) }))
        .filter(({ place, distanceM }) => distanceM <= place.radiusM)
        .sort((left, right) => left.distanceM - right.distanceM)
        .map(({ place }) => place.name),
    async start() {
      await repository.loadPlaces()
      isStarted = true
      subscriptions = [
        settings.store.subscribe(handleConditionChange),
        permissions.store.subscribe(handleConditionChange),
      ]
      updateWatcher()
    },
    async stop() {
      isStarted = false
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
      updateWatcher()
      await waitUntilIdle()
      repository.unloadPlaces()
    },
  }
}
