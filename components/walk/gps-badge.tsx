import { Badge } from '@/components/ui/badge'
import { formatInteger } from '@/lib/utils/format'
import { getGpsQuality } from '@/lib/walk-display/gps-quality'
import type { ReactElement } from 'react'

const TONES = { searching: 'neutral', good: 'success', fair: 'neutral', poor: 'warning' } as const

export function GpsBadge({ accuracyM }: { accuracyM: number | null }): ReactElement {
  return (
    <Badge
      tone={TONES[getGpsQuality(accuracyM)]}
      label={accuracyM === null ? 'Finding GPS' : `GPS ±${formatInteger(accuracyM)} m`}
    />
  )
}
