import type { SensorName } from '@/lib/device/sensors'
import type { ModuleContext } from '@/lib/module'
import type { SampleConsumers } from '@/lib/monitoring/sample-pipeline'
import {
  createSensorStream,
  type SensorStream,
  type StreamMode,
} from '@/lib/monitoring/sensor-stream'
import type { ReadingName, ReadingStatus } from '@/lib/monitoring/types'
import type { Unsubscribe } from '@/lib/utils/emitter'

/** The iOS barometer reports about once a second. */
const FIRST_SAMPLE_TIMEOUT_MS = 1500

const READING_SENSORS: Record<ReadingName, SensorName> = {
  pressureHpa: 'pressure',
  relAltM: 'pressure',
  fieldUT: 'magneticField',
  accelPeakG: 'acceleration',
  headingDeg: 'heading',
  stepsToday: 'steps',
}

export const READING_NAMES = Object.keys(READING_SENSORS) as ReadingName[]
const SENSOR_NAMES = [...new Set(Object.values(READING_SENSORS))]

/** Keeps exactly those sensors running that the settings, permissions and retainers call for. */
export interface Subscriptions {
  startStreams(): void
  stopStreams(): void
  getStatus(readingName: ReadingName): ReadingStatus
  retainReadings(readingNames: readonly ReadingName[]): () => void
  /** Runs `task` once the sensors behind `readingNames` have each had time for a first sample. */
  runWithReadings<Result>(readingNames: readonly ReadingName[], task: () => Result): Promise<Result>
}

interface SubscriptionOptions {
  consumers: SampleConsumers
  onStreamChange(): void
  onModeChange(): void
}

export function createSubscriptions(
  { services, settings, permissions }: ModuleContext,
  { consumers, onStreamChange, onModeChange }: SubscriptionOptions
): Subscriptions {
  const retainers = new Set<SensorName[]>()
  const pendingWaits = new Set<() => void>()
  const streams = Object.fromEntries(
    SENSOR_NAMES.map((name) => [name, createStream(name)])
  ) as Record<SensorName, SensorStream>
  let isStarted = false
  let unsubscribers: Unsubscribe[] = []

  function createStream<Name extends SensorName>(name: Name): SensorStream {
    return createSensorStream(services, name, {
      consumer: consumers[name],
      onChange() {
        if (pendingWaits.size > 0) checkPendingWaits()
        onStreamChange()
      },
    })
  }

  function selectMode(name: SensorName): StreamMode {
    const { monitoring, shakeOn } = settings.store.getState()
    if (!isStarted) return 'off'
    const permissionName = name === 'heading' ? 'locationWhenInUse' : 'motion'
    if (!permissions.hasPermission(permissionName)) return 'noPermission'
    if (!monitoring && ![...retainers].some((names) => names.includes(name))) return 'off'
    // Only the shake detector uses the accelerometer, the sensor that costs the most power.
    return name === 'acceleration' && !(monitoring && shakeOn) ? 'standby' : 'subscribed'
  }

  function updateModes(): void {
    for (const name of SENSOR_NAMES) streams[name].setMode(selectMode(name))
    checkPendingWaits()
    onModeChange()
  }

  function refreshAvailability(): void {
    for (const name of SENSOR_NAMES) void streams[name].refreshAvailability().then(onModeChange)
  }

  function checkPendingWaits(): void {
    for (const checkWait of pendingWaits) checkWait()
  }

  function waitForFirstSamples(readingNames: readonly ReadingName[]): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimeout = services.clock.setTimeout(finishWait, FIRST_SAMPLE_TIMEOUT_MS)
      const isStarting = (name: ReadingName): boolean =>
        streams[READING_SENSORS[name]].isStarting(FIRST_SAMPLE_TIMEOUT_MS)
      function checkWait(): void {
        if (!readingNames.some(isStarting)) finishWait()
      }
      function finishWait(): void {
        cancelTimeout()
        pendingWaits.delete(checkWait)
        resolve()
      }
      pendingWaits.add(checkWait)
      checkWait()
    })
  }

  function retainReadings(readingNames: readonly ReadingName[]): () => void {
    const sensorNames = readingNames.map((name) => READING_SENSORS[name])
    // Without steps, a hill would be taken for weather.
    if (readingNames.includes('relAltM')) sensorNames.push('steps')
    retainers.add(sensorNames)
    updateModes()
    return () => {
      if (retainers.delete(sensorNames)) updateModes()
    }
  }

  return {
    retainReadings,
    getStatus: (readingName) => streams[READING_SENSORS[readingName]].getStatus(),
    async runWithReadings(readingNames, task) {
      const releaseReadings = retainReadings(readingNames)
      try {
        await waitForFirstSamples(readingNames)
        return task()
      } finally {
        releaseReadings()
      }
    },
    startStreams() {
      isStarted = true
      unsubscribers = [
        settings.store.subscribe(updateModes),
        permissions.store.subscribe(updateModes),
        services.appState.subscribe((isForeground) => {
          if (isForeground) refreshAvailability()
        }),
      ]
      updateModes()
      refreshAvailability()
    },
    stopStreams() {
      isStarted = false
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe()
      retainers.clear()
      updateModes()
    },
  }
}
