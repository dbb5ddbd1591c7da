/** Recent samples in parallel arrays, oldest first. Entries before `startIndex` have expired. */
export interface SampleWindow {
  durationMs: number
  startIndex: number
  timestampsMs: number[]
  values: number[]
}

/** Expired entries are removed in blocks, so that appending takes amortised constant time. */
const COMPACTION_COUNT = 256

export function createSampleWindow(durationMs: number): SampleWindow {
  return { durationMs, startIndex: 0, timestampsMs: [], values: [] }
}

export function appendSample(window: SampleWindow, timestampMs: number, value: number): void {
  const { timestampsMs, values, durationMs } = window
  timestampsMs.push(timestampMs)
  values.push(value)
  while (timestampMs - timestampsMs[window.startIndex] > durationMs) window.startIndex++
  if (window.startIndex < COMPACTION_COUNT) return
  timestampsMs.splice(0, window.startIndex)
  values.splice(0, window.startIndex)
  window.startIndex = 0
}

/** Summarises the values from `startIndex` to the newest. */
export function computeOrderStatistics(
  { values }: SampleWindow,
  startIndex: number
): { min: number; median: number; max: number } {
  const sorted = new Float64Array(values.slice(startIndex)).sort()
  const lastIndex = sorted.length - 1
  const median = (sorted[Math.floor(lastIndex / 2)] + sorted[Math.ceil(lastIndex / 2)]) / 2
  return { min: sorted[0], median, max: sorted[lastIndex] }
}

/** The least-squares slope, per millisecond, of at least two samples from `startIndex` on. */
export function computeSlope({ timestampsMs, values }: SampleWindow, startIndex: number): number {
  const count = values.length - startIndex
  let timeSum = 0
  let valueSum = 0
  let productSum = 0
  let squareSum = 0
  for (let index = startIndex; index < values.length; index++) {
    const timeMs = timestampsMs[index] - timestampsMs[startIndex]
    timeSum += timeMs
    valueSum += values[index]
    productSum += timeMs * values[index]
    squareSum += timeMs * timeMs
  }
  return (count * productSum - timeSum * valueSum) / (count * squareSum - timeSum * timeSum)
}
