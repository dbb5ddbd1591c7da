import type { Displacement } from '@/lib/location/geodesy'

export interface RadarScale {
  radiusM: number
  /** The drawn size of `radiusM`. */
  radiusPx: number
  /** How far from the centre a position may be drawn. */
  limitPx: number
}

/** North is up. The scale is linear up to `limitPx`; beyond it only the bearing is kept. */
export function projectOffset(
  { eastM, northM }: Displacement,
  { radiusM, radiusPx, limitPx }: RadarScale
): { cx: number; cy: number } {
  const pixelsPerMetre = Math.min(radiusPx / radiusM, limitPx / Math.hypot(eastM, northM))
  return { cx: eastM * pixelsPerMetre, cy: -northM * pixelsPerMetre }
}
