import { SCENE_WIDTH, type Point } from '@/dev/world/street/shapes'

/** Keeps the road under 35% of the frame, because the model sometimes detects it as an object. */
export const HORIZON_Y = 325
export const FOCAL_LENGTH_PX = 420
export const MIN_DEPTH_M = 1.5
export const MAX_DEPTH_M = 110
const CAMERA_HEIGHT_M = 1.2
const HAZE_RGB = [205, 220, 218]

export interface Projection {
  odometerM: number
  /** `offsetM` is to the right of the street's centre line, and `depthM` ahead of the camera. */
  projectPoint(offsetM: number, heightM: number, depthM: number): Point
}

/** A pinhole camera on a street that bends left and right as `odometerM` grows. */
export function createProjection(odometerM: number): Projection {
  const curvaturePerM = 0.003 * Math.sin(odometerM / 45 + 0.4)
  return {
    odometerM,
    projectPoint: (offsetM, heightM, depthM) => [
      SCENE_WIDTH / 2 + (FOCAL_LENGTH_PX * (offsetM + (curvaturePerM * depthM ** 2) / 2)) / depthM,
      HORIZON_Y + (FOCAL_LENGTH_PX * (CAMERA_HEIGHT_M - heightM)) / depthM,
    ],
  }
}

/** The visible members of a row of objects `spacingM` apart, farthest first. */
export function listVisibleSlots(
  { odometerM }: Projection,
  spacingM: number
): { index: number; depthM: number }[] {
  const farthestIndex = Math.floor((odometerM + MAX_DEPTH_M) / spacingM)
  const nearestIndex = Math.ceil((odometerM + MIN_DEPTH_M) / spacingM)
  return Array.from({ length: farthestIndex - nearestIndex + 1 }, (_, offset) => {
    const index = farthestIndex - offset
    return { index, depthM: index * spacingM - odometerM }
  })
}

/** Fades a `#rrggbb` colour towards the horizon's with depth. */
export function applyHaze(color: string, depthM: number): string {
  const weight = 0.6 * (depthM / MAX_DEPTH_M)
  const channels = HAZE_RGB.map((hazeLevel, index) => {
    const level = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16)
    return Math.round(level + weight * (hazeLevel - level))
  })
  return `rgb(${channels.join()})`
}
