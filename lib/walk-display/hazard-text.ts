import type { Hazard } from '@/db/walk-frames'
import { formatHazardRemark } from '@/lib/walk/hazard-phrases'

export const HAZARD_LABELS: Record<Hazard, string> = {
  person: 'Person',
  largeObject: 'Large object',
  dark: 'Dark',
}

/** One banner headline that names all of `hazards`, which must not be empty. */
export function formatHazardHeadline(hazards: readonly Hazard[]): string {
  if (hazards.length > 1) return formatHazardRemark('seem to be ahead', hazards)
  return hazards[0] === 'dark'
    ? 'It seems to be dark ahead'
    : formatHazardRemark('seems to be ahead', hazards)
}
