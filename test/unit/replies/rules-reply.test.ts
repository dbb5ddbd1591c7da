import type { Observations } from '@/lib/replies/observations'
import { PHRASING_INDEXES } from '@/lib/replies/phrasings'
import { composeRulesReply, STATUS_TOPICS } from '@/lib/replies/rules-reply'
import { TOPIC_RULES, type Topic } from '@/lib/replies/topics/rules'
import { createSnapshot } from '@/test/support/replies'
import fc from 'fast-check'

function composeReply(
  topics: readonly Topic[],
  overrides: Partial<Observations>,
  phrasingIndex = 0
) {
  const observations = { snapshot: createSnapshot(), weather: null, place: null, ...overrides }
  return composeRulesReply({ topics, phrasingIndex, isOutOfRange: false }, observations)
}

function createWeatherResult(tempC: number, condition = 'fog') {
  return { failure: null, report: { lat2: 0, lon2: 0, fetchedAt: 0, condition, tempC } }
}

test.each([
  ['height', { relAltM: 6.1 }, 'You’re about 6 metres above your reference.'],
  ['height', { relAltM: -1.2 }, 'You’re about 1 metre below your reference.'],
  ['height', { relAltM: -0.3 }, 'You’re level with your reference.'],
  ['direction', { headingDeg: 359.7 }, 'You’re facing north, at 0 degrees.'],
  ['direction', { headingDeg: 225 }, 'You’re facing south-west, at 225 degrees.'],
  ['steps', { stepsToday: 0 }, 'You’ve taken 0 steps today.'],
  [
    'steps',
    { stepsToday: 1, stepsCountedSince: 34_860_000 },
    'You’ve taken 1 step since 9:41 today.',
  ],
  ['magnet', { fieldUT: 47 }, 'The magnetic field is 47 microtesla, which is ordinary.'],
  ['magnet', { fieldUT: 310 }, 'The magnetic field is 310 microtesla, which suggests a magnet'],
  ['pressure', { pressureHpa: 998.2 }, 'The air pressure is 998 hectopascals.'],
  ['shake', { accelPeakG: 3.14 }, 'The last shake was 3.1 g, 12 minutes ago.'],
  ['shake', { accelPeakG: null }, 'I haven’t felt a hard shake yet.'],
] as const)('a %s answer for %j starts with the fact', (topic, values, expected) => {
  const reply = composeReply([topic], { snapshot: createSnapshot(values) })
  expect(reply.slice(0, expected.length)).toBe(expected)
})

test.each([
  [-0.4, 'fog', 'Outside it’s 0 degrees with fog. Wrap up, dear.'],
  [-1, 'snow', 'Outside it’s minus 1 degree with snow. Wrap up, dear.'],
  [11.5, 'light rain', 'Outside it’s 12 degrees with light rain. Take an umbrella, dear.'],
  [24, 'clear skies', 'Outside it’s 24 degrees with clear skies. Dress accordingly, dear.'],
])('describes %d °C with %s', (tempC, condition, expected) => {
  expect(composeReply(['weather'], { weather: createWeatherResult(tempC, condition) })).toBe(
    expected
  )
})

test.each(PHRASING_INDEXES)('status phrasing %d carries all four values', (phrasingIndex) => {
  const reply = composeReply(STATUS_TOPICS, { weather: createWeatherResult(15) }, phrasingIndex)
  for (const value of ['6 metres above', 'north-east', '4,218 steps', '15 degrees with fog']) {
    expect(reply).toContain(value)
  }
})

test('no reply has a formatting defect, whatever the values', () => {
  const createNumber = (min: number, max: number) =>
    fc.oneof(
      fc.double({ min, max, noNaN: true }),
      fc.constantFrom(-1.4, -1, -0.5, -0.4, -0, 0.5, 1, 1.4).filter((value) => value >= min)
    )
  const values = fc.record({
    relAltM: fc.option(createNumber(-500, 500)),
    headingDeg: fc.option(createNumber(0, 360)),
    stepsToday: fc.option(fc.nat(3)),
    fieldUT: fc.option(createNumber(0, 4000)),
    pressureHpa: fc.option(createNumber(1, 1100)),
    accelPeakG: fc.option(createNumber(1, 16)),
    lastShakeAt: fc.option(fc.integer()),
  })
  fc.assert(
    fc.property(values, createNumber(-60, 60), fc.nat(4), (overrides, tempC, phrasingIndex) => {
      const observations = {
        snapshot: createSnapshot(overrides),
        weather: createWeatherResult(tempC),
      }
      expect(
        composeReply(Object.keys(TOPIC_RULES) as Topic[], observations, phrasingIndex)
      ).not.toMatch(
        /NaN|undefined|null|-\d|minus 0| 1 (metre|step|degree|minute|hour|day|hectopascal)s/
      )
    }),
    { numRuns: 500 }
  )
})
