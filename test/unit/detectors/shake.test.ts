import type { Vector } from '@/lib/detectors/math'
import { createShakeDetector } from '@/lib/detectors/shake'
import {
  collectEvents,
  computePulse,
  createVerticalVector,
  sampleSignal,
  type Signal,
} from '@/test/support/signals'

type Motion = Signal<Vector>

const AT_REST: Motion = () => createVerticalVector(1)
const LYING_DOWN: Motion = () => ({ x: 1, y: 0, z: 0 })
const WALKING = createGait(1.8, 2.8)
const RUNNING = createGait(2.8, 6)

function createGait(cadenceHz: number, peakG: number): Motion {
  return (timeS) =>
    createVerticalVector(0.4 + (peakG - 0.4) * Math.sin(Math.PI * cadenceHz * timeS) ** 12)
}

function createShake(frequencyHz: number, amplitudeG: number): Motion {
  return (timeS) => ({ x: amplitudeG * Math.sin(2 * Math.PI * frequencyHz * timeS), y: 0, z: 1 })
}

function createJolts(peakG: number, timesS: number[], background = AT_REST): Motion {
  return (timeS) =>
    timesS.some((joltS) => computePulse(timeS, joltS, 0.01))
      ? createVerticalVector(peakG)
      : background(timeS)
}

/** Each motion lasts from its start time to the next one's. */
function concatenateMotions(...phases: [startS: number, motion: Motion][]): Motion {
  return (timeS) => phases.findLast(([startS]) => timeS >= startS)![1](timeS)
}

function detectShakes(motion: Motion, durationS: number, { thresholdG = 2.5, rateHz = 50 } = {}) {
  return collectEvents(createShakeDetector(thresholdG), sampleSignal(motion, durationS, rateHz))
}

describe('on a clean signal', () => {
  test.each([1.5, 2.5, 6])('one jolt from rest must exceed thresholdG=%d', (thresholdG) => {
    expect(detectShakes(createJolts(thresholdG, [2]), 10, { thresholdG })).toEqual([])
    expect(detectShakes(createJolts(thresholdG + 0.01, [2]), 3, { thresholdG })).toMatchObject([
      { peakG: expect.closeTo(thresholdG + 0.01, 6) },
    ])
  })

  test('a jolt in the very first sample fires', () => {
    expect(detectShakes(createJolts(3, [0]), 2)).toHaveLength(1)
  })

  test('the cooldown is 30 s, and a jolt within it does not extend it', () => {
    expect(detectShakes(createJolts(3, [2, 31.98]), 60)).toHaveLength(1)
    expect(detectShakes(createJolts(3, [2, 20, 32]), 60)).toHaveLength(2)
  })

  test('a constant load over the threshold is not a gait', () => {
    expect(detectShakes((timeS) => createVerticalVector(timeS < 2 ? 1 : 3), 10)).toHaveLength(1)
  })

  test.each([
    { name: 'a jolt from rest', motion: createJolts(3, [8]), durationS: 8, peakG: 3 },
    { name: 'a jolt in a walk', motion: createJolts(7, [8], WALKING), durationS: 8, peakG: 7 },
    { name: 'steady walking', motion: WALKING, durationS: 8, peakG: undefined },
    { name: 'footfalls without a history', motion: WALKING, durationS: 1, peakG: undefined },
  ])('after $name, the pending event has peakG=$peakG', ({ motion, durationS, peakG }) => {
    const detector = createShakeDetector(2.5)
    expect(collectEvents(detector, sampleSignal(motion, durationS, 50))).toEqual([])
    expect(detector.getPendingEvent?.()?.peakG).toBe(peakG)
  })

  test.each([2, 3, 5])(
    'shaking at %d Hz without a pause fires once per cooldown',
    (frequencyHz) => {
      const timesS = detectShakes(createShake(frequencyHz, 3.5), 70).map(({ timeS }) => timeS)
      expect(timesS).toEqual([0, 30, 60].map((offsetS) => expect.closeTo(timesS[0] + offsetS)))
    }
  )

  test('startCooldown discards an undecided jolt and suppresses later ones until it ends', () => {
    const detector = createShakeDetector(2.5)
    const samples = sampleSignal(createJolts(3, [1.9, 8, 12]), 20, 50)
    collectEvents(detector, samples.splice(0, 100))
    detector.startCooldown(2000, 10_000)
    expect(collectEvents(detector, samples)).toMatchObject([{ timeS: expect.closeTo(12.7) }])
  })

  test('a new threshold applies at once', () => {
    const detector = createShakeDetector(2.5)
    detector.setThreshold(4)
    expect(collectEvents(detector, sampleSignal(createJolts(3.9, [2]), 10, 50))).toEqual([])
  })
})

