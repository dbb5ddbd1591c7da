import { parseNumericCsv, RecordingError } from '@/dev/recording/numeric-csv'
import type { LocationFix } from '@/lib/device/location'
import type { PressureSample, VectorSample } from '@/lib/device/sensors'

export const SAMPLE_FILE_NAMES = [
  'barometer.csv',
  'accelerometer.csv',
  'magnetometer.csv',
  'location.csv',
] as const

const VECTOR_COLUMNS = ['x', 'y', 'z']
const LOCATION_COLUMNS = ['lat', 'lon', 'accuracyM', 'altitudeM', 'speedMps', 'courseDeg']

export type RecordedFix = Omit<LocationFix, 'epochMs'> & { timestampMs: number }

/** Unvalidated samples on one clock, in file order. A sensor without a file has none. */
export interface Recording {
  pressure: PressureSample[]
  acceleration: VectorSample[]
  magneticField: VectorSample[]
  location: RecordedFix[]
}

/** `fileTexts` maps file names to contents. Throws a `RecordingError` for bad input. */
export function parseRecording(fileTexts: ReadonlyMap<string, string>): Recording {
  function readRows(fileName: (typeof SAMPLE_FILE_NAMES)[number], columns: string[]): number[][] {
    const text = fileTexts.get(fileName)
    return text === undefined ? [] : parseNumericCsv(fileName, text, columns)
  }

  const recording: Recording = {
    pressure: readRows('barometer.csv', ['pressureHpa']).map(convertToPressureSample),
    acceleration: readRows('accelerometer.csv', VECTOR_COLUMNS).map(convertToVectorSample),
    magneticField: readRows('magnetometer.csv', VECTOR_COLUMNS).map(convertToVectorSample),
    location: readRows('location.csv', LOCATION_COLUMNS).map(convertToFix),
  }
  if (Object.values(recording).every((samples: unknown[]) => samples.length === 0)) {
    throw new RecordingError(`No samples found in any of ${SAMPLE_FILE_NAMES.join(', ')}`)
  }
  return recording
}

function convertToPressureSample([timestampMs, pressureHpa]: number[]): PressureSample {
  return { timestampMs, pressureHpa }
}

function convertToVectorSample([timestampMs, x, y, z]: number[]): VectorSample {
  return { timestampMs, x, y, z }
}

function convertToFix([timestampMs, lat, lon, accuracyM, ...optionalCells]: number[]): RecordedFix {
  const [altitudeM, speedMps, courseDeg] = optionalCells.map((cell) =>
    Number.isNaN(cell) ? null : cell
  )
  return { timestampMs, lat, lon, accuracyM, altitudeM, speedMps, courseDeg }
}
