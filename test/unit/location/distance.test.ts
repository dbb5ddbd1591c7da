import { createNoiseSource } from '@/dev/world/noise'
import type { LocationFix } from '@/lib/device/location'
import { applyDisplacement } from '@/lib/location/geodesy'
import { createDistanceFilter } from '@/lib/walk/distance'
import { createFix } from '@/test/support/fixes'
import fc from 'fast-check'

/** One fix a second along a straight line. */
function createTrack(durationS: number, paceMps: number, fields: Partial<LocationFix> = {}) {
  return Array.from({ length: durationS + 1 }, (_, timeS) =>
    createFix(timeS * 1000, timeS * paceMps, { speedMps: paceMps, ...fields })
  )
}

function displaceFix(fix: LocationFix, eastM: number, northM = 0) {
  return { ...fix, ...applyDisplacement(fix, { eastM, northM }) }
}

function addNoise(fixes: LocationFix[], errorM: number, seed: number) {
  const sampleNoise = createNoiseSource(seed)
  return fixes.map((fix) => displaceFix(fix, sampleNoise(errorM), sampleNoise(errorM)))
}

const measureIncrements = (fixes: LocationFix[]) => fixes.map(createDistanceFilter().addFix)
const measureDistance = (fixes: LocationFix[]) =>
  measureIncrements(fixes).reduce((sumM, incrementM) => sumM + incrementM)

describe.each([
  ['a reported speed', 1.25],
  ['no speed', null],
  ['a missing speed reported as 0', 0],
])('with %s', (_name, speedMps) => {
  const track = createTrack(80, 1.25, { speedMps })

  test('100 m measures 100 m, in increments below the shortest frame interval', () => {
    expect(measureDistance(track)).toBeCloseTo(100, 3)
    expect(Math.max(...measureIncrements(track))).toBeLessThan(3)
  })

  test('an outlier adds nothing', () => {
    expect(measureDistance(track.with(40, displaceFix(track[40], 600)))).toBeCloseTo(100, 3)
  })

  test('a position shift adds nothing', () => {
    const fixes = track.map((fix, index) => (index < 40 ? fix : displaceFix(fix, 60)))
    expect(measureDistance(fixes)).toBeCloseTo(100 - 1.25, 1)
  })
})

test('starts counting within 5 s and has caught up after 10 s', () => {
  expect(measureDistance(createTrack(5, 1.4))).toBeGreaterThan(0)
  expect(measureDistance(createTrack(10, 1.4))).toBeCloseTo(14, 3)
})

test.each([0.4, 0.8, 3, 5])('measures a pace of %d m/s', (paceMps) => {
  expect(measureDistance(createTrack(200, paceMps))).toBeCloseTo(200 * paceMps, 1)
})

test('measures a circle of 30 m radius within 2%', () => {
  const fixes = createTrack(150, 0, { speedMps: 1.26 }).map((fix, index) => {
    const angleRad = (2 * Math.PI * index) / 150
    return displaceFix(fix, 30 * Math.sin(angleRad), 30 * Math.cos(angleRad))
  })
  expect(Math.abs(measureDistance(fixes) / (60 * Math.PI) - 1)).toBeLessThan(0.02)
})

test('a U-turn that the course reports loses at most one step', () => {
  const fixes = createTrack(60, 1).map(({ epochMs }, index) =>
    createFix(epochMs, 30 - Math.abs(30 - index), { speedMps: 1, courseDeg: index > 30 ? 180 : 0 })
  )
  expect(measureDistance(fixes)).toBeCloseTo(59, 3)
})

test('a stretch with accuracy worse than 50 m is not counted, then or later', () => {
  const fixes = createTrack(120, 1).map((fix, index) =>
    index > 40 && index < 80 ? { ...fix, accuracyM: 51 } : fix
  )
  expect(measureDistance(fixes)).toBeCloseTo(80, 3)
  expect(measureDistance(createTrack(120, 1, { accuracyM: 50 }))).toBeCloseTo(120, 3)
})

test('counts the sparse fixes of a locked phone, but not the line from a cached fix', () => {
  const fixes = createTrack(300, 1.4).filter((_, index) => index % 30 === 0)
  expect(measureDistance([createFix(-600_000, -500), ...fixes])).toBeCloseTo(420, 3)
})

test.each([-3_600_000, 3_600_000])('a clock change of %d ms loses one step', (changeMs) => {
  const fixes = createTrack(100, 1).map((fix, index) =>
    index < 50 ? fix : { ...fix, epochMs: fix.epochMs + changeMs }
  )
  expect(measureDistance(fixes)).toBeCloseTo(99, 3)
})

test('jitter while standing adds nothing', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(null, 0, 0.2), (seed, speedMps) => {
      const fixes = addNoise(createTrack(300, 0, { speedMps, accuracyM: 10 }), 4, seed)
      expect(measureDistance(fixes)).toBe(0)
    }),
    { numRuns: 30 }
  )
})

test('jitter at a stop adds nothing once the reported speed is 0', () => {
  const walk = createTrack(40, 1.25)
  const stop = createTrack(60, 0).map(({ epochMs }) =>
    createFix(epochMs + 41_000, 50, { speedMps: 0 })
  )
  expect(measureDistance([...walk, ...addNoise(stop, 3, 1)])).toBeCloseTo(50, 3)
})

test('a receiver that stops measuring speed in mid-walk loses 10 s', () => {
  const fixes = createTrack(300, 1).map((fix, index) =>
    index < 100 ? fix : { ...fix, speedMps: 0 }
  )
  expect(measureDistance(fixes)).toBeCloseTo(290, 3)
})

test('jitter while walking changes the distance by under 10%', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(null, 1.4), (seed, speedMps) => {
      const fixes = addNoise(createTrack(500, 1.4, { speedMps, accuracyM: 10 }), 2, seed)
      expect(Math.abs(measureDistance(fixes) / 700 - 1)).toBeLessThan(0.1)
    }),
    { numRuns: 30 }
  )
})

test('every increment is finite and not negative', () => {
  const fixFields = fc.record({
    northM: fc.nat(60),
    accuracyM: fc.integer({ min: 1, max: 60 }),
    speedMps: fc.option(fc.nat(4)),
  })
  fc.assert(
    fc.property(fc.array(fixFields, { size: 'medium' }), (samples) => {
      const fixes = samples.map(({ northM, ...fields }, index) =>
        createFix(index * 2000, northM, fields)
      )
      return measureIncrements(fixes).every((value) => value >= 0 && Number.isFinite(value))
    })
  )
})
