import type { PlaceDetails } from '@/db/places'
import { formatCount, formatList } from '@/lib/utils/format'

/** Keeps an utterance well under Android's limit of 4,000 characters. */
const MAX_NAMED_PLACE_COUNT = 10

type ExitPhrasing = (names: string) => string

type NamedPlace = Pick<PlaceDetails, 'name' | 'reminderText'>

export const EXIT_PHRASINGS: readonly ExitPhrasing[] = [
  (names) => `Leaving ${names}, are we? Not forgotten anything?`,
  (names) => `You’ve left ${names}. Going somewhere, dear?`,
  (names) => `That’s ${names} behind us. Have you forgotten something?`,
  (names) => `We’re leaving ${names}. Going somewhere nice?`,
  (names) => `Off from ${names}, I see. Sure you’ve not forgotten anything?`,
  (names) => `So much for ${names}. Going somewhere, or forgotten something?`,
]

/** One remark for all the places left on the same fix, followed by their reminders as typed. */
export function formatExitRemark(phrasing: ExitPhrasing, places: readonly NamedPlace[]): string {
  const question = phrasing(formatPlaceNames(places))
  const reminders = [...new Set(places.map(({ reminderText }) => reminderText))]
    .filter((reminderText) => reminderText !== '')
    .slice(0, MAX_NAMED_PLACE_COUNT)
    .join('; ')
  if (reminders === '') return question
  return `${question} Remember: ${reminders}${/[.!?…。]$/.test(reminders) ? '' : '.'}`
}

export function formatPlaceNames(places: readonly NamedPlace[]): string {
  const names = [...new Set(places.map(({ name }) => name))]
  const otherCount = names.splice(MAX_NAMED_PLACE_COUNT).length
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other place')] : names)
}
