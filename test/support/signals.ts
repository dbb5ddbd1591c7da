import type { Detector } from '@/lib/detectors/types'
import { clampValue } from '@/lib/utils/numbers'

export type Signal<Value> = (timeS: number) => Value

/** Samples `signal` from 0 to `durationS` inclusive. */
export function sampleSignal<Value>(signal: Signal<Value>, durationS: number, rateHz: number) {
  return Array.from({ length: Math.floor(durationS * rateHz) + 1 }, (_, index) => {
    const timestampMs = (index * 1000) / rateHz
    return { timestampMs, ...signal(timestampMs / 1000) }
  })
}

export function collectEvents<Sample extends { timestampMs: number }, Event>(
  detector: Detector<Sample, Event>,
  samples: Sample[]
) {
  return samples.flatMap((sample) => {
    const event = detector.addSample(sample)
    return event ? [{ ...event, timeS: sample.timestampMs / 1000 }] : []
  })
}

/** Rises from 0 at `startS` to 1 at `startS + durationS`. */
export function computeRamp(timeS: number, startS: number, durationS: number) {
  return clampValue((timeS - startS) / durationS, 0, 1)
}

/** 1 from `startS` for `durationS`, and otherwise 0. */
export function computePulse(timeS: number, startS: number, durationS = Infinity) {
  return Number(timeS >= startS && timeS < startS + durationS)
}

/** The inverse of the altitude formula. */
export function computePressureHpa(relAltM: number, baselineHpa = 1005) {
  return baselineHpa * (1 - relAltM / 44330) ** (1 / 0.1903)
}

export function createVerticalVector(z: number) {
  return { x: 0, y: 0, z }
}

export function formatCsv(rows: Record<string, unknown>[]) {
  return `${[Object.keys(rows[0]), ...rows.map(Object.values)].join('\n')}\n`
}
