import type { PlaceDetails } from '@/db/places'
import * as v from 'valibot'

export const MAX_NAME_LENGTH = 40
export const MAX_REMINDER_LENGTH = 80
export const RADIUS_RANGE = { min: 50, max: 1000, step: 10 } as const
export const DEFAULT_PLACE_DETAILS: PlaceDetails = { name: '', radiusM: 150, reminderText: '' }

/**
 * A flag, or a code point with its combining marks, skin tone, tags and joined emoji. Hermes has no
 * `Intl.Segmenter`. The bound keeps a run of marks from counting as one character.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]){0,10}/gu
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u2060\uFE0F]/
const RADIUS_MESSAGE = `Choose a radius from ${RADIUS_RANGE.min} to ${RADIUS_RANGE.max} metres.`

export const placeDetailsSchema = v.object({
  name: v.pipe(
    createTextSchema('name', MAX_NAME_LENGTH),
    v.regex(VISIBLE_CHARACTER_PATTERN, 'Give this place a name.')
  ),
  radiusM: v.pipe(
    v.number(RADIUS_MESSAGE),
    v.integer(RADIUS_MESSAGE),
    v.minValue(RADIUS_RANGE.min, RADIUS_MESSAGE),
    v.maxValue(RADIUS_RANGE.max, RADIUS_MESSAGE)
  ),
  reminderText: createTextSchema('reminder', MAX_REMINDER_LENGTH),
})

/** Counts characters as a reader sees them, without surrounding spaces. */
export function countCharacters(text: string): number {
  return text.trim().match(CHARACTER_PATTERN)?.length ?? 0
}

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
