import type { SensorDetectorKind, SensorEvent } from '@/lib/detectors/events'
import { createFloorDetector, type FloorDetector } from '@/lib/detectors/floor'
import { createMagnetDetector, MAGNET_COOLDOWN_MS } from '@/lib/detectors/magnet'
import { createShakeDetector, SHAKE_COOLDOWN_MS } from '@/lib/detectors/shake'
import type { Clock } from '@/lib/device/clock'
import type { PressureSample, SensorName, SensorSamples, VectorSample } from '@/lib/device/sensors'
import { MAX_UNTRACKED_MS } from '@/lib/monitoring/altimeter'
import { createDetectorRunner } from '@/lib/monitoring/detector-runner'
import { STEPPING_TIMEOUT_MS } from '@/lib/monitoring/step-counter'
import { SAMPLE_VALIDATORS } from '@/lib/monitoring/validation'
import type { Reference, WatchConfiguration } from '@/lib/watch/protocol'

/** A watch's barometer can take 2.5 s between samples. */
const STALE_TIMEOUT_MS = 6000

export interface DetectorSet {
  addSample<Name extends SensorName>(
    name: Name,
    sample: SensorSamples[Name],
    configuration: WatchConfiguration
  ): void
  isLive(kind: SensorDetectorKind): boolean
  /** Undefined while the barometer is not live. */
  getReference(): Reference | undefined
  setReference(reference: Reference): void
}

interface DetectorSetOptions {
  clock: Clock
  onEvent(event: SensorEvent): void
  /** A sensor that was not live has delivered a sample. */
  onResume(): void
}

type SampleHandlers = {
  [Name in SensorName]: (sample: SensorSamples[Name], configuration: WatchConfiguration) => void
}

export function createDetectorSet({ clock, onEvent, onResume }: DetectorSetOptions): DetectorSet {
  const receivedMs = { floor: -Infinity, shake: -Infinity, magnet: -Infinity }
  const timestampsMs = { ...receivedMs }
  const steps = { count: Infinity, countedMs: -Infinity }
  let floor: FloorDetector | null = null
  let referenceSetAt = 0
  let threshold = 0

  const runnerOptions = { onEvent, getThreshold: () => threshold }
  const runners = {
    shake: createDetectorRunner({
      ...runnerOptions,
      createDetector: createShakeDetector,
      cooldownMs: SHAKE_COOLDOWN_MS,
    }),
    magnet: createDetectorRunner({
      ...runnerOptions,
      createDetector: createMagnetDetector,
      cooldownMs: MAGNET_COOLDOWN_MS,
    }),
  }

  const isLive = (kind: SensorDetectorKind): boolean =>
    clock.getMonotonicMs() - receivedMs[kind] <= STALE_TIMEOUT_MS

  /** Returns the time since the previous sample, or null when `timestampMs` is out of order. */
  function recordArrival(kind: SensorDetectorKind, timestampMs: number): number | null {
    if (!(timestampMs > (isLive(kind) ? timestampsMs[kind] : -Infinity))) return null
    const gapMs = clock.getMonotonicMs() - receivedMs[kind]
    receivedMs[kind] = clock.getMonotonicMs()
    timestampsMs[kind] = timestampMs
    return gapMs
  }

  function addPressure(sample: PressureSample, { floorThresholdM }: WatchConfiguration): void {
    const gapMs = recordArrival('floor', sample.timestampMs)
    if (gapMs === null) return
    if (!floor || gapMs > MAX_UNTRACKED_MS) {
      floor = createFloorDetector(floorThresholdM)
      referenceSetAt = 0
    } else if (gapMs > STALE_TIMEOUT_MS) {
      floor = createFloorDetector(floorThresholdM, floor.getBaselineHpa())
    }
    floor.setThreshold(floorThresholdM)
    floor.setStepping(clock.getMonotonicMs() - steps.countedMs < STEPPING_TIMEOUT_MS)
    const event = floor.addSample(sample)
    if (gapMs > STALE_TIMEOUT_MS) onResume()
    if (event) onEvent(event)
  }

  function addVector(
    kind: keyof typeof runners,
    sample: VectorSample,
    { cooldownStartedAt, shakeThresholdG, magnetDeltaUT }: WatchConfiguration
  ): void {
    const gapMs = recordArrival(kind, sample.timestampMs)
    if (gapMs === null) return
    if (gapMs > STALE_TIMEOUT_MS) {
      runners[kind].endSequence()
      onResume()
    }
    const cooldownAgeMs = clock.getEpochMs() - (cooldownStartedAt[kind] ?? Infinity)
    if (cooldownAgeMs >= 0) runners[kind].startCooldown(clock.getMonotonicMs() - cooldownAgeMs)
    threshold = kind === 'shake' ? shakeThresholdG : magnetDeltaUT
    runners[kind].addSample(sample, clock.getMonotonicMs())
  }

  const handlers: SampleHandlers = {
    pressure: addPressure,
    acceleration: (sample, configuration) => addVector('shake', sample, configuration),
    magneticField: (sample, configuration) => addVector('magnet', sample, configuration),
    heading() {},
    steps({ stepCount }) {
      if (stepCount > steps.count) steps.countedMs = clock.getMonotonicMs()
      steps.count = stepCount
    },
  }

  return {
    isLive,
    addSample(name, sample, configuration) {
      if (SAMPLE_VALIDATORS[name](sample)) handlers[name](sample, configuration)
    },
    getReference: () =>
      floor && isLive('floor')
        ? { setAt: referenceSetAt, relAltM: floor.getRelativeAltitudeM() }
        : undefined,
    setReference({ setAt, relAltM }) {
      if (!floor || !isLive('floor')) return
      floor.setReference(relAltM)
      referenceSetAt = setAt
    },
  }
}
