import type { CooldownDetector } from '@/lib/detectors/types'
import type { CancelTimer, Clock } from '@/lib/device/clock'
import type { VectorSample } from '@/lib/device/sensors'
import type { SampleConsumer } from '@/lib/monitoring/sensor-stream'

/** Without a sample for this long, an event that awaits further samples is reported. */
const SAMPLE_TIMEOUT_MS = 1500

/** Runs a detector and keeps its cooldown on the monotonic clock, so it outlasts a subscription. */
export interface DetectorRunner extends SampleConsumer<VectorSample> {
  /** Starts the cooldown of an event that another device detected at monotonic time `eventMs`. */
  startCooldown(eventMs: number): void
}

interface DetectorRunnerOptions<Event> {
  /** Without it, an event that is pending when the samples stop is discarded. */
  clock?: Clock
  createDetector(threshold: number): CooldownDetector<VectorSample, Event>
  cooldownMs: number
  /** Null while the detector is switched off. */
  getThreshold(): number | null
  onEvent(event: Event): void
}

export function createDetectorRunner<Event>(options: DetectorRunnerOptions<Event>): DetectorRunner {
  const { clock, createDetector, cooldownMs, getThreshold, onEvent } = options
  let detector: CooldownDetector<VectorSample, Event> | null = null
  let cooldownEndMs = -Infinity
  let isCooldownApplied = false
  let cancelTimeout: CancelTimer | undefined

  function schedulePendingEvent(event: Event, nowMs: number): CancelTimer | undefined {
    return clock?.setTimeout(() => {
      // A late timeout means that the app was suspended, not that the sensor stopped.
      if (clock.getMonotonicMs() - nowMs > 2 * SAMPLE_TIMEOUT_MS) return
      startCooldown(clock.getMonotonicMs())
      onEvent(event)
    }, SAMPLE_TIMEOUT_MS)
  }

  function startCooldown(eventMs: number): void {
    if (eventMs + cooldownMs <= cooldownEndMs) return
    cancelTimeout?.()
    cooldownEndMs = eventMs + cooldownMs
    isCooldownApplied = false
  }

  function endSequence(): void {
    cancelTimeout?.()
    detector = null
    isCooldownApplied = false
  }

  return {
    endSequence,
    startCooldown,
    addSample(sample, nowMs) {
      const threshold = getThreshold()
      if (threshold === null) return endSequence()
      detector ??= createDetector(threshold)
      detector.setThreshold(threshold)
      if (!isCooldownApplied) detector.startCooldown(sample.timestampMs, cooldownEndMs - nowMs)
      isCooldownApplied = true
      const event = detector.addSample(sample)
      const pendingEvent = detector.getPendingEvent?.()
      cancelTimeout?.()
      cancelTimeout = pendingEvent ? schedulePendingEvent(pendingEvent, nowMs) : undefined
      if (!event) return
      cooldownEndMs = nowMs + cooldownMs
      onEvent(event)
    },
  }
}
