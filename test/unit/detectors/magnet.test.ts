import { createMagnetDetector } from '@/lib/detectors/magnet'
import {
  collectEvents,
  computePulse,
  createVerticalVector,
  sampleSignal,
  type Signal,
} from '@/test/support/signals'
import fc from 'fast-check'

function sampleField(getChangeUT: Signal<number>, durationS: number, rateHz = 10) {
  return sampleSignal((timeS) => createVerticalVector(250 + getChangeUT(timeS)), durationS, rateHz)
}

function detectMagnets(getChangeUT: Signal<number>, { thresholdUT = 40, rateHz = 10 } = {}) {
  return collectEvents(createMagnetDetector(thresholdUT), sampleField(getChangeUT, 90, rateHz))
}

test.each([20, 40, 200])('a change must exceed thresholdUT=%d, either way', (thresholdUT) => {
  for (const sign of [1, -1]) {
    const detectStep = (stepUT: number) =>
      detectMagnets((timeS) => sign * stepUT * computePulse(timeS, 12), { thresholdUT })
    expect(detectStep(thresholdUT)).toEqual([])
    expect(detectStep(thresholdUT + 0.5)).toMatchObject([{ deltaUT: sign * (thresholdUT + 0.5) }])
  }
})

test.each([1, 10, 100])('at %d Hz one sample fires in a steady field', (rateHz) => {
  expect(detectMagnets((timeS) => 41 * Number(timeS === 12), { rateHz })).toMatchObject([
    { timeS: 12 },
  ])
})

test('a fluctuating field needs two consecutive samples', () => {
  const detectPulse = (durationS: number) =>
    detectMagnets((timeS) => 60 * computePulse(timeS, 12, durationS) || 10 * Math.sin(timeS))
  expect(detectPulse(0.05)).toEqual([])
  expect(detectPulse(0.15)).toMatchObject([{ timeS: 12.1 }])
})

test('the cooldown is 60 s', () => {
  const detectPair = (secondStartS: number) =>
    detectMagnets(
      (timeS) => 90 * (computePulse(timeS, 12, 1) + computePulse(timeS, secondStartS, 0.05))
    )
  expect(detectPair(71.9)).toMatchObject([{ timeS: 12 }])
  expect(detectPair(72)).toHaveLength(2)
})

test('the median spans 10 s, so it trails a steady ramp by 5 s', () => {
  expect(detectMagnets((timeS) => 7.9 * timeS)).toEqual([])
  expect(detectMagnets((timeS) => 8.1 * timeS)).not.toEqual([])
})

test('turning in a constant field is silent', () => {
  const samples = sampleSignal(
    (timeS) => ({ x: 60 * Math.cos(3 * timeS), y: 60 * Math.sin(3 * timeS), z: 0 }),
    30,
    10
  )
  expect(collectEvents(createMagnetDetector(20), samples)).toEqual([])
})

test('a change across a sample gap is silent', () => {
  const samples = sampleField((timeS) => 90 * computePulse(timeS, 12), 30)
  samples.splice(100, 40)
  expect(collectEvents(createMagnetDetector(40), samples)).toEqual([])
})

test('setThreshold and startCooldown apply at once, and a cooldown is never shortened', () => {
  const detector = createMagnetDetector(40)
  detector.setThreshold(20)
  detector.startCooldown(0, 20_000)
  detector.startCooldown(0, 1000)
  const samples = sampleField((timeS) => 30 * computePulse(timeS % 15, 12, 1), 30)
  expect(collectEvents(detector, samples)).toMatchObject([{ timeS: 27 }])
})

test('skipping the median never changes the first event', () => {
  const fieldsArbitrary = fc.array(fc.integer({ min: 20, max: 85 }), {
    minLength: 30,
    maxLength: 400,
    size: 'max',
  })
  fc.assert(
    fc.property(fieldsArbitrary, (fieldsUT) => {
      const signs = fieldsUT.map((fieldUT, index) => {
        const sorted = Float64Array.from(fieldsUT.slice(Math.max(0, index - 10), index + 1)).sort()
        const deltaUT =
          fieldUT - (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
        return Math.abs(deltaUT) > 40 ? Math.sign(deltaUT) : 0
      })
      const expectedIndex = signs.findIndex((sign, index) => {
        const earlierUT = fieldsUT.slice(Math.max(0, index - 10), index)
        const wasSteady = Math.max(...earlierUT) - Math.min(...earlierUT) <= 10
        return sign !== 0 && (wasSteady || sign === signs[index - 1])
      })
      const samples = sampleSignal(
        (timeS) => createVerticalVector(fieldsUT[timeS]),
        fieldsUT.length - 1,
        1
      )
      expect(collectEvents(createMagnetDetector(40), samples).at(0)?.timeS ?? -1).toBe(
        expectedIndex
      )
    })
  )
})
