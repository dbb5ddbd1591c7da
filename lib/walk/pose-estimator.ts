import type { WalkFrame } from '@/db/walk-frames'
import { convertToAltitudeM } from '@/lib/detectors/altitude'
import type { Coordinates, LocationFix } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'
import { reportsMovement } from '@/lib/location/kinematics'
import { MAX_WALK_ACCURACY_M } from '@/lib/walk/distance-gate'

const MAX_COURSE_AGE_MS = 3000
const MAX_POSITION_AGE_MS = 30_000

type Pose = Pick<WalkFrame, 'altM' | 'headingDeg'> & { position: Coordinates | null }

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
  /** GPS altitude minus pressure altitude, at the first fix that had both. */
  let altitudeOffsetM: number | null = null

  /** A fix that added no distance may be jitter or a jump, so it replaces only a worse one. */
  function isBetterPosition(fix: LocationFix): boolean {
    if (!positionFix || fix.accuracyM < positionFix.accuracyM / 2) return true
    return Math.abs(fix.epochMs - positionFix.epochMs) > MAX_POSITION_AGE_MS
  }

  function updateCourse(fix: LocationFix, hasAddedDistance: boolean): void {
    const { courseDeg, speedMps } = fix
    const isMoving = speedMps === null ? hasAddedDistance : reportsMovement(fix)
    if (!isMoving || courseDeg === null) return
    course = { headingDeg: courseDeg, expiresAtMs: clock.getMonotonicMs() + MAX_COURSE_AGE_MS }
  }

  function updateAltitude({ altitudeM, accuracyM }: LocationFix): void {
    if (altitudeM === null || accuracyM > MAX_WALK_ACCURACY_M) return
    gpsAltitudeM = altitudeM
    const { pressureHpa } = monitor.getSnapshot()
    if (pressureHpa !== null) altitudeOffsetM ??= altitudeM - convertToAltitudeM(pressureHpa)
  }

  function getHeadingDeg(compassDeg: number | null): number | null {
    if (!course) return compassDeg
    const isMoving = clock.getMonotonicMs() < course.expiresAtMs
    return isMoving || compassDeg === null ? course.headingDeg : compassDeg
  }

  function getAltitudeM(pressureHpa: number | null): number | null {
    if (altitudeOffsetM === null || pressureHpa === null) return gpsAltitudeM
    return altitudeOffsetM + convertToAltitudeM(pressureHpa)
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
