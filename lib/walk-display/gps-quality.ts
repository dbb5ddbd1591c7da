import { MAX_WALK_ACCURACY_M } from '@/lib/walk/distance-gate'

const MAX_GOOD_ACCURACY_M = 15

/** Distance does not accumulate while the quality is `searching` or `poor`. */
export type GpsQuality = 'searching' | 'good' | 'fair' | 'poor'

/** A null `accuracyM` means that there is no recent fix. */
export function getGpsQuality(accuracyM: number | null): GpsQuality {
  if (accuracyM === null) return 'searching'
  if (accuracyM <= MAX_GOOD_ACCURACY_M) return 'good'
  return accuracyM <= MAX_WALK_ACCURACY_M ? 'fair' : 'poor'
}
