import type { WalkFrame } from '@/db/walk-frames'
import {
  computeRange,
  getMidpoint,
  type Point,
  type Range,
  type Size,
} from '@/lib/walk-display/geometry'

const VERTICAL_MARGIN_PX = 4
/** The smallest altitude range that fills the height, so that a level walk looks level. */
const MIN_RANGE_M = 10
const MAX_BUCKET_COUNT = 100

interface AltitudeLayout {
  vertices: Point[]
  rangeM: Range
}

/** Plots the known altitudes in frame order. Null when fewer than two frames have one. */
export function computeAltitudeLayout(
  frames: readonly Pick<WalkFrame, 'altM'>[],
  { width, height }: Size
): AltitudeLayout | null {
  const altitudesM = frames.map(({ altM }) => altM).filter((altM) => altM !== null)
  if (altitudesM.length < 2) return null
  const rangeM = computeRange(altitudesM)
  const pixelsPerMetre =
    (height - 2 * VERTICAL_MARGIN_PX) / Math.max(MIN_RANGE_M, rangeM.max - rangeM.min)
  const originY = height / 2 + getMidpoint(rangeM) * pixelsPerMetre
  const points = altitudesM.map((altitudeM, index) => ({
    x: (width * index) / (altitudesM.length - 1),
    y: originY - altitudeM * pixelsPerMetre,
  }))
  return { vertices: downsamplePoints(points), rangeM }
}

/** Keeps both ends, and the highest and lowest point of each bucket, so that no peak is lost. */
function downsamplePoints(points: readonly Point[]): Point[] {
  const bucketSize = Math.ceil(points.length / MAX_BUCKET_COUNT)
  const keptPoints = new Set([points[0], points[points.length - 1]])
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize)
    keptPoints.add(bucket.reduce((top, point) => (point.y < top.y ? point : top)))
    keptPoints.add(bucket.reduce((bottom, point) => (point.y > bottom.y ? point : bottom)))
  }
  return [...keptPoints].sort((left, right) => left.x - right.x)
}
