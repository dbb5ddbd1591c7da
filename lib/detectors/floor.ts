import { convertToAltitudeM, convertToPressureHpa, scaleToBaseline } from '@/lib/detectors/altitude'
import type { FloorEvent } from '@/lib/detectors/events'
import { applyDrift, applyHeightChange, createLevel } from '@/lib/detectors/floor-level'
import {
  createOnsetTest,
  MAX_DRIFT_M_PER_MS,
  updateOnsetStart,
  updateOnsetTest,
  type OnsetTest,
} from '@/lib/detectors/floor-onset'
import { APPROACH_WINDOW_MS, findPlateau, MAX_DWELL_MS } from '@/lib/detectors/floor-plateau'
import { computeFilterGain } from '@/lib/detectors/math'
import { appendSample, createSampleWindow } from '@/lib/detectors/sample-window'
import type { Detector } from '@/lib/detectors/types'
import type { PressureSample } from '@/lib/device/sensors'

const SMOOTHING_TIME_CONSTANT_MS = 1000
const LEVEL_TIME_CONSTANT_MS = 5000
const MAX_SAMPLE_INTERVAL_MS = 10_000
/** Beyond one squall, weather does not sustain 1 m a minute, which is 7 hPa an hour. */
const MAX_SUSTAINED_DRIFT_M_PER_MS = 1 / 60_000
const MAX_SQUALL_M = 2
/** Just over one step of a barometer with a resolution of 0.1 hPa. */
const MIN_TRIP_M = 0.9
/** The mean speed of a whole trip: midway between drift and the slowest climb, 6 m in 90 s. */
const MIN_TRIP_M_PER_MS = 3.5 / 60_000
const MIN_FLOOR_HEIGHT_M = 2
/** Keeps a change of exactly the threshold from being lost to the rounding of pressure. */
const ROUNDING_TOLERANCE_M = 0.005

export interface FloorDetector extends Detector<PressureSample, FloorEvent> {
  /** While true, slow change is a hill and moves the altitude instead of the baseline. */
  setStepping(isStepping: boolean): void
  /** Declares the current pressure to be `relAltM` above the reference. Needs a first sample. */
  setReference(relAltM: number): void
  /** Valid after the first sample. */
  getRelativeAltitudeM(): number
  /** The pressure at the reference, corrected for weather. Valid after the first sample. */
  getBaselineHpa(): number
}

