import type { SensorName, SensorSamples } from '@/lib/device/sensors'
import type { ReadingStatus } from '@/lib/monitoring/types'
import { createSequenceValidator, SAMPLE_VALIDATORS } from '@/lib/monitoring/validation'
import type { Services } from '@/lib/services'
import type { Unsubscribe } from '@/lib/utils/emitter'

const STALE_AGE_MS = 5000
/** These report only changes, so their silence is not a fault. */
const CHANGE_DRIVEN_SENSORS: readonly SensorName[] = ['heading', 'steps']

/** `standby` reports `live` without a subscription, for a reading that needs no new samples. */
export type StreamMode = 'subscribed' | 'standby' | 'off' | 'noPermission'

export interface SampleConsumer<Sample> {
  /** Receives valid samples in timestamp order. `nowMs` is the monotonic time of delivery. */
  addSample(sample: Sample, nowMs: number): void
  /** The subscription has ended, or the sensor clock has restarted. */
  endSequence(): void
}

export interface SensorStream {
  setMode(mode: StreamMode): void
  /** Also retries a subscription that failed. May never settle, so callers must not await it. */
  refreshAvailability(): Promise<void>
  getStatus(): ReadingStatus
  /** Whether the subscription is younger than `maxAgeMs` and has delivered no sample yet. */
  isStarting(maxAgeMs: number): boolean
}

interface StreamOptions<Sample> {
  consumer: SampleConsumer<Sample>
  /** Called after each valid sample and each change of availability. */
  onChange(): void
}

/** One sensor's subscription, and the boundary at which its bad samples are dropped. */
export function createSensorStream<Name extends SensorName>(
  { sensors, clock }: Services,
  name: Name,
  { consumer, onChange }: StreamOptions<SensorSamples[Name]>
): SensorStream {
  const isValidSample = SAMPLE_VALIDATORS[name]
  const staleAgeMs = CHANGE_DRIVEN_SENSORS.includes(name) ? Infinity : STALE_AGE_MS
  let validateSequence = createSequenceValidator()
  let mode: StreamMode = 'off'
  let isAvailable = true
  let unsubscribe: Unsubscribe | null = null
  let isListening = false
  let hasSample = false
  /** The time of the last sample or, before the first, of subscribing. */
  let lastActivityMs = 0

  function handleSample(sample: SensorSamples[Name]): void {
    if (!isListening || !isValidSample(sample)) return
    const nowMs = clock.getMonotonicMs()
    if ('timestampMs' in sample) {
      const result = validateSequence(sample.timestampMs, nowMs)
      if (result === 'rejected') return
      if (result === 'restarted') consumer.endSequence()
    }
    hasSample = true
    lastActivityMs = nowMs
    consumer.addSample(sample, nowMs)
    onChange()
  }

  function updateSubscription(): void {
    const wasListening = isListening
    isListening = mode === 'subscribed' && isAvailable
    if (isListening !== wasListening) {
      validateSequence = createSequenceValidator()
      hasSample = false
      lastActivityMs = clock.getMonotonicMs()
      if (wasListening) consumer.endSequence()
    }
    try {
      if (isListening) unsubscribe ??= sensors[name].subscribe(handleSample)
      else unsubscribe?.()
    } catch {
      // A sensor that cannot be subscribed to delivers nothing, which its status then reports.
    }
    if (!isListening) unsubscribe = null
  }

  return {
    setMode(nextMode) {
      mode = nextMode
      updateSubscription()
    },
    async refreshAvailability() {
      try {
        isAvailable = await sensors[name].isAvailable()
      } catch {
        // `isAvailable` keeps its last value.
      }
      updateSubscription()
      onChange()
    },
    getStatus() {
      if (!isAvailable) return 'unavailable'
      if (mode !== 'subscribed') return mode === 'standby' ? 'live' : mode
      if (clock.getMonotonicMs() - lastActivityMs >= staleAgeMs) return 'stale'
      return hasSample ? 'live' : 'waiting'
    },
    isStarting: (maxAgeMs) =>
      isListening && !hasSample && clock.getMonotonicMs() - lastActivityMs < maxAgeMs,
  }
}
