export interface Vector {
  x: number
  y: number
  z: number
}

export function computeMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z)
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z
}

/** The weight of a new sample in a first-order low-pass filter, at any sample interval. */
export function computeFilterGain(intervalMs: number, timeConstantMs: number): number {
  return intervalMs / (intervalMs + timeConstantMs)
}

/** Moves `vector` the fraction `gain` of the way to `target`, in place. */
export function interpolateVector(vector: Vector, target: Vector, gain: number): void {
  vector.x += gain * (target.x - vector.x)
  vector.y += gain * (target.y - vector.y)
  vector.z += gain * (target.z - vector.z)
}

/** Whether the angle between `first` and `second` is wider than the one with `cosine`. */
export function exceedsAngle(first: Vector, second: Vector, cosine: number): boolean {
  const dotProduct = computeDotProduct(first, second)
  return dotProduct < cosine * computeMagnitude(first) * computeMagnitude(second)
}
