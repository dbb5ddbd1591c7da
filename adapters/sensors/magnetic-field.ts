import { createBiasFilter } from '@/adapters/sensors/bias-filter'
import { shareSource } from '@/adapters/sensors/source-operators'
import { computeMagnitude } from '@/lib/detectors/math'
import type { SensorSource, VectorSample } from '@/lib/device/sensors'

/** Two 10 Hz streams are at most 50 ms apart, plus jitter. */
const MAX_PAIR_SKEW_MS = 60
const RAW_SAMPLE_TIMEOUT_MS = 1000

/**
 * The raw field less the phone's own bias. The platform's calibrated field only measures that bias,
 * because it can absorb a magnet; it is delivered itself only while there are no raw samples.
 */
export function createMagneticFieldSource(
  rawSource: SensorSource<VectorSample>,
  calibratedSource: SensorSource<VectorSample>
): SensorSource<VectorSample> {
  return shareSource({
    isAvailable: calibratedSource.isAvailable,
    subscribe(listener) {
      const filter = createBiasFilter()
      let raw: VectorSample | undefined
      let calibrated: VectorSample | undefined

      function measureBias(): void {
        if (!raw || !calibrated) return
        const skewMs = Math.abs(raw.timestampMs - calibrated.timestampMs)
        if (skewMs <= MAX_PAIR_SKEW_MS) filter.addPair(raw, calibrated)
      }

      const unsubscribeFromRaw = rawSource.subscribe((sample) => {
        if (!isMeasurement(sample)) return
        raw = sample
        measureBias()
        const correctedSample = filter.removeBias(sample)
        if (correctedSample) listener(correctedSample)
      })
      const unsubscribeFromCalibrated = calibratedSource.subscribe((sample) => {
        if (!isMeasurement(sample)) return
        calibrated = sample
        measureBias()
        if (!raw || sample.timestampMs - raw.timestampMs > RAW_SAMPLE_TIMEOUT_MS) listener(sample)
      })
      return () => {
        unsubscribeFromRaw()
        unsubscribeFromCalibrated()
      }
    },
  })
}

/** iOS reports a zero vector while it has no calibration. */
function isMeasurement(sample: VectorSample): boolean {
  const magnitudeUT = computeMagnitude(sample)
  return magnitudeUT > 0 && Number.isFinite(magnitudeUT)
}