describe.each([15, 50, 400])('at %d Hz', (rateHz) => {
  test.each([2.2, 3, 4.5, 6])('a long shake of %d Hz fires while it lasts', (frequencyHz) => {
    const motion = concatenateMotions([0, AT_REST], [2, createShake(frequencyHz, 3.5)])
    expect(detectShakes(motion, 4, { rateHz })).toHaveLength(1)
  })

  test('starting, accelerating to a run, slowing down and stopping are silent', () => {
    const motion = concatenateMotions(
      [0, AT_REST],
      [3, WALKING],
      [15, RUNNING],
      [30, WALKING],
      [40, AT_REST]
    )
    expect(detectShakes(motion, 45, { rateHz })).toEqual([])
  })

  test('samples that begin at any point of a stride are silent', () => {
    for (let offsetS = 0; offsetS < 1; offsetS += 0.11) {
      expect(detectShakes((timeS) => WALKING(timeS + offsetS), 8, { rateHz })).toEqual([])
      expect(detectShakes((timeS) => RUNNING(timeS + offsetS), 8, { rateHz })).toEqual([])
    }
  })
})

describe('while walking', () => {
  test('a jolt well above the footfalls fires, and a heavy footfall does not', () => {
    expect(detectShakes(createJolts(5.5, [10], WALKING), 20)).toMatchObject([{ peakG: 5.5 }])
    expect(detectShakes(createJolts(4.2, [10], WALKING), 20)).toEqual([])
  })

  test('a walk of a few steps is silent', () => {
    const createSteps =
      (peakG: number): Motion =>
      (timeS) =>
        createVerticalVector(Math.max(0.7, createGait(1.8, peakG)(timeS).z))
    const motion = concatenateMotions(
      [0, AT_REST],
      [3, createSteps(2)],
      [4.5, createSteps(2.8)],
      [7, AT_REST]
    )
    expect(detectShakes(motion, 12)).toEqual([])
  })

  test('a jolt within the first steps fires', () => {
    expect(detectShakes(createJolts(7, [1.5], WALKING), 20)).toMatchObject([{ peakG: 7 }])
  })

  test('a fast shake no harder than the footfalls fires', () => {
    const motion = concatenateMotions([0, WALKING], [10, createShake(5, 2.7)], [11, WALKING])
    expect(detectShakes(motion, 20)).toHaveLength(1)
  })

  test('a long slow shake fires', () => {
    const lightGait = createGait(1.8, 1.5)
    const motion = concatenateMotions([0, lightGait], [10, createShake(2.5, 4)], [16, lightGait])
    expect(detectShakes(motion, 18)).toHaveLength(1)
  })

  test('a fall no harder than the footfalls fires, and lying down later does not', () => {
    expect(detectShakes(concatenateMotions([0, WALKING], [10, LYING_DOWN]), 15)).toHaveLength(1)
    const motion = concatenateMotions([0, WALKING], [10, AT_REST], [13, LYING_DOWN])
    expect(detectShakes(motion, 20)).toEqual([])
  })

  test('a sample gap in the first steps is silent', () => {
    const samples = sampleSignal(WALKING, 30, 50).filter(
      ({ timestampMs }) => timestampMs < 1000 || timestampMs > 20_000
    )
    expect(collectEvents(createShakeDetector(2.5), samples)).toEqual([])
  })
})
