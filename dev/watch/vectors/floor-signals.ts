import { createRandomSource } from '@/dev/watch/vectors/random'
import {
  createSamples,
  repeatSegment,
  type CreateSegment,
  type DetectorStep,
  type SampleStep,
} from '@/dev/watch/vectors/steps'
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
