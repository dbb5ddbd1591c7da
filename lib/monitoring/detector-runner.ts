import type { CooldownDetector } from '@/lib/detectors/types'
import type { VectorSample } from '@/lib/device/sensors'
import type { SampleConsumer } from '@/lib/monitoring/sensor-stream'

/** Runs a detector and keeps its cooldown on the monotonic clock, so it outlasts a subscription. */
export interface DetectorRunner extends SampleConsumer<VectorSample> {
  /** Starts the cooldown of an event that another device detected at monotonic time `eventMs`. */
  startCooldown(eventMs: number): void
}

interface DetectorRunnerOptions<Event> {
  createDetector(threshold: number): CooldownDetector<VectorSample, Event>
  cooldownMs: number
  /** Null while the detector is switched off. */
  getThreshold(): number | null
  onEvent(event: Event): void
}

export function createDetectorRunner<Event>(options: DetectorRunnerOptions<Event>): DetectorRunner {
  const { createDetector, cooldownMs, getThreshold, onEvent } = options
  let detector: CooldownDetector<VectorSample, Event> | null = null
  let cooldownEndMs = -Infinity
  let isCooldownApplied = false

  function endSequence(): void {
    detector = null
    isCooldownApplied = false
  }

  return {
    endSequence,
    addSample(sample, nowMs) {
      const threshold = getThreshold()
      if (threshold === null) return endSequence()
      detector ??= createDetector(threshold)
      detector.setThreshold(threshold)
      if (!isCooldownApplied) detector.startCooldown(sample.timestampMs, cooldownEndMs - nowMs)
      isCooldownApplied = true
      const event = detector.addSample(sample)
      if (!event) return
      cooldownEndMs = nowMs + cooldownMs
      onEvent(event)
    },
    startCooldown(eventMs) {
      if (eventMs + cooldownMs <= cooldownEndMs) return
      cooldownEndMs = eventMs + cooldownMs
      isCooldownApplied = false
    },
  }
}
