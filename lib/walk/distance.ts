import type { Coordinates, LocationFix } from '@/lib/device/location'
import { applyDisplacement, computeDisplacement, computeDistanceM } from '@/lib/location/geodesy'
import { reportsMovement } from '@/lib/location/kinematics'
import { createDistanceGate, MAX_RUNNING_SPEED_MPS, type TrackStep } from '@/lib/walk/distance-gate'

/** A segment ends at this multiple of the stated accuracy, and no sooner than the minimum. */
const SEGMENT_LENGTH_FACTOR = 1.5
const MIN_SEGMENT_LENGTH_M = 12
/** A segment also ends at a turn, but only under open sky: reflections corrupt the course. */
const MIN_TURN_DEG = 60
const MAX_COURSE_ACCURACY_M = 5
/** Without a reported speed, walking begins beyond this multiple of the stated accuracy. */
const DEPARTURE_RADIUS_FACTOR = 2.5
/** Position change slower than this is receiver drift. */
const DRIFT_SPEED_MPS = 0.2
/** How long the position or the reported speed must indicate walking before it counts. */
const START_DURATION_S = 3
const STOP_DURATION_S = 10
/** Receivers understate walking speed, so the bound that it gives needs headroom. */
const SPEED_BOUND_FACTOR = 1.5
/** Distance that was held back is released at this rate, on top of the current speed. */
const BACKLOG_RELEASE_SPEED_MPS = 1.5

export interface DistanceFilter {
  /** Returns the metres that `fix` adds to the distance walked; never negative. */
  addFix(fix: LocationFix): number
}

/** A straight stretch of the track. Measuring along it cancels the zigzag of single fixes. */
interface Segment {
  origin: Coordinates
  initialCourseDeg: number | null
  /** The greatest distance from `origin` so far. */
  lengthM: number
  /** The greatest length that the reported speeds allow. */
  boundM: number
  countedM: number
}

/** One filter measures one uninterrupted stretch: create another after a pause. */
export function createDistanceFilter(): DistanceFilter {
  const gate = createDistanceGate()
  let previousStep: TrackStep | null = null
  let segment = createSegment({ lat: 0, lon: 0, courseDeg: null })
  let isWalking = false
  /** How long the fixes have contradicted `isWalking`. */
  let contradictionS = 0
  /** The receiver has reported movement since the last stop, so a speed of 0 is a measurement. */
  let isSpeedMeasured = false
  let backlogM = 0

  function trackStanding({ from, to, elapsedS }: TrackStep): void {
    const previousDistanceM = computeDistanceM(segment.origin, from)
    const distanceM = computeDistanceM(segment.origin, to)
    const driftM = DRIFT_SPEED_MPS * elapsedS
    const isAdvancing = distanceM - previousDistanceM > driftM
    const isReported = reportsMovement(from) && reportsMovement(to)
    if (!isAdvancing && !isReported) segment.origin = moveTowards(segment.origin, to, driftM)
    segment.boundM = Math.min(segment.boundM, distanceM)
    // A position shift also leaves the radius, but then stays where it is.
    const isDeparting = isAdvancing && previousDistanceM > getDepartureRadiusM(from)
    contradictionS = isReported || isDeparting ? contradictionS + elapsedS : 0
    if (contradictionS < START_DURATION_S || distanceM < to.accuracyM) return
    isWalking = true
    contradictionS = 0
  }

  function trackWalking({ to, elapsedS }: TrackStep): void {
    isSpeedMeasured ||= reportsMovement(to)
    const offsetM = computeDistanceM(segment.origin, to)
    const isJitter = isSpeedMeasured && to.speedMps === 0 && offsetM < getDepartureRadiusM(to)
    const distanceM = isJitter ? segment.lengthM : offsetM
    const isAdvancing = distanceM - segment.lengthM > DRIFT_SPEED_MPS * elapsedS
    // Movement counts down instead of resetting, so that a noisy fix cannot postpone a stop for long.
    const isMoving = isAdvancing || reportsMovement(to)
    contradictionS = Math.max(0, contradictionS + (isMoving ? -2 : 1) * elapsedS)
    segment.lengthM = Math.max(segment.lengthM, distanceM)
    const countedM = Math.min(segment.lengthM, segment.boundM)
    backlogM += countedM - segment.countedM
    segment.countedM = countedM
    if (contradictionS >= STOP_DURATION_S) {
      isWalking = isSpeedMeasured = false
      contradictionS = 0
    }
    const isComplete = distanceM >= getSegmentLengthM(to) || hasTurned(segment, to)
    if (!isWalking || isComplete) segment = createSegment(to)
  }

  return {
    addFix(fix) {
      const step = gate.addFix(fix)
      if (!step) return 0
      if (step.from !== previousStep?.to) segment = createSegment(step.from)
      previousStep = step
      const stepBoundM = getSpeedBoundMps(step) * step.elapsedS
      segment.boundM += stepBoundM
      if (!isWalking) trackStanding(step)
      if (isWalking) trackWalking(step)
      const stepM = Math.min(stepBoundM, computeDistanceM(step.from, fix))
      const releasedM = Math.min(backlogM, stepM + BACKLOG_RELEASE_SPEED_MPS * step.elapsedS)
      backlogM -= releasedM
      return releasedM
    },
  }
}

function createSegment(origin: Pick<LocationFix, 'lat' | 'lon' | 'courseDeg'>): Segment {
  return { origin, initialCourseDeg: origin.courseDeg, lengthM: 0, boundM: 0, countedM: 0 }
}

function getSegmentLengthM({ accuracyM }: LocationFix): number {
  return Math.max(MIN_SEGMENT_LENGTH_M, SEGMENT_LENGTH_FACTOR * accuracyM)
}

function hasTurned({ initialCourseDeg }: Segment, fix: LocationFix): boolean {
  if (initialCourseDeg === null || fix.courseDeg === null || !reportsMovement(fix)) return false
  const turnDeg = Math.abs(fix.courseDeg - initialCourseDeg)
  return Math.min(turnDeg, 360 - turnDeg) > MIN_TURN_DEG && fix.accuracyM <= MAX_COURSE_ACCURACY_M
}

/** A reported speed of 0 suggests standing, so it doubles the minimum. */
function getDepartureRadiusM({ accuracyM, speedMps }: LocationFix): number {
  const minRadiusM = (speedMps === 0 ? 2 : 1) * MIN_SEGMENT_LENGTH_M
  return Math.max(minRadiusM, DEPARTURE_RADIUS_FACTOR * accuracyM)
}

/** A receiver may report a missing speed as 0, so only a positive value gives a bound. */
function getSpeedBoundMps({ from, to }: TrackStep): number {
  const speedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0)
  return speedMps > 0 ? SPEED_BOUND_FACTOR * speedMps : MAX_RUNNING_SPEED_MPS
}

function moveTowards(origin: Coordinates, target: Coordinates, maxDistanceM: number): Coordinates {
  const { eastM, northM } = computeDisplacement(origin, target)
  const ratio = Math.min(1, maxDistanceM / Math.hypot(eastM, northM))
  return applyDisplacement(origin, { eastM: eastM * ratio, northM: northM * ratio })
}
