import { parseNumericCsv } from '@/dev/recording/numeric-csv'
import type { LocationFix } from '@/lib/device/location'
import type { PressureSample, VectorSample } from '@/lib/device/sensors'
import { sanitizeFix } from '@/lib/location/validation'
import { SAMPLE_VALIDATORS } from '@/lib/monitoring/validation'

export const SAMPLE_FILE_NAMES = [
  'barometer.csv',
  'accelerometer.csv',
  'magnetometer.csv',
  'location.csv',
] as const

export type RecordedFix = Omit<LocationFix, 'epochMs'> & { timestampMs: number }

/** Unvalidated samples on one clock, in file order. A sensor without a file has none. */
export interface Recording {
  pressure: PressureSample[]
  acceleration: VectorSample[]
  magneticField: VectorSample[]
  location: RecordedFix[]
}

interface RowFormat<Sample> {
  /** The columns after `timestampMs`. */
  columnNames: string[]
  convertRow(row: number[]): Sample
}

const PRESSURE_FORMAT: RowFormat<PressureSample> = {
  columnNames: ['pressureHpa'],
  convertRow: ([timestampMs, pressureHpa]) => ({ timestampMs, pressureHpa }),
}

const VECTOR_FORMAT: RowFormat<VectorSample> = {
  columnNames: ['x', 'y', 'z'],
  convertRow: ([timestampMs, x, y, z]) => ({ timestampMs, x, y, z }),
}

const FIX_FORMAT: RowFormat<RecordedFix> = {
  columnNames: ['lat', 'lon', 'accuracyM', 'altitudeM', 'speedMps', 'courseDeg'],
  convertRow([timestampMs, lat, lon, accuracyM, ...optionalCells]) {
    const [altitudeM, speedMps, courseDeg] = optionalCells.map((cell) =>
      Number.isNaN(cell) ? null : cell
    )
    return { timestampMs, lat, lon, accuracyM, altitudeM, speedMps, courseDeg }
  },
}

/** `fileTexts` maps file names to contents. The error for bad input names the file. */
export function parseRecording(fileTexts: ReadonlyMap<string, string>): Recording {
  function readSamples<Sample>(
    fileName: (typeof SAMPLE_FILE_NAMES)[number],
    { columnNames, convertRow }: RowFormat<Sample>,
    isValidSample: (sample: Sample) => boolean
  ): Sample[] {
    const text = fileTexts.get(fileName)
    if (text === undefined) return []
    const samples = parseNumericCsv(fileName, text, columnNames).map(convertRow)
    if (samples.length === 0 || samples.some(isValidSample)) return samples
    throw new Error(`${fileName}: no row is a valid sample; check the values and their units`)
  }

  const { pressure, acceleration, magneticField } = SAMPLE_VALIDATORS
  const recording: Recording = {
    pressure: readSamples('barometer.csv', PRESSURE_FORMAT, pressure),
    acceleration: readSamples('accelerometer.csv', VECTOR_FORMAT, acceleration),
    magneticField: readSamples('magnetometer.csv', VECTOR_FORMAT, magneticField),
    location: readSamples('location.csv', FIX_FORMAT, isValidFix),
  }
  if (Object.values(recording).every((samples: unknown[]) => samples.length === 0)) {
    throw new Error(`No samples found in any of ${SAMPLE_FILE_NAMES.join(', ')}`)
  }
  return recording
}

export function isValidFix(fix: RecordedFix): boolean {
  return sanitizeFix({ ...fix, epochMs: 0 }) !== null
}
