/** Two steps of a slow walk. A phone in a pocket feels one leg much more than the other. */
export const STRIDE_MS = 1300
/** Longer than one step, so no gait with hard footfalls stays this close to 1 g for this long. */
const REST_DURATION_MS = 700
const REST_TOLERANCE_G = 0.25
const STRIDE_COUNT = 4

/** Measures how hard the current gait's footfalls are. */
export interface GaitTracker {
  /** Returns whether the phone is at rest, which ends the gait. */
  addSample(magnitudeG: number, intervalMs: number): boolean
  /** The highest peak that two of the recent strides reached; 0 before there are two. */
  getFootfallG(): number
}

export function createGaitTracker(): GaitTracker {
  const stridePeaksG: number[] = []
  let footfallG = 0
  let stridePeakG = 0
  let strideAgeMs = 0
  let restDurationMs = 0

  function completeStride(): void {
    if (stridePeaksG.push(stridePeakG) > STRIDE_COUNT) stridePeaksG.shift()
    footfallG = [...stridePeaksG].sort((left, right) => right - left).at(1) ?? 0
    stridePeakG = strideAgeMs = 0
  }

  return {
    addSample(magnitudeG, intervalMs) {
      restDurationMs = Math.abs(magnitudeG - 1) > REST_TOLERANCE_G ? 0 : restDurationMs + intervalMs
      if (restDurationMs >= REST_DURATION_MS) {
        if (stridePeaksG.length > 0) stridePeaksG.length = 0
        footfallG = stridePeakG = strideAgeMs = 0
        return true
      }
      if (magnitudeG > stridePeakG) stridePeakG = magnitudeG
      strideAgeMs += intervalMs
      if (strideAgeMs >= STRIDE_MS) completeStride()
      return false
    },
    getFootfallG: () => footfallG,
  }
}
