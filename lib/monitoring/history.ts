const POINT_INTERVAL_MS = 2000
const POINT_COUNT = 30

/** About a minute of one reading, for a sparkline. */
export interface History {
  addValue(value: number, nowMs: number): void
  /** Oldest first. The array keeps its identity until a point changes. */
  getPoints(): readonly number[]
  clearPoints(): void
}

/**
 * A point is its interval's `mean`, or its `peak`: the value furthest from the previous point. It
 * repeats the previous point unless it differs by `resolution`, so that noise redraws nothing.
 */
export function createHistory(aggregation: 'mean' | 'peak', resolution: number): History {
  let points: number[] = []
  let publishedPoints: readonly number[] = []
  let intervalStartMs = -Infinity
  let previousPoint = 0
  let peak = 0
  let sum = 0
  let count = 0

  function computeCurrentPoint(): number {
    const point = aggregation === 'mean' ? sum / count : peak
    return Math.abs(point - previousPoint) < resolution ? previousPoint : point
  }

  function startInterval(value: number, nowMs: number): void {
    if (nowMs - intervalStartMs > POINT_COUNT * POINT_INTERVAL_MS) points = []
    else if (points.push(computeCurrentPoint()) >= POINT_COUNT) points.shift()
    previousPoint = peak = points.at(-1) ?? value
    intervalStartMs = nowMs
    sum = count = 0
  }

  return {
    addValue(value, nowMs) {
      if (nowMs - intervalStartMs >= POINT_INTERVAL_MS) startInterval(value, nowMs)
      if (Math.abs(value - previousPoint) > Math.abs(peak - previousPoint)) peak = value
      sum += value
      count++
    },
    getPoints() {
      const currentPoints = count === 0 ? [] : [...points, computeCurrentPoint()]
      const isUnchanged =
        currentPoints.length === publishedPoints.length &&
        currentPoints.every((point, index) => point === publishedPoints[index])
      if (!isUnchanged) publishedPoints = currentPoints
      return publishedPoints
    },
    clearPoints() {
      intervalStartMs = -Infinity
      count = 0
    },
  }
}
