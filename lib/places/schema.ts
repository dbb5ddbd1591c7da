import type { PlaceDetails } from '@/db/places'
import { countCharacters } from '@/lib/utils/characters'
import * as v from 'valibot'

export const MAX_NAME_LENGTH = 40
export const MAX_REMINDER_LENGTH = 80
export const RADIUS_RANGE_M = { min: 50, max: 1000, step: 10 } as const
export const DEFAULT_PLACE_DETAILS: PlaceDetails = { name: '', radiusM: 150, reminderText: '' }

const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u2060\uFE0F]/
const RADIUS_MESSAGE = `Choose a radius from ${RADIUS_RANGE_M.min} to ${RADIUS_RANGE_M.max} metres.`

export const placeDetailsSchema = v.object({
  name: v.pipe(
    createTextSchema('name', MAX_NAME_LENGTH),
    v.regex(VISIBLE_CHARACTER_PATTERN, 'Give this place a name.')
  ),
  radiusM: v.pipe(
    v.number(RADIUS_MESSAGE),
    v.integer(RADIUS_MESSAGE),
    v.minValue(RADIUS_RANGE_M.min, RADIUS_MESSAGE),
    v.maxValue(RADIUS_RANGE_M.max, RADIUS_MESSAGE)
  ),
  reminderText: createTextSchema('reminder', MAX_REMINDER_LENGTH),
})

function createTextSchema(fieldLabel: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      `Keep the ${fieldLabel} to ${maxLength} characters.`
    )
  )
}
