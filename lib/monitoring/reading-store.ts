import type { CancelTimer } from '@/lib/device/clock'
import type { ReadonlyStore } from '@/lib/module'
import type { SamplePipeline } from '@/lib/monitoring/sample-pipeline'
import { READING_NAMES } from '@/lib/monitoring/subscriptions'
import type { MonitorState, Reading, ReadingName, ReadingStatus } from '@/lib/monitoring/types'
import type { Services } from '@/lib/services'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { MINUTE_MS, SECOND_MS } from '@/lib/utils/time'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

const THROTTLE_INTERVAL_MS = 250
/** Above 0.5, noise at a rounding boundary does not make a value flicker. */
const DISPLAY_HYSTERESIS_STEPS = 0.8
const EMPTY_HISTORY: readonly number[] = []

const DISPLAY_STEPS_PER_UNIT: Record<ReadingName, number> = {
  pressureHpa: 10,
  relAltM: 10,
  fieldUT: 1,
  accelPeakG: 1000,
  headingDeg: 1,
  stepsToday: 1,
}

const INITIAL_STATE: MonitorState = {
  ...mapReadings<Reading>(() => ({ status: 'off', value: null, history: EMPTY_HISTORY })),
  referenceSetAt: null,
  lastShakeAt: null,
  stepsCountedSince: null,
}

export interface ReadingStore {
  store: ReadonlyStore<MonitorState>
  startUpdates(): void
  stopUpdates(): void
  /** For samples: throttled, and skipped in the background. */
  requestUpdate(): void
  /** For the results of a command, which must show at once. */
  updateState(): void
}

export function createReadingStore(
  { clock, appState }: Services,
  pipeline: SamplePipeline,
  getStatus: (name: ReadingName) => ReadingStatus
): ReadingStore {
  const store = createStore(() => INITIAL_STATE)
  let unsubscribeFromAppState: Unsubscribe | null = null
  let cancelTimer: CancelTimer | null = null
  let isForeground = false
  let isUpdateRequested = false

  function updateState(): void {
    cancelTimer?.()
    isUpdateRequested = false
    if (!unsubscribeFromAppState) return
    // Without samples, time alone makes a reading stale and rolls the steps over at midnight.
    if (isForeground) scheduleIdleUpdate()
    const values = pipeline.getValues()
    const state = { ...values, ...mapReadings((name) => buildReading(name, values[name])) }
    if (!shallow(state, store.getState())) store.setState(state)
  }

  function scheduleIdleUpdate(): void {
    const isActive = (name: ReadingName): boolean => ['live', 'waiting'].includes(getStatus(name))
    if (isActive('pressureHpa') || isActive('fieldUT') || isActive('accelPeakG')) {
      cancelTimer = clock.setTimeout(updateState, SECOND_MS)
    } else if (isActive('stepsToday')) {
      cancelTimer = clock.setTimeout(updateState, MINUTE_MS - (clock.getEpochMs() % MINUTE_MS))
    }
  }

  function buildReading(name: ReadingName, latestValue: number | null): Reading {
    const previous = store.getState()[name]
    const reading: Reading = { status: getStatus(name), value: null, history: EMPTY_HISTORY }
    if (reading.status === 'live' && latestValue !== null) {
      reading.value = roundForDisplay(latestValue, previous.value, DISPLAY_STEPS_PER_UNIT[name])
      reading.history = pipeline.histories[name]?.getPoints() ?? EMPTY_HISTORY
    }
    return shallow(reading, previous) ? previous : reading
  }

  return {
    store,
    updateState,
    requestUpdate() {
      if (isUpdateRequested || !isForeground) return
      isUpdateRequested = true
      cancelTimer?.()
      cancelTimer = clock.setTimeout(updateState, THROTTLE_INTERVAL_MS)
    },
    startUpdates() {
      isForeground = appState.isForeground()
      unsubscribeFromAppState = appState.subscribe((value) => {
        isForeground = value
        updateState()
      })
    },
    stopUpdates() {
      unsubscribeFromAppState?.()
      unsubscribeFromAppState = null
      isForeground = false
      cancelTimer?.()
      store.setState(INITIAL_STATE)
    },
  }
}

export function mapReadings<Value>(
  getValue: (name: ReadingName) => Value
): Record<ReadingName, Value> {
  const entries = READING_NAMES.map((name) => [name, getValue(name)])
  return Object.fromEntries(entries) as Record<ReadingName, Value>
}

function roundForDisplay(
  value: number,
  displayedValue: number | null,
  stepsPerUnit: number
): number {
  const isWithinHysteresis =
    displayedValue !== null &&
    Math.abs(value - displayedValue) * stepsPerUnit < DISPLAY_HYSTERESIS_STEPS
  return isWithinHysteresis ? displayedValue : Math.round(value * stepsPerUnit) / stepsPerUnit + 0
}
