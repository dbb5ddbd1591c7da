import { createMagneticFieldSource } from '@/adapters/sensors/magnetic-field'
import { createMagnetDetector } from '@/lib/detectors/magnet'
import { computeMagnitude } from '@/lib/detectors/math'
import { SETTING_RANGES } from '@/lib/settings'
import { createEmitter } from '@/lib/utils/emitter'
import { recordSamples } from '@/test/support/adapter-context'
import fc from 'fast-check'

const EARTH_FIELD_UT = 50
const BIAS_UT = 300

/**
 * Rotates a phone about its z axis. The bias and a magnet lie along x. `getPlatformBiasUT` returns
 * what the platform subtracts for its calibrated field, or null while it has no calibration.
 */
function simulateField({
  durationS,
  rotationDegPerS = 90,
  skewMs = 40,
  getMagnetUT = (_timeS: number) => 0,
  getPlatformBiasUT = (_timeS: number): number | null => BIAS_UT,
  hasRawSample = (_timeS: number) => true,
}) {
  const [raw, calibrated] = [0, 1].map(() => ({
    ...createEmitter(),
    isAvailable: async () => true,
  }))
  const rawSamples = recordSamples(raw).samples
  const { samples } = recordSamples(createMagneticFieldSource(raw, calibrated))

  function measureField(timestampMs: number, subtractedUT: number | null) {
    if (subtractedUT === null) return { timestampMs, x: 0, y: 0, z: 0 }
    const angleRad = ((timestampMs / 1000) * rotationDegPerS * Math.PI) / 180
    const offsetUT = BIAS_UT + getMagnetUT(timestampMs / 1000) - subtractedUT
    const x = EARTH_FIELD_UT * Math.cos(angleRad) + offsetUT
    return { timestampMs, x, y: EARTH_FIELD_UT * Math.sin(angleRad), z: 0 }
  }

  for (let timeMs = 0; timeMs < durationS * 1000; timeMs += 100) {
    if (hasRawSample(timeMs / 1000)) raw.emit(measureField(timeMs, 0))
    calibrated.emit(measureField(timeMs + skewMs, getPlatformBiasUT(timeMs / 1000)))
  }
  return { samples, rawSamples }
}

function listEventTimesS(samples, thresholdUT: number = SETTING_RANGES.magnetDeltaUT.min) {
  const detector = createMagnetDetector(thresholdUT)
  return samples.filter(detector.addSample).map(({ timestampMs }) => Math.floor(timestampMs / 1000))
}

test('rotating a phone with a 300 µT bias fires on the raw field and not on the corrected one', () => {
  const { samples, rawSamples } = simulateField({ durationS: 60 })
  expect(listEventTimesS(rawSamples, 40)).not.toEqual([])
  expect(listEventTimesS(samples)).toEqual([])
  expect(samples.length).toBeGreaterThan(590)
})

test('rotation is silent at any speed and any phase between the two sensors', () => {
  const rotationArbitrary = fc.integer({ min: -150, max: 150 })
  fc.assert(
    fc.property(rotationArbitrary, fc.nat(99), (rotationDegPerS, skewMs) => {
      const { samples } = simulateField({ durationS: 40, rotationDegPerS, skewMs })
      expect(samples.length).toBeGreaterThan(390)
      expect(listEventTimesS(samples)).toEqual([])
    }),
    { numRuns: 30 }
  )
})

test.each([
  ['absorbs it as bias', BIAS_UT + 200],
  ['loses its calibration', null],
])('a magnet is measured in full when the platform %s', (_description, disturbedBiasUT) => {
  const { samples } = simulateField({
    durationS: 25,
    rotationDegPerS: 0,
    getMagnetUT: (timeS) => (timeS >= 5 ? 200 : 0),
    getPlatformBiasUT: (timeS) => (timeS >= 5 ? disturbedBiasUT : BIAS_UT),
  })
  expect(listEventTimesS(samples)).toEqual([5])
  expect(computeMagnitude(samples.at(-1))).toBeCloseTo(250)
})

test('a magnetic case fires once, and its later adoption as bias is silent', () => {
  const { samples } = simulateField({
    durationS: 300,
    rotationDegPerS: 0,
    getMagnetUT: (timeS) => (timeS >= 10 ? 200 : 0),
    getPlatformBiasUT: (timeS) => (timeS >= 100 ? BIAS_UT + 200 : BIAS_UT),
  })
  expect(listEventTimesS(samples)).toEqual([10])
  expect(computeMagnitude(samples.at(-1))).toBeCloseTo(EARTH_FIELD_UT)
})

test('a phone that starts on a magnetic mount fires once when it is carried away', () => {
  const { samples } = simulateField({
    durationS: 300,
    getMagnetUT: (timeS) => (timeS < 10 ? 400 : 0),
    getPlatformBiasUT: (timeS) => (timeS < 20 ? BIAS_UT + 400 : BIAS_UT),
  })
  expect(listEventTimesS(samples)).toEqual([10])
})

test('nothing is delivered before the first calibration', () => {
  expect(simulateField({ durationS: 5, getPlatformBiasUT: () => null }).samples).toEqual([])
})

test.each([
  ['is missing', () => false],
  ['emits once and stalls', (timeS) => timeS === 0],
])('the calibrated field is used when the raw sensor %s', (_description, hasRawSample) => {
  const getMagnetUT = (timeS) => (timeS >= 15 ? 200 : 0)
  expect(
    listEventTimesS(simulateField({ durationS: 20, getMagnetUT, hasRawSample }).samples)
  ).toEqual([15])
})
