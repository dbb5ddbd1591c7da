import { HAZARDS, type Hazard } from '@/db/walk-frames'
import { capitalizeFirstLetter, formatList } from '@/lib/utils/format'

export const HAZARD_LABELS: Record<Hazard, string> = {
  person: 'Person',
  largeObject: 'Large object',
  dark: 'Dark',
}

const HAZARD_SUBJECTS: Record<Hazard, string> = {
  person: 'someone',
  largeObject: 'something large',
  dark: 'darkness',
}

/** One banner headline that names all of `hazards`, which must not be empty. */
export function formatHazardHeadline(hazards: readonly Hazard[]): string {
  if (hazards.every((hazard) => hazard === 'dark')) return 'It seems to be dark ahead'
  const subjects = HAZARDS.filter((hazard) => hazards.includes(hazard)).map(
    (hazard) => HAZARD_SUBJECTS[hazard]
  )
  const verb = subjects.length === 1 ? 'seems' : 'seem'
  return capitalizeFirstLetter(`${formatList(subjects)} ${verb} to be ahead`)
}
