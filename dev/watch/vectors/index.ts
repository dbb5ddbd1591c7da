import { createDetectorCases } from '@/dev/watch/vectors/detector-vectors'
import { createSessionCases } from '@/dev/watch/vectors/session-vectors'
import { SENSOR_DETECTOR_KINDS } from '@/lib/detectors/events'
import path from 'node:path'

export const VECTOR_NAMES = [...SENSOR_DETECTOR_KINDS, 'session'] as const

type VectorName = (typeof VECTOR_NAMES)[number]

export function getVectorPath(name: VectorName): string {
  return path.join(__dirname, `../../../test/vectors/${name}.json`)
}

/** A JSON array of cases, with one step per line so that a diff shows what changed. */
export function generateVectorText(name: VectorName): string {
  const cases = name === 'session' ? createSessionCases() : createDetectorCases(name)
  const formatArray = (lines: string[]): string => `[\n${lines.join(',\n')}\n]`
  const formatCase = (steps: object[]): string =>
    formatArray(steps.map((step) => JSON.stringify(step, roundNumber)))
  return `${formatArray(cases.map(formatCase))}\n`
}

/** The last bits of a power differ between platforms. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(5)) : value
}
