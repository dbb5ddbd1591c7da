import type { SensorEvent } from '@/lib/detectors/events'
import { createMagnetDetector, MAGNET_COOLDOWN_MS } from '@/lib/detectors/magnet'
import { computeMagnitude } from '@/lib/detectors/math'
import { createShakeDetector, SHAKE_COOLDOWN_MS } from '@/lib/detectors/shake'
import type { SensorName, SensorSamples } from '@/lib/device/sensors'
import type { ModuleContext } from '@/lib/module'
import { createAltimeter } from '@/lib/monitoring/altimeter'
import { createDetectorRunner } from '@/lib/monitoring/detector-runner'
import { createHistory, type History } from '@/lib/monitoring/history'
import { createLastShake } from '@/lib/monitoring/last-shake'
import type { SampleConsumer } from '@/lib/monitoring/sensor-stream'
import { createStepCounter } from '@/lib/monitoring/step-counter'
import type { ReadingName, SensorSnapshot } from '@/lib/monitoring/types'
import { isYoungerThan } from '@/lib/utils/time'

export type SampleConsumers = { [Name in SensorName]: SampleConsumer<SensorSamples[Name]> }

/** Turns valid samples into readings, sparklines and detector events. */
export interface SamplePipeline {
  consumers: SampleConsumers
  histories: Partial<Record<ReadingName, History>>
  loadState(): Promise<void>
  /** The latest values, however old. One is meaningful only while its sensor is live. */
  getValues(): Omit<SensorSnapshot, 'statuses' | 'at'> & { referenceSetAt: number | null }
  setReference(relAltM: number): Promise<void>
  applyExternalEvent(event: SensorEvent, ageMs: number): void
}

export function createSamplePipeline(
  context: ModuleContext & { isTravelling(): boolean },
  onEvent: (event: SensorEvent) => void
): SamplePipeline {
  const { clock } = context.services
  const getSettings = context.settings.store.getState
  const latest = { pressureHpa: 0, fieldUT: 0, headingDeg: 0 }
  const histories = {
    pressureHpa: createHistory('mean', 0.04),
    relAltM: createHistory('mean', 0.3),
    fieldUT: createHistory('peak', 3),
  }
  const lastShake = createLastShake(context.database)
  const steps = createStepCounter(context)
  const altimeter = createAltimeter(context, {
    // In a vehicle too, slow change is terrain rather than weather.
    isStepping: (nowMs) => steps.isStepping(nowMs) || context.isTravelling(),
    onEvent,
  })
  const shake = createDetectorRunner({
    clock,
    createDetector: createShakeDetector,
    cooldownMs: SHAKE_COOLDOWN_MS,
    // The accelerometer is subscribed to only while this detector is on.
    getThreshold: () => getSettings().shakeThresholdG,
    onEvent(event) {
      lastShake.setShake({ peakG: event.peakG, epochMs: clock.getEpochMs() })
      onEvent(event)
    },
  })
  const magnet = createDetectorRunner({
    createDetector: createMagnetDetector,
    cooldownMs: MAGNET_COOLDOWN_MS,
    getThreshold() {
      const { monitoring, magnetOn, magnetDeltaUT } = getSettings()
      return monitoring && magnetOn ? magnetDeltaUT : null
    },
    onEvent,
  })

  const consumers: SampleConsumers = {
    steps,
    acceleration: shake,
    pressure: {
      addSample(sample, nowMs) {
        latest.pressureHpa = sample.pressureHpa
        altimeter.addSample(sample, nowMs)
        histories.pressureHpa.addValue(sample.pressureHpa, nowMs)
        histories.relAltM.addValue(altimeter.getRelativeAltitudeM(), nowMs)
      },
      endSequence() {
        altimeter.endSequence()
        histories.pressureHpa.clearPoints()
        histories.relAltM.clearPoints()
      },
    },
    magneticField: {
      addSample(sample, nowMs) {
        latest.fieldUT = computeMagnitude(sample)
        magnet.addSample(sample, nowMs)
        histories.fieldUT.addValue(latest.fieldUT, nowMs)
      },
      endSequence() {
        magnet.endSequence()
        histories.fieldUT.clearPoints()
      },
    },
    heading: {
      addSample: ({ headingDeg }) => void (latest.headingDeg = headingDeg),
      endSequence: () => undefined,
    },
  }

  return {
    consumers,
    histories,
    async loadState() {
      await Promise.all([altimeter.loadBaseline(), steps.loadTotal(), lastShake.loadShake()])
    },
    getValues() {
      const { stepCount, countedSince } = steps.getStepsToday()
      return {
        ...latest,
        relAltM: altimeter.getRelativeAltitudeM(),
        referenceSetAt: altimeter.getReferenceSetAt(),
        accelPeakG: lastShake.getShake()?.peakG ?? null,
        lastShakeAt: lastShake.getShake()?.epochMs ?? null,
        stepsToday: stepCount,
        stepsCountedSince: countedSince,
      }
    },
    setReference(relAltM) {
      histories.relAltM.clearPoints()
      return altimeter.setReference(relAltM)
    },
    applyExternalEvent(event, ageMs) {
      const eventMs = clock.getMonotonicMs() - ageMs
      if (event.kind === 'magnet') magnet.startCooldown(eventMs)
      if (event.kind !== 'shake') return
      shake.startCooldown(eventMs)
      const previousShake = lastShake.getShake()
      if (previousShake && isYoungerThan(clock, previousShake.epochMs, ageMs)) return
      lastShake.setShake({ peakG: event.peakG, epochMs: clock.getEpochMs() - ageMs })
    },
  }
}
