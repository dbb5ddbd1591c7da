import type { ScreenActions } from '@/test/simulation/actions/types'
import { runCommand } from '@/test/simulation/command'
import type { App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'
import {
  createMarker,
  encodePlace,
  getPlaceKey,
  MARKER_PATTERN,
} from '@/test/simulation/stored-state'

export const PLACE_ACTIONS: ScreenActions = {
  addPlace: [3, addPlace],
  editPlace: [2, editPlace],
  removePlace: [1, removePlace],
  requestFix: [1, requestFix],
  displayLivePosition: [
    1,
    ({ clock, random }, { runtime }) =>
      clock
        .waitForDuration(random.sampleDurationMs(10, 20_000))
        .then(runtime.location.subscribeToFixes('nearPlace', () => {})),
  ],
}

function addPlace(simulation: Simulation, { runtime }: App) {
  const { lat, lon } = simulation.world.state
  const details = sampleDetails(simulation, createMarker(simulation))
  savePlace(simulation, { ...details, lat, lon }, () =>
    runtime.places.addPlace(details, { lat, lon })
  )
}

function editPlace(simulation: Simulation, app: App) {
  const place = samplePlace(simulation, app)
  if (!place) return
  const details = sampleDetails(simulation, String(place.name.match(MARKER_PATTERN)))
  savePlace(simulation, { ...place, ...details }, () =>
    app.runtime.places.editPlace(place.id, details)
  )
}

function removePlace(simulation: Simulation, app: App) {
  const place = samplePlace(simulation, app)
  if (!place) return
  const description = `removePlace(${place.name})`
  void runCommand(simulation, description, () => app.runtime.places.removePlace(place.id), {
    writes: [simulation.history.beginDeletion(getPlaceKey(place))],
    mayReject: true,
  })
}

function requestFix({ clock, random }: Simulation, { runtime }: App) {
  const controller = new AbortController()
  clock.setTimeout(() => controller.abort(), random.sampleDurationMs(10, 30_000))
  const request = { maxAgeMs: 10_000, targetAccuracyM: 25, timeoutMs: 15_000 }
  return runtime.location.requestFix({ ...request, signal: controller.signal })
}

function savePlace(simulation: Simulation, place, executeCommand: () => Promise<unknown>) {
  void runCommand(simulation, `savePlace(${encodePlace(place)})`, executeCommand, {
    writes: [simulation.history.beginWrite(getPlaceKey(place), encodePlace(place))],
    mayReject: true,
  })
}

function samplePlace({ random }: Simulation, { runtime }: App) {
  const { places } = runtime.places.store.getState()
  return places.length > 0 ? random.sampleItem(places) : null
}

function sampleDetails({ random }: Simulation, marker: string) {
  return {
    name: `${random.sampleItem(['Home', 'Gran’s $&', "O'Neill 🐚"])} ${marker}`,
    radiusM: random.sampleItem([50, 50, 150, 1000]),
    reminderText: random.sampleItem(['', 'keys, wallet']),
  }
}
