import { createFloorSteps } from '@/dev/watch/vectors/floor-signals'
import { createMagnetSteps } from '@/dev/watch/vectors/magnet-signals'
import { createShakeSteps } from '@/dev/watch/vectors/shake-signals'
import { expandSamples, type DetectorStep } from '@/dev/watch/vectors/steps'
import type { SensorDetectorKind, SensorEvent } from '@/lib/detectors/events'
import { createFloorDetector } from '@/lib/detectors/floor'
import { createMagnetDetector } from '@/lib/detectors/magnet'
import { createShakeDetector } from '@/lib/detectors/shake'

const SIGNALS = {
  floor: { createSteps: createFloorSteps, threshold: 3, caseCount: 10 },
  shake: { createSteps: createShakeSteps, threshold: 2.5, caseCount: 18 },
  magnet: { createSteps: createMagnetSteps, threshold: 40, caseCount: 8 },
}

/** Each case is a list of steps on a new detector, each with the outputs that it causes. */
export function createDetectorCases(kind: SensorDetectorKind): object[][] {
  const { createSteps, threshold, caseCount } = SIGNALS[kind]
  return Array.from({ length: caseCount }, (_, seed) =>
    recordOutputs(kind, [{ action: 'setThreshold', number: threshold }, ...createSteps(seed)])
  )
}

function recordOutputs(kind: SensorDetectorKind, steps: DetectorStep[]): object[] {
  const floor = createFloorDetector(0)
  const vectorDetector = kind === 'shake' ? createShakeDetector(0) : createMagnetDetector(0)
  let timestampMs = 0

  function addSample([x, y, z]: number[]): SensorEvent | null {
    return kind === 'floor'
      ? floor.addSample({ timestampMs, pressureHpa: x })
      : vectorDetector.addSample({ timestampMs, x, y, z })
  }

  function applyStep(step: DetectorStep): object[] {
    if (step.action === 'advanceTime') timestampMs += step.number
    if (step.action === 'setStepping') floor.setStepping(step.flag)
    if (step.action === 'setReference') floor.setReference(step.number)
    if (step.action === 'startCooldown') vectorDetector.startCooldown(timestampMs, step.number)
    if (step.action === 'setThreshold') {
      for (const detector of [floor, vectorDetector]) detector.setThreshold(step.number)
    }
    if (!('samples' in step)) return []
    const events = expandSamples(step).flatMap((sample) => {
      timestampMs += step.intervalMs
      const event = addSample(sample)
      return event ? [{ timestampMs, event }] : []
    })
    return kind === 'floor' ? [...events, { relAltM: floor.getRelativeAltitudeM() }] : events
  }

  return steps.map((step) => ({ ...step, expected: applyStep(step) }))
}
