import type { FloorEvent } from '@/lib/detectors/events'
import { createFloorDetector, type FloorDetector } from '@/lib/detectors/floor'
import type { PressureSample } from '@/lib/device/sensors'
import type { ModuleContext } from '@/lib/module'
import type { SampleConsumer } from '@/lib/monitoring/sensor-stream'
import { createStoredValue } from '@/lib/stored-value'
import { HOUR_MS, isYoungerThan, MINUTE_MS, SECOND_MS } from '@/lib/utils/time'
import * as v from 'valibot'

/** Weather that went untracked for longer than this can have moved the baseline by floors. */
export const MAX_UNTRACKED_MS = 3 * HOUR_MS
/** Longer than a one-off reading, which must not count as tracking the weather. */
const SAVE_CHECK_INTERVAL_MS = 10 * SECOND_MS
const MAX_SAVE_INTERVAL_MS = 10 * MINUTE_MS
/** About 0.4 m. */
const MAX_UNSAVED_DRIFT_HPA = 0.05

const baselineSchema = v.object({
  pressureHpa: v.pipe(v.number(), v.minValue(1)),
  setAt: v.number(),
  /** Epoch milliseconds up to which `pressureHpa` has followed the weather. */
  trackedAt: v.number(),
})

type Baseline = v.InferOutput<typeof baselineSchema>

/** Runs the floor detector and keeps its baseline across subscriptions and launches. */
export interface Altimeter extends SampleConsumer<PressureSample> {
  loadBaseline(): Promise<void>
  getRelativeAltitudeM(): number
  getReferenceSetAt(): number | null
  /** Requires a sample in the current sequence. */
  setReference(relAltM: number): Promise<void>
}

interface AltimeterOptions {
  isStepping(nowMs: number): boolean
  onEvent(event: FloorEvent): void
}

export function createAltimeter(
  { services: { clock, background }, database, settings, permissions }: ModuleContext,
  { isStepping, onEvent }: AltimeterOptions
): Altimeter {
  const storedBaseline = createStoredValue(database, 'baseline', baselineSchema)
  let baseline: Baseline | null = null
  let savedBaseline: Baseline | null = null
  let detector: FloorDetector | null = null
  let nextSaveCheckMs = 0

  function startDetector({ pressureHpa }: PressureSample, nowMs: number): FloorDetector {
    if (!baseline || !isYoungerThan(clock, baseline.trackedAt, MAX_UNTRACKED_MS)) {
      baseline = createBaseline(pressureHpa)
      flushBaseline()
    }
    nextSaveCheckMs = nowMs + SAVE_CHECK_INTERVAL_MS
    return createFloorDetector(settings.store.getState().floorThresholdM, baseline.pressureHpa)
  }

  function canRunInBackground(): boolean {
    if (background.mechanism === 'foregroundService') return true
    return background.mechanism !== 'none' && permissions.hasPermission('locationWhenInUse')
  }

  function createBaseline(pressureHpa: number, setAt = clock.getEpochMs()): Baseline {
    return { pressureHpa, setAt, trackedAt: clock.getEpochMs() }
  }

  function trackBaseline(pressureHpa: number): void {
    baseline = createBaseline(pressureHpa, baseline?.setAt)
    const isSavedCopyCurrent =
      savedBaseline !== null &&
      Math.abs(pressureHpa - savedBaseline.pressureHpa) < MAX_UNSAVED_DRIFT_HPA &&
      isYoungerThan(clock, savedBaseline.trackedAt, MAX_SAVE_INTERVAL_MS)
    if (!isSavedCopyCurrent) flushBaseline()
  }

  /** A failed write is repeated by the next periodic one. */
  function flushBaseline(): void {
    if (!baseline || baseline === savedBaseline) return
    savedBaseline = baseline
    storedBaseline.saveValue(baseline).catch(() => undefined)
  }

  return {
    async loadBaseline() {
      baseline = savedBaseline = await storedBaseline.loadValue()
    },
    addSample(sample, nowMs) {
      const { floorThresholdM, floorOn, monitoring } = settings.store.getState()
      // Where the app cannot run in the background, a long gap means that it was closed.
      if (nowMs > nextSaveCheckMs + MINUTE_MS && !canRunInBackground()) detector = null
      detector ??= startDetector(sample, nowMs)
      detector.setThreshold(floorThresholdM)
      detector.setStepping(isStepping(nowMs))
      const event = detector.addSample(sample)
      if (nowMs >= nextSaveCheckMs) {
        nextSaveCheckMs = nowMs + SAVE_CHECK_INTERVAL_MS
        trackBaseline(detector.getBaselineHpa())
      }
      if (event && monitoring && floorOn) onEvent(event)
    },
    endSequence() {
      detector = null
      flushBaseline()
    },
    getRelativeAltitudeM: () => detector?.getRelativeAltitudeM() ?? 0,
    getReferenceSetAt: () => baseline?.setAt ?? null,
    async setReference(relAltM) {
      if (!detector) throw new Error('setReference requires a pressure sample')
      detector.setReference(relAltM)
      baseline = savedBaseline = createBaseline(detector.getBaselineHpa())
      await storedBaseline.saveValue(baseline)
    },
  }
}
