import { createRandomSource, repeatSegment, type CreateSegment } from '@/dev/watch/vectors/random'
import { createSamples, type DetectorStep, type SampleStep } from '@/dev/watch/vectors/steps'
import { convertToPressureHpa } from '@/lib/detectors/altitude'

/** Climbs and drift of every size and speed, with spikes, gaps and commands between them. */
export function createFloorSteps(seed: number): DetectorStep[] {
  const { selectOption, selectNumber } = createRandomSource(seed)
  const intervalMs = [200, 1000, 2500][seed % 3]
  const noiseM = [0.1, 0, 0.1, 0.4][seed % 4]
  let altitudeM = selectOption(0, 1500)

  function createRamp(changeM: number, durationMs: number, repeatCount = 1): SampleStep {
    const startM = altitudeM
    const sampleIntervalMs = Math.max(intervalMs, Math.round(durationMs / 40))
    altitudeM += changeM
    const samples = createSamples(durationMs / sampleIntervalMs, (progress) => [
      convertToPressureHpa(startM + changeM * progress + selectOption(-noiseM, 0, noiseM)),
    ])
    return { action: 'pressure', intervalMs: sampleIntervalMs, repeatCount, samples }
  }

  const createTrip: CreateSegment = () => [
    createRamp(
      selectOption(-1, 1) * selectOption(0.8, 1.5, 2.4, 3.2, 6, 16),
      selectOption(1, 4, 12, 30, 90, 300) * 1000
    ),
    createRamp(0, 5 * intervalMs, Math.ceil(selectOption(1000, 5000, 5000) / intervalMs)),
  ]
  const interruptions: CreateSegment[] = [
    () => [createRamp(5, intervalMs), createRamp(-5, intervalMs)],
    () => [
      createRamp(selectOption(0, 4), 3000),
      { action: 'advanceTime', number: selectOption(9000, 20_000, 120_000) },
      createRamp(selectNumber(1, 6), intervalMs, 20),
    ],
    () => [{ action: 'setStepping', flag: selectOption(true, false) }],
    () => [{ action: 'setThreshold', number: selectOption(2, 3, 5) }],
    () => [{ action: 'setReference', number: selectOption(0, 6) }],
  ]
  return repeatSegment(10, () => [
    ...createTrip(),
    ...createTrip(),
    ...selectOption(...interruptions)(),
  ])
}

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
