import { parseRecording, SAMPLE_FILE_NAMES, type Recording } from '@/dev/recording/parse-recording'
import { placeDetailsSchema } from '@/lib/places/schema'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import * as v from 'valibot'

const PLACES_FILE_NAME = 'places.json'
const KNOWN_FILE_NAMES: readonly string[] = [...SAMPLE_FILE_NAMES, PLACES_FILE_NAME]

const placesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      name: placeDetailsSchema.entries.name,
      lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
      lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
      radiusM: placeDetailsSchema.entries.radiusM,
    })
  )
)

export type RecordedPlace = v.InferOutput<typeof placesSchema>[number]

export function readRecordingDirectory(directory: string): {
  recording: Recording
  places: RecordedPlace[]
} {
  const fileTexts = new Map(
    readdirSync(directory)
      .filter((fileName) => KNOWN_FILE_NAMES.includes(fileName))
      .map((fileName) => [
        fileName,
        new TextDecoder().decode(readFileSync(path.join(directory, fileName))),
      ])
  )
  return {
    recording: parseRecording(fileTexts),
    places: parsePlaces(fileTexts.get(PLACES_FILE_NAME) ?? '[]'),
  }
}

function parsePlaces(text: string): RecordedPlace[] {
  const result = v.safeParse(placesSchema, text)
  if (result.success) return result.output
  const [issue] = result.issues
  const fieldPath = v.getDotPath(issue)
  const position = fieldPath === null ? '' : `, field ${fieldPath}`
  throw new Error(`${PLACES_FILE_NAME}${position}: ${issue.message}`)
}
