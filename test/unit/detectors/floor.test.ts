import { createNoiseSource } from '@/dev/world/noise'
import { createFloorDetector } from '@/lib/detectors/floor'
import {
  collectEvents,
  computePressureHpa,
  computePulse,
  computeRamp,
  sampleSignal,
  type Signal,
} from '@/test/support/signals'

function sampleHeight(getHeightM: Signal<number>, durationS: number, rateHz = 5) {
  return sampleSignal(
    (timeS) => ({ pressureHpa: computePressureHpa(getHeightM(timeS)) }),
    durationS,
    rateHz
  )
}

function detectFloors(
  getHeightM: Signal<number>,
  durationS: number,
  { thresholdM = 3, rateHz = 5, isStepping = false } = {}
) {
  const detector = createFloorDetector(thresholdM)
  detector.setStepping(isStepping)
  const events = collectEvents(detector, sampleHeight(getHeightM, durationS, rateHz))
  return {
    events,
    roundedDeltasM: events.map(({ deltaM }) => Math.round(deltaM)),
    relAltM: detector.getRelativeAltitudeM(),
  }
}

describe('on a clean signal', () => {
  test.each([2, 3, 10])('thresholdM=%d is inclusive in both directions', (thresholdM) => {
    const detectStep = (heightM: number) =>
      detectFloors((timeS) => heightM * computePulse(timeS, 10), 40, { thresholdM }).roundedDeltasM
    expect(detectStep(thresholdM)).toEqual([thresholdM])
    expect(detectStep(-thresholdM)).toEqual([-thresholdM])
    expect(detectStep(thresholdM - 0.01)).toEqual([])
    expect(detectStep(0.01 - thresholdM)).toEqual([])
  })

  test.each([1, 5, 25])('a ramp of exactly the threshold fires at %d Hz', (rateHz) => {
    for (const durationS of [5, 10, 20, 40]) {
      const getHeightM = (timeS: number) => 3 * computeRamp(timeS, 10, durationS)
      expect(detectFloors(getHeightM, 70, { rateHz }).roundedDeltasM).toEqual([3])
    }
  })

  test('fires when the altitude has stayed for exactly 5 s', () => {
    expect(detectFloors((timeS) => 6 * computePulse(timeS, 10, 4.9), 60).events).toEqual([])
    expect(detectFloors((timeS) => 6 * computePulse(timeS, 10, 5.1), 60).events[0].timeS).toBe(15)
  })

  test.each([650, 1013.25, 1050])('follows the altitude formula at %d hPa', (baselineHpa) => {
    const samples = sampleSignal(
      (timeS) => ({ pressureHpa: baselineHpa - 5 * computePulse(timeS, 10) }),
      30,
      1
    )
    const expectedM = 44330 * (1 - ((baselineHpa - 5) / baselineHpa) ** 0.1903)
    const [event] = collectEvents(createFloorDetector(3), samples)
    expect(event.relAltM).toBeCloseTo(expectedM, 6)
    expect(event.deltaM).toBeCloseTo(expectedM, 6)
  })

  test.each([1.5, 2, 2.5])('two changes of %d m, a minute apart, add up', (stepM) => {
    const getHeightM = (timeS: number) =>
      stepM * (computePulse(timeS, 10) + computePulse(timeS, 70))
    expect(detectFloors(getHeightM, 100).roundedDeltasM).toEqual([2 * stepM])
  })

  test('measures each trip from the last announcement, and the level from the reference', () => {
    const { events } = detectFloors(
      (timeS) => 9 * computePulse(timeS, 10) - 3 * computePulse(timeS, 40),
      60
    )
    expect(events[1]).toMatchObject({ deltaM: expect.closeTo(-3), relAltM: expect.closeTo(6) })
  })

  test('a new threshold applies to the trip under way', () => {
    const detector = createFloorDetector(3)
    const samples = sampleHeight((timeS) => 2.5 * computePulse(timeS, 10), 30)
    collectEvents(detector, samples.splice(0, 60))
    detector.setThreshold(2)
    expect(collectEvents(detector, samples)).toHaveLength(1)
  })
})

describe('trips', () => {
  const TRIPS = [
    { name: 'a fast lift', heightM: 120, durationS: 25 },
    { name: 'a slow lift', heightM: -18, durationS: 40 },
    { name: 'stairs', heightM: 6, durationS: 25 },
  ]

  describe.each([0.5, 1, 5, 25])('at %d Hz with noise', (rateHz) => {
    test.each(TRIPS)('$name gives one event within 10 s', ({ heightM, durationS }) => {
      const sampleNoise = createNoiseSource(1)
      const getHeightM = (timeS: number) =>
        heightM * computeRamp(timeS, 20, durationS) + sampleNoise(0.1)
      const { events } = detectFloors(getHeightM, 120, { rateHz })
      expect(events).toMatchObject([{ deltaM: expect.closeTo(heightM, 0) }])
      expect(events[0].timeS - 20 - durationS).toBeGreaterThan(4)
      expect(events[0].timeS - 20 - durationS).toBeLessThanOrEqual(10)
    })
  })

  test.each([false, true])('6 m in 90 s counts in full with isStepping=%s', (isStepping) => {
    for (let seed = 1; seed <= 10; seed++) {
      const sampleNoise = createNoiseSource(seed)
      const getHeightM = (timeS: number) => 6 * computeRamp(timeS, 30, 90) + sampleNoise(0.12)
      expect(detectFloors(getHeightM, 150, { isStepping }).roundedDeltasM).toEqual([6])
    }
  })

  test('landings of 4 s do not split a climb', () => {
    const getHeightM = (timeS: number) =>
      [10, 18, 26, 34].reduce((sumM, startS) => sumM + 1.5 * computeRamp(timeS, startS, 4), 0)
    expect(detectFloors(getHeightM, 60).roundedDeltasM).toEqual([6])
  })

  test('a lift that stops on the way gives one event per leg', () => {
    const getHeightM = (timeS: number) =>
      9 * computeRamp(timeS, 10, 8) + 12 * computeRamp(timeS, 26, 10)
    expect(detectFloors(getHeightM, 60).roundedDeltasM).toEqual([9, 12])
  })

  test('a barometer with three times the usual noise still settles', () => {
    const sampleNoise = createNoiseSource(1)
    const getHeightM = (timeS: number) => 12 * computeRamp(timeS, 30, 10) + sampleNoise(0.36)
    expect(detectFloors(getHeightM, 50, { rateHz: 25 }).roundedDeltasM).toEqual([12])
  })

  test.each([0.2, 1, 4])('a pressure spike of %d s is silent', (durationS) => {
    const result = detectFloors((timeS) => -25 * computePulse(timeS, 10, durationS), 60)
    expect(result).toMatchObject({ events: [], relAltM: expect.closeTo(0) })
  })
})

