export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

/** Wraps `angleDeg`, which must be at least -360, into [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return (angleDeg + 360) % 360
}
