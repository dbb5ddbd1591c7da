import { createFloorDetector } from '@/lib/detectors/floor'
import { createMagnetDetector } from '@/lib/detectors/magnet'
import { createShakeDetector } from '@/lib/detectors/shake'
import { collectEvents } from '@/test/support/signals'
import fc from 'fast-check'

/** Runs of a repeated value, at intervals from a millisecond to a gap, so that detectors do fire. */
function createSequenceArbitrary<Value>(valueArbitrary: fc.Arbitrary<Value>) {
  const runArbitrary = fc.record({
    value: valueArbitrary,
    intervalMs: fc.constantFrom(1, 20, 100, 200, 1000, 2500, 11_000),
    sampleCount: fc.integer({ min: 1, max: 30 }),
  })
  return fc.array(runArbitrary, { minLength: 1, maxLength: 60, size: 'max' }).map((runs) => {
    let timestampMs = 0
    return runs.flatMap(({ value, intervalMs, sampleCount }) =>
      Array.from({ length: sampleCount }, () => ({
        ...value,
        timestampMs: (timestampMs += intervalMs),
      }))
    )
  })
}

function expectMinSpacing(events: { timeS: number }[], spacingS: number) {
  events.slice(1).forEach(({ timeS }, index) => {
    expect(timeS - events[index].timeS).toBeGreaterThan(spacingS - 1e-6)
  })
}

test.each([
  { kind: 'shake', createDetector: createShakeDetector, threshold: 2.5, cooldownS: 30 },
  { kind: 'magnet', createDetector: createMagnetDetector, threshold: 40, cooldownS: 60 },
])(
  'no sequence violates the $kind threshold or cooldown',
  ({ createDetector, threshold, cooldownS }) => {
    const axisArbitrary = fc.integer({ min: -30, max: 30 }).map((value) => (value * threshold) / 10)
    const vectorArbitrary = fc.oneof(
      fc.constant({ x: 0, y: 0, z: 1 }),
      fc.record({ x: axisArbitrary, y: axisArbitrary, z: axisArbitrary })
    )
    let eventCount = 0
    fc.assert(
      fc.property(createSequenceArbitrary(vectorArbitrary), (samples) => {
        const events = collectEvents(createDetector(threshold), samples)
        eventCount += events.length
        expectMinSpacing(events, cooldownS)
        for (const event of events) {
          expect(Math.abs(event.peakG ?? event.deltaUT)).toBeGreaterThan(threshold)
        }
      })
    )
    expect(eventCount).toBeGreaterThan(100)
  }
)

test('no sequence violates the floor threshold or dwell time, or corrupts the altitude', () => {
  const pressureArbitrary = fc
    .oneof(
      { arbitrary: fc.integer({ min: 100_000, max: 100_200 }), weight: 9 },
      { arbitrary: fc.integer({ min: 26_000, max: 126_000 }), weight: 1 }
    )
    .map((pressurePa) => ({ pressureHpa: pressurePa / 100 }))
  let eventCount = 0
  fc.assert(
    fc.property(createSequenceArbitrary(pressureArbitrary), fc.boolean(), (samples, isStepping) => {
      const detector = createFloorDetector(3)
      detector.setStepping(isStepping)
      const events = collectEvents(detector, samples)
      eventCount += events.length
      expectMinSpacing(events, 5)
      for (const { deltaM } of events) expect(Math.abs(deltaM)).toBeGreaterThan(2.99)
      expect(detector.getBaselineHpa()).toBeGreaterThan(0)
      expect(Number.isFinite(detector.getRelativeAltitudeM())).toBe(true)
    })
  )
  expect(eventCount).toBeGreaterThan(100)
})
