import { createRandomSource } from '@/dev/watch/vectors/random'
import {
  createSamples,
  repeatSegment,
  type DetectorStep,
  type SampleStep,
} from '@/dev/watch/vectors/steps'

/** Spikes and steps on both sides of the median, around the threshold and the cooldown. */
export function createMagnetSteps(seed: number): DetectorStep[] {
  const { selectOption, selectNumber } = createRandomSource(seed)

  function createField(fieldUT: number, repeatCount: number): SampleStep {
    const samples = createSamples(selectOption(1, 3), () => [20, 0, selectOption(-2, 1) - fieldUT])
    return { action: 'magneticField', intervalMs: 100, repeatCount, samples }
  }

  return repeatSegment(10, () => [
    createField(selectOption(45, 120), selectOption(20, 60, 220, 610)),
    selectOption<DetectorStep>(
      { action: 'advanceTime', number: selectNumber(2000, 4000) },
      { action: 'setThreshold', number: selectOption(20, 40) },
      { action: 'startCooldown', number: selectOption(-1000, 1000) }
    ),
    createField(selectOption(10, 85, 90, 300), selectOption(1, 2, 30)),
  ])
}
