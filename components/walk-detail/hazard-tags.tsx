import { Badge } from '@/components/ui/badge'
import type { Hazard } from '@/db/walk-frames'
import { HAZARD_LABELS } from '@/lib/walk-display/hazard-text'
import type { ReactElement } from 'react'

export function HazardTags({ hazards }: { hazards: readonly Hazard[] }): ReactElement[] {
  return hazards.map((hazard) => (
    <Badge key={hazard} tone="warning" label={HAZARD_LABELS[hazard]} />
  ))
}
