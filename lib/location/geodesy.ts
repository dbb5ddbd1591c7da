import type { Coordinates } from '@/lib/device/location'

const EARTH_RADIUS_M = 6_371_000
export const RADIANS_PER_DEGREE = Math.PI / 180
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

export interface Displacement {
  eastM: number
  northM: number
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Equirectangular projection about `origin`: accurate over the length of a walk. */
export function computeDisplacement(origin: Coordinates, point: Coordinates): Displacement {
  return {
    eastM: wrapLongitude(point.lon - origin.lon) * getMetresPerLongitudeDegree(origin),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  }
}

/** The inverse of `computeDisplacement`. */
export function applyDisplacement(
  origin: Coordinates,
  { eastM, northM }: Displacement
): Coordinates {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / getMetresPerLongitudeDegree(origin)),
  }
}

function getMetresPerLongitudeDegree({ lat }: Coordinates): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)
}

function wrapLongitude(lonDeg: number): number {
  return lonDeg - 360 * Math.round(lonDeg / 360)
}
