/** Two steps of a slow walk. A phone in a pocket feels one leg much more than the other. */
export const STRIDE_MS = 1400
/** Longer than one step, so no gait with hard footfalls stays this close to 1 g for this long. */
const REST_DURATION_MS = 700
const REST_TOLERANCE_G = 0.25
const STRIDE_COUNT = 4
const FOOTFALL_SPREAD = 1.5
const KNOCK_G = 1
const MAX_FOOTFALL_RATIO = 2

/** Measures how hard the current gait's footfalls are. */
export interface GaitTracker {
  /** Returns whether the phone is at rest. A whole stride at rest ends the gait. */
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
      if (restDurationMs >= STRIDE_MS) {
        if (stridePeaksG.length > 0) stridePeaksG.length = 0
        footfallG = stridePeakG = strideAgeMs = 0
      } else {
        if (magnitudeG > stridePeakG) stridePeakG = magnitudeG
        strideAgeMs += intervalMs
        if (strideAgeMs >= STRIDE_MS) completeStride()
      }
      return restDurationMs >= REST_DURATION_MS
    },
    getFootfallG: () => footfallG,
  }
}

/**
 * Whether `peakG` is well above footfalls of `footfallG`. Those of one gait vary by about half
 * their size, and a loose phone knocks about by up to 1 g more, but none is twice the others.
 */
export function isJolt(peakG: number, footfallG: number): boolean {
  return peakG > Math.min(MAX_FOOTFALL_RATIO * footfallG, FOOTFALL_SPREAD * footfallG + KNOCK_G)
}
