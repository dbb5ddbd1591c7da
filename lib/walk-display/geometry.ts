/** In pixels from the top left corner of a drawing. */
export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export interface Range {
  min: number
  max: number
}

/** The `points` attribute of an SVG polyline. */
export function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')
}

/** Uses `reduce`, because spreading a long array into `Math.min` overflows the stack. */
export function computeRange(values: readonly number[]): Range {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  }
}

export function getMidpoint({ min, max }: Range): number {
  return (min + max) / 2
}
