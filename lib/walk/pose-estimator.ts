import type { WalkFrame } from '@/db/walk-frames'
import type { Coordinates, LocationFix } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'

const MAX_ALTITUDE_FIX_ACCURACY_M = 50
const MIN_MOVING_SPEED_MPS = 0.5
const MAX_COURSE_AGE_MS = 3000
const MAX_POSITION_AGE_MS = 30_000

export type Pose = Pick<WalkFrame, 'altM' | 'headingDeg'> & { position: Coordinates | null }

export interface PoseEstimator {
  /** `hasAddedDistance` tells that the distance filter took `fix` as real movement. */
  addFix(fix: LocationFix, hasAddedDistance: boolean): void
  clearPosition(): void
  getPose(): Pose
}

export function createPoseEstimator({ services, monitor }: FeatureContext): PoseEstimator {
  const { clock } = services
  let positionFix: LocationFix | null = null
  let course: { headingDeg: number; expiresAtMs: number } | null = null
  let gpsAltitudeM: number | null = null
  let anchor: { altitudeM: number; pressureHpa: number } | null = null

  /** A fix that added no distance may be jitter or a jump, so it replaces only a worse one. */
  function isBetterPosition(fix: LocationFix): boolean {
    if (!positionFix || fix.accuracyM < positionFix.accuracyM / 2) return true
    return Math.abs(fix.epochMs - positionFix.epochMs) > MAX_POSITION_AGE_MS
  }

  function updateCourse({ courseDeg, speedMps }: LocationFix, hasAddedDistance: boolean): void {
    const isMoving = speedMps === null ? hasAddedDistance : speedMps >= MIN_MOVING_SPEED_MPS
    if (!isMoving || courseDeg === null) return
    course = { headingDeg: courseDeg, expiresAtMs: clock.getMonotonicMs() + MAX_COURSE_AGE_MS }
  }

  function updateAltitude({ altitudeM, accuracyM }: LocationFix): void {
    if (altitudeM === null || accuracyM > MAX_ALTITUDE_FIX_ACCURACY_M) return
    gpsAltitudeM = altitudeM
    const { pressureHpa } = monitor.getSnapshot()
    if (pressureHpa !== null) anchor ??= { altitudeM, pressureHpa }
  }

  function getHeadingDeg(compassDeg: number | null): number | null {
    if (!course) return compassDeg
    const isMoving = clock.getMonotonicMs() < course.expiresAtMs
    return isMoving || compassDeg === null ? course.headingDeg : compassDeg
  }

  function getAltitudeM(pressureHpa: number | null): number | null {
    if (!anchor || pressureHpa === null) return gpsAltitudeM
    return anchor.altitudeM + 44330 * (1 - (pressureHpa / anchor.pressureHpa) ** 0.1903)
  }

  return {
    addFix(fix, hasAddedDistance) {
      if (hasAddedDistance || isBetterPosition(fix)) positionFix = fix
      updateCourse(fix, hasAddedDistance)
      updateAltitude(fix)
    },
    clearPosition: () => void (positionFix = null),
    getPose() {
      const { pressureHpa, headingDeg } = monitor.getSnapshot()
      return {
        position: positionFix && { lat: positionFix.lat, lon: positionFix.lon },
        altM: getAltitudeM(pressureHpa),
        headingDeg: getHeadingDeg(headingDeg),
      }
    },
  }
}
