import { HAZARDS, type Hazard, type WalkFrame } from '@/db/walk-frames'
import { formatInteger } from '@/lib/utils/format'
import { HAZARD_LABELS } from '@/lib/walk-display/hazard-text'

export type HazardFilter = Hazard | 'all'

export function filterFrames(frames: WalkFrame[], filter: HazardFilter): WalkFrame[] {
  return filter === 'all' ? frames : frames.filter(({ hazards }) => hazards.includes(filter))
}

/** The filters that match at least one of `frames`, each labelled with its frame count. */
export function listFilterOptions(frames: WalkFrame[]): { value: HazardFilter; label: string }[] {
  return (['all', ...HAZARDS] as const).flatMap((value) => {
    const frameCount = filterFrames(frames, value).length
    const name = value === 'all' ? 'All' : HAZARD_LABELS[value]
    return frameCount > 0 ? [{ value, label: `${name} ${formatInteger(frameCount)}` }] : []
  })
}
