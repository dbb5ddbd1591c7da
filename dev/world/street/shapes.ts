/** The drawing's coordinate space, in the preview's 3:4 ratio. */
export const SCENE_WIDTH = 360
export const SCENE_HEIGHT = 480

/** A filled SVG path, which both a canvas and an SVG document can draw. */
export interface Shape {
  fill: string
  path: string
}

export type Point = readonly [x: number, y: number]

export function createPolygon(fill: string, points: readonly Point[]): Shape {
  return { fill, path: `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z` }
}

export function createEllipse(fill: string, [x, y]: Point, [radiusX, radiusY]: Point): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`
  return { fill, path: `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z` }
}

/** A repeatable pseudo-random value in [0, 1). */
export function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1
}

export function selectByHash<Item>(items: readonly Item[], seed: number): Item {
  return items[Math.floor(hashToFraction(seed) * items.length)]
}
