import {
  HORIZON_Y,
  listVisibleSlots,
  MAX_DEPTH_M,
  MIN_DEPTH_M,
  type Projection,
} from '@/dev/world/street/projection'
import {
  createPolygon,
  hashToFraction,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type Point,
  type Shape,
} from '@/dev/world/street/shapes'
import { RADIANS_PER_DEGREE } from '@/lib/location/geodesy'

const PIXELS_PER_DEGREE = 6
const CLOUD_COUNT = 14
const ROAD_HALF_WIDTH_M = 1.4
const MAX_DASH_DEPTH_M = 40

/** Sky, clouds and hills, which pan with the heading. */
export function drawSky(headingDeg: number): Shape[] {
  const clouds = Array.from({ length: CLOUD_COUNT }, (_, index) => drawCloud(index, headingDeg))
  return [
    { fill: '#c6dbe4', path: `M0 0H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z` },
    ...clouds,
    drawHills('#b2cac6', headingDeg, 34),
    drawHills('#a0bca8', headingDeg + 130, 16),
  ]
}

export function drawGround(projection: Projection): Shape[] {
  const dashes = listVisibleSlots(projection, 3)
    .filter(({ depthM }) => depthM < MAX_DASH_DEPTH_M)
    .map(({ depthM }) =>
      createPolygon('#f4ece1', [
        projection.projectPoint(-0.05, 0, depthM),
        projection.projectPoint(0.05, 0, depthM),
        projection.projectPoint(0.05, 0, depthM - 1.2),
        projection.projectPoint(-0.05, 0, depthM - 1.2),
      ])
    )
  return [
    { fill: '#8ba678', path: `M0 ${HORIZON_Y}H${SCENE_WIDTH}V${SCENE_HEIGHT}H0Z` },
    drawStrip('#d2c2a8', projection, ROAD_HALF_WIDTH_M + 0.9),
    drawStrip('#e4d8c3', projection, ROAD_HALF_WIDTH_M + 0.12),
    drawStrip('#9a9590', projection, ROAD_HALF_WIDTH_M),
    ...dashes,
  ]
}

function drawCloud(index: number, headingDeg: number): Shape {
  const bearingDeg = ((index + hashToFraction(index) / 2) * 360) / CLOUD_COUNT
  const x = SCENE_WIDTH / 2 + (((bearingDeg - headingDeg + 540) % 360) - 180) * PIXELS_PER_DEGREE
  const y = 70 + 90 * (index % 2) + 50 * hashToFraction(index + 50)
  const outline = 'a9 9 0 0 1 3-17a17 17 0 0 1 32-6a13 13 0 0 1 20 7a8 8 0 0 1 2 16Z'
  return { fill: '#eef3f1', path: `M${x} ${y}${outline}` }
}

function drawHills(fill: string, headingDeg: number, meanHeightPx: number): Shape {
  const ridge = Array.from({ length: 37 }, (_, index): Point => {
    const x = (index * SCENE_WIDTH) / 36
    const bearingRad = (headingDeg + x / PIXELS_PER_DEGREE) * RADIANS_PER_DEGREE
    const variation = 0.4 * Math.sin(5 * bearingRad) + 0.2 * Math.sin(13 * bearingRad)
    return [x, HORIZON_Y - meanHeightPx * (1 + variation)]
  })
  return createPolygon(fill, [...ridge, [SCENE_WIDTH, SCENE_HEIGHT], [0, SCENE_HEIGHT]])
}

function drawStrip(fill: string, { projectPoint }: Projection, halfWidthM: number): Shape {
  const depthsM = Array.from(
    { length: 31 },
    (_, index) => MIN_DEPTH_M * (MAX_DEPTH_M / MIN_DEPTH_M) ** (index / 30)
  )
  return createPolygon(fill, [
    ...depthsM.map((depthM) => projectPoint(-halfWidthM, 0, depthM)),
    ...depthsM.map((depthM) => projectPoint(halfWidthM, 0, depthM)).reverse(),
  ])
}
