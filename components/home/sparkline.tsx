import { usePalette } from '@/components/ui/theme'
import type { ReactElement } from 'react'
import Svg, { Line, Polyline } from 'react-native-svg'

const WIDTH = 90
const HEIGHT = 18
const MARGIN = 2
const TICK_INTERVAL_DEG = 15
const TICK_COUNT = 12

const SVG_PROPS = {
  'aria-hidden': true,
  width: '100%',
  height: HEIGHT,
  viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  preserveAspectRatio: 'none',
} as const

interface SparklineProps {
  values: readonly number[]
  /** The smallest value range that fills the height, so that sensor noise stays flat. */
  minRange: number
}

export function Sparkline({ values, minRange }: SparklineProps): ReactElement {
  const palette = usePalette()
  const series = values.length === 1 ? [values[0], values[0]] : values
  const min = Math.min(...series)
  const max = Math.max(...series)
  const verticalScale = (HEIGHT - 2 * MARGIN) / Math.max(minRange, max - min)
  const points = series.map((value, index) => {
    const x = MARGIN + (index * (WIDTH - 2 * MARGIN)) / (series.length - 1)
    const y = HEIGHT / 2 - (value - (min + max) / 2) * verticalScale
    return `${x.toFixed(1)},${y.toFixed(1)}`
  })
  return (
    <Svg {...SVG_PROPS}>
      {points.length > 0 ? (
        <Polyline
          points={points.join(' ')}
          fill="none"
          vectorEffect="non-scaling-stroke"
          stroke={palette.success}
          strokeWidth={1.6}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      ) : null}
    </Svg>
  )
}

/** A compass tape that slides under a fixed marker. Long ticks are the eight compass points. */
export function CompassTape({ headingDeg }: { headingDeg: number }): ReactElement {
  const palette = usePalette()
  const firstTickIndex = Math.ceil(headingDeg / TICK_INTERVAL_DEG) - TICK_COUNT / 2
  return (
    <Svg {...SVG_PROPS}>
      {Array.from({ length: TICK_COUNT }, (_, index) => {
        const tickIndex = firstTickIndex + index
        const x = WIDTH * (0.5 + (tickIndex - headingDeg / TICK_INTERVAL_DEG) / TICK_COUNT)
        return (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={tickIndex % 3 === 0 ? 7 : 12}
            y2={HEIGHT - 1}
            stroke={palette['muted-foreground']}
            opacity={0.5}
            vectorEffect="non-scaling-stroke"
          />
        )
      })}
      <Line
        x1={WIDTH / 2}
        x2={WIDTH / 2}
        y1={MARGIN}
        y2={HEIGHT - 1}
        stroke={palette.success}
        strokeWidth={2}
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  )
}