describe('slow change', () => {
  test.each([0.1, -1, 2.8])('%d m a minute is weather and moves the baseline', (rateMPerMin) => {
    const sampleNoise = createNoiseSource(1)
    const getHeightM = (timeS: number) => (rateMPerMin * timeS) / 60 + sampleNoise(0.05)
    const { events, relAltM } = detectFloors(getHeightM, 3600, { rateHz: 1 })
    expect(events).toEqual([])
    expect(Math.abs(relAltM)).toBeLessThan(1)
  })

  test('a squall of 3 hPa in 10 min, which peaks at 3.9 m a minute, is weather', () => {
    const getHeightM = (timeS: number) =>
      25 * Math.sin((Math.PI / 2) * computeRamp(timeS, 20, 600)) ** 2
    expect(detectFloors(getHeightM, 800, { rateHz: 1 })).toMatchObject({
      events: [],
      relAltM: expect.closeTo(0, 0),
    })
  })

  test('a short slope before a lift stays in the altitude', () => {
    const getHeightM = (timeS: number) =>
      0.9 * computeRamp(timeS, 10, 20) + 12 * computeRamp(timeS, 35, 10)
    expect(detectFloors(getHeightM, 60).events[0].relAltM).toBeGreaterThan(12.75)
  })

  test('weather that arrives in steps of 0.1 hPa does not add up', () => {
    const { events, relAltM } = detectFloors((timeS) => 0.84 * Math.floor(timeS / 90), 3590)
    expect(events).toEqual([])
    expect(Math.abs(relAltM)).toBeLessThan(1)
  })

  test('ventilation steps with slow recoveries do not add up', () => {
    const getHeightM = (timeS: number) =>
      1.7 * (computePulse(timeS % 200, 10) - computeRamp(timeS % 200, 40, 120))
    expect(detectFloors(getHeightM, 2000)).toMatchObject({
      events: [],
      relAltM: expect.closeTo(0, 0),
    })
  })

  test('a trip during a weather front excludes the weather', () => {
    const { events } = detectFloors((timeS) => timeS / 120 + 6 * computeRamp(timeS, 1200, 15), 1300)
    expect(events).toMatchObject([{ deltaM: expect.closeTo(6, 0) }])
    expect(Math.abs(events[0].relAltM - 6)).toBeLessThan(1)
  })

  test('a hill moves the altitude silently, and stairs at its top count from there', () => {
    const getHeightM = (timeS: number) =>
      20 * computeRamp(timeS, 10, 600) + 6 * computeRamp(timeS, 650, 20)
    expect(detectFloors(getHeightM, 700, { isStepping: true }).events).toMatchObject([
      { deltaM: expect.closeTo(6, 1), relAltM: expect.closeTo(26, 1) },
    ])
  })
})

describe('gaps and the reference', () => {
  test.each([
    { name: 'too fast for weather moves the altitude', gapS: 60, expectedM: 12 },
    { name: 'during hours of rest moves the baseline', gapS: 8 * 3600, expectedM: 0 },
  ])('a change across a gap is silent, and one $name', ({ gapS, expectedM }) => {
    const detector = createFloorDetector(3)
    const samples = sampleHeight((timeS) => 12 * computePulse(timeS, 20), 60)
    for (const sample of samples.slice(100)) sample.timestampMs += gapS * 1000
    expect(collectEvents(detector, samples)).toEqual([])
    expect(detector.getRelativeAltitudeM()).toBeCloseTo(expectedM, 0)
  })

  test('a stored baseline gives the altitude without an event', () => {
    const detector = createFloorDetector(3, computePressureHpa(0))
    expect(
      collectEvents(
        detector,
        sampleHeight(() => 9, 30)
      )
    ).toEqual([])
    expect(detector.getRelativeAltitudeM()).toBeCloseTo(9)
    expect(detector.getBaselineHpa()).toBeCloseTo(computePressureHpa(0), 6)
  })

  test.each([0, -40])('setReference(%d) discards unannounced height', (relAltM) => {
    const detector = createFloorDetector(3)
    const samples = sampleHeight(
      (timeS) => 2.5 * (computePulse(timeS, 5) + computePulse(timeS, 30)),
      60
    )
    collectEvents(detector, samples.splice(0, 100))
    detector.setReference(relAltM)
    expect(detector.getRelativeAltitudeM()).toBeCloseTo(relAltM, 6)
    expect(collectEvents(detector, samples)).toEqual([])
    expect(detector.getRelativeAltitudeM()).toBeCloseTo(relAltM + 2.5, 1)
  })
})
