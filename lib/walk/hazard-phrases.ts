import type { Hazard } from '@/db/walk-frames'
import { capitalizeFirstLetter, formatList } from '@/lib/utils/format'

const HAZARD_NOUNS: Record<Hazard, string> = {
  person: 'someone',
  largeObject: 'something large',
  dark: 'darkness',
}

/** Each follows the list of hazards, so that a walker hears the hazard first. */
export const HAZARD_PHRASINGS = [
  'ahead, approximately.',
  'ahead, dear, though that’s approximate.',
  'up ahead, by my approximate reckoning.',
  'ahead, approximately, so do take care.',
  'in front of you, approximately.',
  'ahead, approximately, so eyes up, dear.',
] as const

export function formatHazardRemark(phrasing: string, hazards: readonly Hazard[]): string {
  const subject = formatList(hazards.map((hazard) => HAZARD_NOUNS[hazard]))
  return `${capitalizeFirstLetter(subject)} ${phrasing}`
}