/** Without `baselineHpa`, the first sample is the reference. */
export function createFloorDetector(
  initialThresholdM: number,
  baselineHpa?: number
): FloorDetector {
  const window = createSampleWindow(APPROACH_WINDOW_MS)
  const level = createLevel(0, 0)
  let thresholdM = initialThresholdM
  let isStepping = false
  let latestMs = -Infinity
  let smoothedM = 0
  /** The mean difference between consecutive samples outside trips. */
  let noiseM = 0
  /** The established height minus the last announced one. */
  let unannouncedM = 0
  let tripStartMs: number | null = null
  let ascentTest = createOnsetTest(1, latestMs, level)
  let descentTest = createOnsetTest(-1, latestMs, level)

  function resetTrip(): void {
    tripStartMs = null
    smoothedM = level.altitudeM
    ascentTest = createOnsetTest(1, latestMs, level)
    descentTest = createOnsetTest(-1, latestMs, level)
  }

  function resetLevel(altitudeM: number, baselineM: number): void {
    Object.assign(level, createLevel(altitudeM, baselineM))
    unannouncedM = 0
    resetTrip()
  }

  function applySlowChange(altitudeM: number, intervalMs: number): void {
    if (isStepping) applyHeightChange(level, altitudeM)
    else applyDrift(level, altitudeM, intervalMs)
  }

  function resumeAfterGap(altitudeM: number, gapMs: number): void {
    if (tripStartMs !== null) applyHeightChange(level, smoothedM)
    const sustainedDriftM = MAX_SQUALL_M + MAX_SUSTAINED_DRIFT_M_PER_MS * gapMs
    const maxDriftM = MIN_TRIP_M + Math.min(MAX_DRIFT_M_PER_MS * gapMs, sustainedDriftM)
    if (Math.abs(altitudeM - level.altitudeM) > maxDriftM) applyHeightChange(level, altitudeM)
    else applyDrift(level, altitudeM, gapMs)
    resetTrip()
  }

  function detectOnset(test: OnsetTest, changeM: number, intervalMs: number): void {
    if (!updateOnsetTest(test, changeM, intervalMs)) return updateOnsetStart(test, latestMs, level)
    // Takes back the part of the trip that was treated as slow change.
    Object.assign(level, test.startLevel)
    tripStartMs = test.startMs
  }

  function detectArrival(startMs: number): FloorEvent | null {
    const plateau = findPlateau(window, startMs, noiseM)
    if (!plateau) return null
    const distanceM = Math.abs(plateau.altitudeM - level.altitudeM)
    const isDrift = distanceM < MIN_TRIP_M_PER_MS * (latestMs - startMs - MAX_DWELL_MS)
    if (!plateau.isSettled && !isDrift) return null
    let event: FloorEvent | null = null
    if (isDrift || distanceM < MIN_TRIP_M) applySlowChange(plateau.altitudeM, 0)
    else event = completeTrip(plateau.altitudeM)
    resetTrip()
    return event
  }

  function completeTrip(altitudeM: number): FloorEvent | null {
    level.provisionalM += altitudeM - level.altitudeM
    level.altitudeM = altitudeM
    const deltaM = scaleToBaseline(unannouncedM + level.provisionalM, level.baselineM)
    const isAnnounced = Math.abs(deltaM) + ROUNDING_TOLERANCE_M >= thresholdM
    if (isAnnounced || Math.abs(level.provisionalM) >= MIN_FLOOR_HEIGHT_M) {
      unannouncedM = isAnnounced ? 0 : unannouncedM + level.provisionalM
      level.heightM += level.provisionalM
      level.provisionalM = 0
    }
    return isAnnounced ? { kind: 'floor', deltaM, relAltM: convertToRelativeM(altitudeM) } : null
  }

  function convertToRelativeM(altitudeM: number): number {
    return scaleToBaseline(altitudeM - level.baselineM, level.baselineM)
  }

  return {
    addSample({ timestampMs, pressureHpa }) {
      const altitudeM = convertToAltitudeM(pressureHpa)
      const intervalMs = timestampMs - latestMs
      latestMs = timestampMs
      const stepM = Math.abs(altitudeM - window.values[window.values.length - 1])
      appendSample(window, timestampMs, altitudeM)
      if (intervalMs > MAX_SAMPLE_INTERVAL_MS) {
        if (Number.isFinite(intervalMs)) resumeAfterGap(altitudeM, intervalMs)
        else resetLevel(altitudeM, convertToAltitudeM(baselineHpa ?? pressureHpa))
        return null
      }
      const changeM =
        (altitudeM - smoothedM) * computeFilterGain(intervalMs, SMOOTHING_TIME_CONSTANT_MS)
      smoothedM += changeM
      if (tripStartMs !== null) return detectArrival(tripStartMs)

      const levelGain = computeFilterGain(intervalMs, LEVEL_TIME_CONSTANT_MS)
      applySlowChange(level.altitudeM + levelGain * (altitudeM - level.altitudeM), intervalMs)
      detectOnset(ascentTest, changeM, intervalMs)
      detectOnset(descentTest, changeM, intervalMs)
      if (tripStartMs === null) noiseM += levelGain * (stepM - noiseM)
      return null
    },
    setThreshold: (threshold) => void (thresholdM = threshold),
    setStepping: (value) => void (isStepping = value),
    setReference: (relAltM) => resetLevel(smoothedM, scaleToBaseline(smoothedM - relAltM, relAltM)),
    getRelativeAltitudeM: () => convertToRelativeM(smoothedM),
    getBaselineHpa: () => convertToPressureHpa(level.baselineM),
  }
}
