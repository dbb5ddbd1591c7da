import type { SensorName } from '@/lib/device/sensors'

/** Delivers `samples` `repeatCount` times, each sample `intervalMs` after the previous one. */
export interface SampleStep {
  action: Exclude<SensorName, 'heading'>
  intervalMs: number
  repeatCount: number
  /** `[x, y, z]`, `[pressureHpa]` or `[stepCount]`. */
  samples: number[][]
}

export type DetectorStep =
  | SampleStep
  | { action: 'setThreshold' | 'startCooldown' | 'setReference' | 'advanceTime'; number: number }
  | { action: 'setStepping'; flag: boolean }

export type SessionStep =
  | SampleStep
  | { action: 'sendHeartbeat' | 'setReference' }
  | { action: 'advanceTime' | 'setEpochMs'; number: number }
  | { action: 'setWorn' | 'setMonitoring' | 'setReachable' | 'setAudioAvailable'; flag: boolean }
  | { action: 'receiveMessage'; text: string }

export type CreateSegment = () => DetectorStep[]

export function repeatSegment(count: number, createSegment: CreateSegment): DetectorStep[] {
  return Array.from({ length: count }, createSegment).flat()
}

export function expandSamples({ samples, repeatCount }: SampleStep): number[][] {
  return Array.from({ length: repeatCount }, () => samples).flat()
}

/** `getSample` takes the progress in (0, 1]. Rounding keeps the vector files small. */
export function createSamples(
  count: number,
  getSample: (progress: number) => number[]
): number[][] {
  const length = Math.max(1, Math.round(count))
  return Array.from({ length }, (_, index) =>
    getSample((index + 1) / length).map((value) => Number(value.toFixed(2)))
  )
}
