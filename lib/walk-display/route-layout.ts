import type { WalkFrame } from '@/db/walk-frames'
import { computeDisplacement } from '@/lib/location/geodesy'
import { computeRange, getMidpoint, type Point, type Size } from '@/lib/walk-display/geometry'

/** Keeps the route clear of the north arrow on the left and the scale bar at the bottom. */
const MARGINS_PX = { horizontal: 34, top: 16, bottom: 34 }
/** Limits the zoom, so that GPS noise around one spot does not look like a route. */
const MAX_PIXELS_PER_METRE = 4
const MIN_VERTEX_SPACING_PX = 2
const MIN_MARKER_SPACING_PX = 12
const MAX_SCALE_BAR_WIDTH_PX = 80

type RouteFrame = Pick<WalkFrame, 'lat' | 'lon' | 'hazards'>

export interface RouteLayout {
  /** Starts at the first frame and ends at the last. */
  vertices: Point[]
  hazardMarkers: Point[]
  scaleBar: { lengthM: number; width: number; label: string }
}

/** Fits `frames`, which must not be empty, into `size` with north up and one scale on both axes. */
export function computeRouteLayout(frames: readonly RouteFrame[], size: Size): RouteLayout {
  const displacements = frames.map((frame) => computeDisplacement(frames[0], frame))
  const eastRange = computeRange(displacements.map(({ eastM }) => eastM))
  const northRange = computeRange(displacements.map(({ northM }) => northM))
  const innerHeightPx = size.height - MARGINS_PX.top - MARGINS_PX.bottom
  const pixelsPerMetre = Math.min(
    MAX_PIXELS_PER_METRE,
    (size.width - 2 * MARGINS_PX.horizontal) / (eastRange.max - eastRange.min),
    innerHeightPx / (northRange.max - northRange.min)
  )
  const originX = size.width / 2 - getMidpoint(eastRange) * pixelsPerMetre
  const originY = MARGINS_PX.top + innerHeightPx / 2 + getMidpoint(northRange) * pixelsPerMetre
  const points = displacements.map(({ eastM, northM }) => ({
    x: originX + eastM * pixelsPerMetre,
    y: originY - northM * pixelsPerMetre,
  }))
  return {
    vertices: decimateVertices(points),
    hazardMarkers: removeOverlappingMarkers(
      points.filter((_, index) => frames[index].hazards.length > 0)
    ),
    scaleBar: computeScaleBar(pixelsPerMetre),
  }
}

/** Keeps both ends, and each point at least `MIN_VERTEX_SPACING_PX` from the previous one kept. */
function decimateVertices(points: readonly Point[]): Point[] {
  let previous = points[0]
  return points.filter((point, index) => {
    const isEndpoint = index === 0 || index === points.length - 1
    if (!isEndpoint && isWithinRadius(point, previous, MIN_VERTEX_SPACING_PX)) return false
    previous = point
    return true
  })
}

/** Compares with every marker kept, so that repeated laps add none. */
function removeOverlappingMarkers(points: readonly Point[]): Point[] {
  const markers: Point[] = []
  for (const point of points) {
    const isOverlapping = markers.some((marker) =>
      isWithinRadius(point, marker, MIN_MARKER_SPACING_PX)
    )
    // Newest first, because the newest marker is the likeliest to overlap the next point.
    if (!isOverlapping) markers.unshift(point)
  }
  return markers
}

function isWithinRadius(point: Point, center: Point, radiusPx: number): boolean {
  return Math.hypot(point.x - center.x, point.y - center.y) < radiusPx
}

/** The longest bar of 1, 2 or 5 times a power of ten metres within `MAX_SCALE_BAR_WIDTH_PX`. */
function computeScaleBar(pixelsPerMetre: number): RouteLayout['scaleBar'] {
  const maxLengthM = MAX_SCALE_BAR_WIDTH_PX / pixelsPerMetre
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM))
  const lengthM = magnitudeM * ([5, 2].find((factor) => factor * magnitudeM <= maxLengthM) ?? 1)
  const label = lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`
  return { lengthM, width: lengthM * pixelsPerMetre, label }
}
