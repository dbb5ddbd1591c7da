import {
  applyHaze,
  FOCAL_LENGTH_PX,
  listVisibleSlots,
  type Projection,
} from '@/dev/world/street/projection'
import {
  createEllipse,
  createPolygon,
  hashToFraction,
  selectByHash,
  type Point,
  type Shape,
} from '@/dev/world/street/shapes'

const LOT_LENGTH_M = 7
const LOTS_PER_BLOCK = 12
const FOLIAGE_COLORS = [
  ['#55795c', '#668a67'],
  ['#486d57', '#587e62'],
  ['#6c8c58', '#809e66'],
  ['#c28c4a', '#d3a35e'],
]
const WALL_COLORS = ['#e9d9bd', '#d9a58a', '#c9d3cb', '#e8c98f', '#c58a74']

/** Draws on an upright plane that faces the camera. Points are in metres: outwards, then up. */
interface Plane {
  drawPolygon(color: string, points: Point[]): Shape
  drawRectangle(color: string, corner: Point, size: Point): Shape
  drawCircle(color: string, center: Point, radiusM: number): Shape
}

/** Blocks of houses and of parkland alternate on each side. Farthest shapes come first. */
export function drawRoadside(projection: Projection): Shape[] {
  return listVisibleSlots(projection, LOT_LENGTH_M).flatMap(({ index, depthM }) =>
    [-1, 1].flatMap((side) => {
      const plane = createPlane(projection, side, depthM)
      const seed = 7 * index + side
      const lotIndex = index + (side > 0 ? 5 : 0)
      const isParkland = Math.floor(lotIndex / LOTS_PER_BLOCK + (side > 0 ? 0 : 1)) % 2 === 1
      if (lotIndex % 2 === 0) return isParkland ? drawTree(plane, seed) : drawHouse(plane, seed)
      return [
        ...(isParkland && hashToFraction(seed + 3) < 0.5 ? drawTree(plane, seed) : []),
        ...drawShrub(plane, seed),
        ...(lotIndex % 4 === 1 ? drawLampPost(plane) : []),
      ]
    })
  )
}

function createPlane({ projectPoint }: Projection, side: number, depthM: number): Plane {
  const projectPlanePoint = ([outwardM, heightM]: Point): Point =>
    projectPoint(side * outwardM, heightM, depthM)
  const drawPolygon: Plane['drawPolygon'] = (color, points) =>
    createPolygon(applyHaze(color, depthM), points.map(projectPlanePoint))
  return {
    drawPolygon,
    drawRectangle: (color, [x, y], [width, height]) =>
      drawPolygon(color, [
        [x, y],
        [x + width, y],
        [x + width, y + height],
        [x, y + height],
      ]),
    drawCircle(color, center, radiusM) {
      const radius = (FOCAL_LENGTH_PX * radiusM) / depthM
      return createEllipse(applyHaze(color, depthM), projectPlanePoint(center), [radius, radius])
    },
  }
}

function drawTree({ drawRectangle, drawCircle }: Plane, seed: number): Shape[] {
  const x = 3.9 + 1.6 * hashToFraction(seed)
  const y = 3.9 + hashToFraction(seed + 1)
  const [shadeColor, lightColor] = selectByHash(FOLIAGE_COLORS, seed + 2)
  return [
    drawRectangle('#6f5b4a', [x - 0.14, 0], [0.28, y]),
    drawCircle(shadeColor, [x - 1, y - 0.4], 1.15),
    drawCircle(shadeColor, [x + 0.9, y - 0.3], 1.3),
    drawCircle(shadeColor, [x, y + 0.7], 1.6),
    drawCircle(lightColor, [x - 0.4, y + 0.9], 1.05),
  ]
}

function drawShrub({ drawCircle }: Plane, seed: number): Shape[] {
  const x = 3 + 0.7 * hashToFraction(seed + 4)
  const blossomColor = selectByHash(['#f4ece1', '#f0a68f', '#f3d48a'], seed)
  return [
    drawCircle('#5f8360', [x + 0.45, 0.3], 0.42),
    drawCircle('#6d9067', [x, 0.4], 0.55),
    drawCircle('#6d9067', [x - 0.5, 0.2], 0.34),
    drawCircle(blossomColor, [x - 0.25, 0.6], 0.05),
    drawCircle(blossomColor, [x + 0.15, 0.72], 0.05),
    drawCircle(blossomColor, [x + 0.05, 0.35], 0.05),
    drawCircle(blossomColor, [x - 0.55, 0.28], 0.05),
  ]
}

function drawLampPost({ drawPolygon, drawRectangle }: Plane): Shape[] {
  return [
    drawRectangle('#46524f', [1.96, 0], [0.08, 3.2]),
    drawRectangle('#46524f', [1.92, 0], [0.16, 0.6]),
    drawPolygon('#f9e9c0', [
      [1.9, 3.2],
      [2.1, 3.2],
      [2.18, 3.6],
      [1.82, 3.6],
    ]),
    drawPolygon('#46524f', [
      [1.76, 3.6],
      [2.24, 3.6],
      [2, 3.82],
    ]),
  ]
}

function drawHouse({ drawPolygon, drawRectangle }: Plane, seed: number): Shape[] {
  const x = 4.4
  const eavesM = 5.4 + hashToFraction(seed)
  const windowCorners: Point[] = [
    [0.6, 3.3],
    [2.25, 3.3],
    [3.9, 3.3],
    [2.25, 0.9],
    [3.9, 0.9],
  ]
  return [
    drawRectangle('#9c6b58', [x + 1.2, eavesM], [0.6, 2.5]),
    drawRectangle(selectByHash(WALL_COLORS, seed + 1), [x, 0], [5.6, eavesM]),
    drawPolygon('#6e6a70', [
      [x - 0.3, eavesM],
      [x + 5.9, eavesM],
      [x + 4.8, eavesM + 1.7],
      [x + 0.8, eavesM + 1.7],
    ]),
    drawRectangle('#fbf5ea', [x + 0.55, 0], [1.2, 2.4]),
    drawRectangle(
      selectByHash(['#2b6a63', '#ab3d29', '#3e4759'], seed),
      [x + 0.67, 0],
      [0.96, 2.28]
    ),
    ...windowCorners.flatMap(([offsetM, y]) => [
      drawRectangle('#fbf5ea', [x + offsetM, y], [1.1, 1.5]),
      drawRectangle('#93adb8', [x + offsetM + 0.1, y + 0.1], [0.9, 0.61]),
      drawRectangle('#a8c0c9', [x + offsetM + 0.1, y + 0.79], [0.9, 0.61]),
    ]),
  ]
}
