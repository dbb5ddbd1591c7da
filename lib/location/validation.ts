import type { LocationFix } from '@/lib/device/location'

/** A receiver's clock may run this far ahead of the system's without a clock change. */
const CLOCK_TOLERANCE_MS = 2000

/** Returns null for a fix without a usable position, and nulls each invalid optional value. */
export function sanitizeFix(fix: LocationFix): LocationFix | null {
  const { lat, lon, epochMs, accuracyM } = fix
  const isPositionValid = isInRange(lat, -90, 90) && isInRange(lon, -180, 180)
  const isSentinel = (lat === 0 && lon === 0) || accuracyM === 0
  if (!isPositionValid || isSentinel || !isInRange(accuracyM, 0) || !isInRange(epochMs, 0)) {
    return null
  }
  return {
    lat,
    lon,
    accuracyM,
    // iOS reports fractional milliseconds, which an INTEGER column refuses.
    epochMs: Math.round(epochMs),
    altitudeM: Number.isFinite(fix.altitudeM) ? fix.altitudeM : null,
    speedMps: isInRange(fix.speedMps, 0) ? fix.speedMps : null,
    courseDeg: isInRange(fix.courseDeg, 0, 360) ? fix.courseDeg : null,
  }
}

/**
 * False for a duplicate or out-of-order fix. When `previousFix` lies in the future, the clock has
 * been set back, and the first fix on the new clock restarts the order.
 */
export function isNewerFix(
  fix: LocationFix,
  previousFix: LocationFix | null,
  nowEpochMs: number
): boolean {
  if (!previousFix || fix.epochMs > previousFix.epochMs) return true
  const futureEpochMs = nowEpochMs + CLOCK_TOLERANCE_MS
  return previousFix.epochMs > futureEpochMs && fix.epochMs <= futureEpochMs
}

function isInRange(value: number | null, min: number, max = Number.MAX_SAFE_INTEGER): boolean {
  return value !== null && value >= min && value <= max
}
