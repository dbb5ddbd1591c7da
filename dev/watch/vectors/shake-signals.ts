import { createRandomSource } from '@/dev/watch/vectors/random'
import {
  createSamples,
  repeatSegment,
  type CreateSegment,
  type DetectorStep,
  type SampleStep,
} from '@/dev/watch/vectors/steps'

const INTERVAL_MS = 20

/** The second jolt is classified faster than the first, so its event waits for the cooldown. */
const COOLDOWN_BOUNDARY_STEPS = [1.5, 1].flatMap((aftershockG) => [
  createConstant([0, 0, -9], 40),
  createConstant([0, 0, -aftershockG], 2000),
  createConstant([0, 0, -1], 28_200),
])

/** A walk of a few steps, which is silent, and a constant load, which is not. */
const GAIT_BOUNDARY_STEPS = [
  createConstant([0, 0, -1], 5000),
  ...[1.3, 2.1, 2.1, 2.1].map((footfallG) =>
    createCycle(520, 1000, (progress) => [0, 0, -0.7 - footfallG * progress ** 8])
  ),
  createConstant([0, 0, -1], 3000),
  createConstant([0, 0, -3], 6000),
]

/** Jolts, gaits, shakes and falls in random order, with rests that do or do not end the cooldown. */
export function createShakeSteps(seed: number): DetectorStep[] {
  if (seed === 0) return [...COOLDOWN_BOUNDARY_STEPS, ...GAIT_BOUNDARY_STEPS]
  const { selectOption, selectNumber } = createRandomSource(seed)

  const createJolt: CreateSegment = () => [
    createConstant([selectOption(0, 1), 0, -selectNumber(2, 7)], selectOption(20, 60)),
    createConstant([0, 0, -selectNumber(0.6, 1.4)], selectNumber(100, 1000)),
  ]
  const createGait: CreateSegment = () => {
    const footfallG = selectNumber(1, 4)
    const getSample = (progress: number): number[] => [
      0,
      0,
      -0.3 - footfallG * Math.sin(Math.PI * progress) ** 8,
    ]
    return [createCycle(selectOption(360, 520), selectNumber(1000, 8000), getSample)]
  }
  const createShake: CreateSegment = () => {
    const amplitudeG = selectNumber(1, 4)
    const [x, z] = selectOption([1, 0], [0, 1])
    const getSample = (progress: number): number[] => {
      const linearG = amplitudeG * Math.sin(2 * Math.PI * progress)
      return [x * linearG, 0, z * linearG - 1]
    }
    const durationMs = selectNumber(400, selectOption(2000, 14_000))
    return [createCycle(selectOption(160, 240, 320, 480), durationMs, getSample)]
  }
  const createFall: CreateSegment = () => [
    createConstant([0, 0, selectNumber(-0.7, 0.7)], selectNumber(100, 2500)),
    createConstant(selectOption([1, 0, 0], [0, 0.8, -0.6]), 2000),
  ]
  const createCommand: CreateSegment = () => [
    selectOption<DetectorStep>(
      { action: 'advanceTime', number: selectNumber(1500, 2600) },
      { action: 'setThreshold', number: selectOption(1.5, 2.5, 3) },
      { action: 'startCooldown', number: selectOption(-1000, 3000) }
    ),
  ]
  const segments = [createJolt, createGait, createShake, createFall, createCommand]
  return repeatSegment(12, () => [
    ...selectOption(createGait, createGait, createJolt, createShake)(),
    ...repeatSegment(selectOption(1, 2), () => selectOption(...segments)()),
    createConstant([0, 0, -1], selectOption(28_000, 32_000, 32_000)),
  ])
}

function createCycle(
  periodMs: number,
  durationMs: number,
  getSample: (progress: number) => number[]
): SampleStep {
  return {
    action: 'acceleration',
    intervalMs: INTERVAL_MS,
    repeatCount: Math.ceil(durationMs / periodMs),
    samples: createSamples(periodMs / INTERVAL_MS, getSample),
  }
}

function createConstant(sample: number[], durationMs: number): SampleStep {
  return createCycle(INTERVAL_MS, durationMs, () => sample)
}
