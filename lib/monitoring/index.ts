import type { SensorEvent } from '@/lib/detectors/events'
import type { ModuleContext } from '@/lib/module'
import { getEventMeasurement } from '@/lib/monitoring/event-measurement'
import { createReadingStore, mapReadings } from '@/lib/monitoring/reading-store'
import { createSamplePipeline } from '@/lib/monitoring/sample-pipeline'
import { createSubscriptions, READING_NAMES } from '@/lib/monitoring/subscriptions'
import type { Monitor, SensorSnapshot } from '@/lib/monitoring/types'
import type { Remarks } from '@/lib/remarks'
import type { PhraseSelector } from '@/lib/remarks/phrase-selector'
import { formatSensorRemark, SENSOR_PHRASINGS } from '@/lib/remarks/sensor-phrases'

interface MonitorContext extends ModuleContext {
  remarks: Remarks
  phrases: PhraseSelector
  isTravelling(): boolean
}

export function createMonitor(context: MonitorContext): Monitor {
  const { services, remarks, phrases } = context
  const { clock } = services
  let interceptEvent: ((event: SensorEvent) => boolean) | null = null
  let isStarted = false

  const pipeline = createSamplePipeline(context, (event) => {
    if (!interceptEvent?.(event)) void publishEvent(event)
  })
  const readings = createReadingStore(services, pipeline, (name) => subscriptions.getStatus(name))
  const subscriptions = createSubscriptions(context, {
    consumers: pipeline.consumers,
    onStreamChange: readings.requestUpdate,
    onModeChange: readings.updateState,
  })

  async function publishEvent(event: SensorEvent, createdAt = clock.getEpochMs()): Promise<void> {
    if (!isStarted) return
    const { kind } = event
    const text = formatSensorRemark(phrases.selectPhrasing(kind, SENSOR_PHRASINGS[kind]), event)
    await remarks.publishRemark({ kind, text, createdAt, ...getEventMeasurement(event) })
  }

  function getSnapshot(): SensorSnapshot {
    const values = pipeline.getValues()
    const statuses = mapReadings(subscriptions.getStatus)
    return {
      ...mapReadings((name) => (statuses[name] === 'live' ? values[name] : null)),
      statuses,
      lastShakeAt: values.lastShakeAt,
      stepsCountedSince: values.stepsCountedSince,
      at: clock.getEpochMs(),
    }
  }

  async function applyReference(relAltM: number): Promise<boolean> {
    if (subscriptions.getStatus('pressureHpa') !== 'live') return false
    const write = pipeline.setReference(relAltM)
    readings.updateState()
    await write
    return true
  }

  return {
    store: readings.store,
    getSnapshot,
    publishEvent,
    retainReadings: subscriptions.retainReadings,
    takeSnapshot: (readingNames = READING_NAMES) =>
      subscriptions.runWithReadings(readingNames, getSnapshot),
    setReference: async (relAltM = 0) =>
      subscriptions.runWithReadings(['pressureHpa'], () => applyReference(relAltM)),
    setEventInterceptor: (interceptor) => void (interceptEvent = interceptor),
    applyExternalEvent(event, ageMs) {
      if (!isStarted) return
      pipeline.applyExternalEvent(event, Math.max(0, ageMs))
      readings.requestUpdate()
    },
    async start() {
      await pipeline.loadState()
      isStarted = true
      readings.startUpdates()
      subscriptions.startStreams()
    },
    async stop() {
      isStarted = false
      readings.stopUpdates()
      subscriptions.stopStreams()
    },
  }
}
