import { usePalette } from '@/components/ui/theme'
import { formatPoints, type Point } from '@/lib/walk-display/geometry'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Ellipse, G, Path, Polyline } from 'react-native-svg'

/** The distance that the drawn route stands for. */
const ROUTE_LENGTH_M = 140
const ROUTE_SEGMENT_COUNT = 60
const ROUTE_POINTS = formatPoints(
  Array.from({ length: ROUTE_SEGMENT_COUNT + 1 }, (_, index) =>
    getRoutePoint(index / ROUTE_SEGMENT_COUNT)
  )
)
const HILL_PATHS = [
  'M0 84C50 58 104 60 160 72S280 36 360 50V170H0Z',
  'M0 112C70 92 130 104 196 96S310 74 360 92V170H0Z',
  'M0 146C80 128 170 156 250 146S330 128 360 134V170H0Z',
]
const TREE_TRANSFORMS = [
  'translate(138 84) scale(0.7)',
  'translate(154 88) scale(0.5)',
  'translate(318 156)',
  'translate(340 150) scale(0.7)',
]

/** A route over hills, with a marker at each multiple of `intervalM`. */
export function IntervalIllustration({ intervalM }: { intervalM: number }): ReactElement {
  const palette = usePalette()
  const markers = Array.from({ length: Math.floor(ROUTE_LENGTH_M / intervalM) }, (_, index) =>
    getRoutePoint(((index + 1) * intervalM) / ROUTE_LENGTH_M)
  )
  return (
    <View aria-hidden className="aspect-[36/17] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 360 170" preserveAspectRatio="xMidYMid slice">
        <Circle cx={304} cy={20} r={16} fill={palette.primary} opacity={0.35} />
        {HILL_PATHS.map((path) => (
          <Path key={path} d={path} fill={palette.success} opacity={0.15} />
        ))}
        {TREE_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Ellipse cy={-24} rx={12} ry={17} fill={palette.success} />
            <Path d="M0 0V-10" stroke={palette.success} strokeWidth={3} strokeLinecap="round" />
          </G>
        ))}
        <G stroke={palette.primary} strokeWidth={2.5} strokeLinecap="round">
          <Polyline points={ROUTE_POINTS} fill="none" />
          {markers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4.5} strokeWidth={2} fill={palette.card} />
          ))}
        </G>
      </Svg>
    </View>
  )
}

/** `fraction` is 0 at the start of the route and 1 at its end. */
function getRoutePoint(fraction: number): Point {
  return { x: 96 + 236 * fraction, y: 136 - 66 * fraction + 14 * Math.sin(3 * Math.PI * fraction) }
}
