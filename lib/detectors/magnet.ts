import type { MagnetEvent } from '@/lib/detectors/events'
import { computeMagnitude } from '@/lib/detectors/math'
import {
  appendSample,
  computeOrderStatistics,
  createSampleWindow,
} from '@/lib/detectors/sample-window'
import type { CooldownDetector } from '@/lib/detectors/types'
import type { VectorSample } from '@/lib/device/sensors'

export const MAGNET_COOLDOWN_MS = 60_000
const MEDIAN_WINDOW_MS = 10_000
const MAX_SAMPLE_INTERVAL_MS = 3000
/** About twice the peak-to-peak noise of a phone's magnetometer. */
const MAX_STEADY_RANGE_UT = 10

/**
 * Fires when the field differs from its rolling median by more than the threshold. A field that
 * already fluctuates, as when walking among a building's steel, must do so for two samples.
 */
export function createMagnetDetector(
  initialThresholdUT: number
): CooldownDetector<VectorSample, MagnetEvent> {
  const window = createSampleWindow(MEDIAN_WINDOW_MS)
  let thresholdUT = initialThresholdUT
  let previousMs = -Infinity
  let previousDeltaUT = 0
  let cooldownEndMs = -Infinity
  // These enclose the window and so its median, which is computed only when it could matter.
  let lowerBoundUT = Infinity
  let upperBoundUT = -Infinity

  /** `fieldUT` minus the median, or 0 when that is within the threshold. */
  function measureDeviation(fieldUT: number): number {
    if (fieldUT - lowerBoundUT <= thresholdUT && upperBoundUT - fieldUT <= thresholdUT) return 0
    const { min, median, max } = computeOrderStatistics(window, window.startIndex)
    lowerBoundUT = min
    upperBoundUT = max
    return Math.abs(fieldUT - median) > thresholdUT ? fieldUT - median : 0
  }

  function wasFieldSteady(): boolean {
    const earlierFieldsUT = window.values.slice(window.startIndex, -1)
    return Math.max(...earlierFieldsUT) - Math.min(...earlierFieldsUT) <= MAX_STEADY_RANGE_UT
  }

  return {
    addSample(sample) {
      const { timestampMs } = sample
      const fieldUT = computeMagnitude(sample)
      if (timestampMs - previousMs > MAX_SAMPLE_INTERVAL_MS)
        window.startIndex = window.values.length
      previousMs = timestampMs
      appendSample(window, timestampMs, fieldUT)
      if (fieldUT < lowerBoundUT) lowerBoundUT = fieldUT
      if (fieldUT > upperBoundUT) upperBoundUT = fieldUT

      const deltaUT = timestampMs < cooldownEndMs ? 0 : measureDeviation(fieldUT)
      const isConfirmed = deltaUT * previousDeltaUT > 0
      previousDeltaUT = deltaUT
      if (deltaUT === 0 || !(isConfirmed || wasFieldSteady())) return null
      cooldownEndMs = timestampMs + MAGNET_COOLDOWN_MS
      return { kind: 'magnet', deltaUT }
    },
    setThreshold: (threshold) => void (thresholdUT = threshold),
    startCooldown(timestampMs, remainingMs) {
      cooldownEndMs = Math.max(cooldownEndMs, timestampMs + remainingMs)
    },
  }
}
