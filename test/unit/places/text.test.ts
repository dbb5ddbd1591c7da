import { EXIT_PHRASINGS, formatExitRemark } from '@/lib/places/phrases'
import { DEFAULT_PLACE_DETAILS, placeDetailsSchema } from '@/lib/places/schema'
import { countCharacters } from '@/lib/utils/characters'
import * as v from 'valibot'

function listMessages(fields: object) {
  const result = v.safeParse(placeDetailsSchema, {
    ...DEFAULT_PLACE_DETAILS,
    name: 'Home',
    ...fields,
  })
  return result.issues?.map(({ message }) => message) ?? []
}

test.each(['a', '家', '🏠', '👍🏽', '🇬🇧', '❤️', '👨‍👩‍👧‍👦', 'e\u0301'])('%s is one character', (text) => {
  expect(countCharacters(text)).toBe(1)
  expect(listMessages({ name: text.repeat(40), reminderText: text.repeat(80) })).toEqual([])
  expect(listMessages({ name: text.repeat(41), reminderText: text.repeat(81) })).toEqual([
    'Keep the name to 40 characters.',
    'Keep the reminder to 80 characters.',
  ])
})

test.each(['', '   ', '\u3000', '\u200B'])('refuses the blank name %j', (name) => {
  expect(listMessages({ name })).toEqual(['Give this place a name.'])
})

test.each([49, 1001, 100.5, NaN])('refuses radiusM=%d', (radiusM) => {
  expect(listMessages({ radiusM })).toEqual(['Choose a radius from 50 to 1000 metres.'])
})

test('every phrasing has the name, the question and the reminder as typed', () => {
  const place = { name: '$& {name} "Nan’s"', reminderText: 'keys, $1' }
  const texts = new Set(EXIT_PHRASINGS.map((phrasing) => formatExitRemark(phrasing, [place])))
  expect(texts.size).toBeGreaterThanOrEqual(5)
  for (const text of texts) {
    expect(text).toContain(place.name)
    expect(text).toMatch(/(Going somewhere|forgotten).*\? Remember: keys, \$1\.$/)
  }
})
