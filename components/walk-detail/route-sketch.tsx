import { usePalette } from '@/components/ui/theme'
import { FONT_FAMILIES } from '@/components/ui/tokens'
import type { WalkFrame } from '@/db/walk-frames'
import { formatPoints, type Point } from '@/lib/walk-display/geometry'
import { computeRouteLayout, type RouteLayout } from '@/lib/walk-display/route-layout'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from 'react-native-svg'

const HEIGHT = 168
const LEGEND_BASELINE_Y = HEIGHT - 10

const MARKER_STYLES = {
  start: { fill: 'success', stroke: 'success' },
  end: { fill: 'foreground', stroke: 'foreground' },
  hazard: { fill: 'warning', stroke: 'warning-foreground' },
} as const

const LEGEND_ENTRIES = [
  { kind: 'start', label: 'Start', x: 16 },
  { kind: 'end', label: 'End', x: 64 },
  { kind: 'hazard', label: 'Warning', x: 106 },
] as const

interface RouteSketchProps {
  /** Must not be empty. */
  frames: readonly WalkFrame[]
  width: number
}

export function RouteSketch({ frames, width }: RouteSketchProps): ReactElement {
  const palette = usePalette()
  const { vertices, hazardMarkers, scaleBar } = computeRouteLayout(frames, {
    width,
    height: HEIGHT,
  })
  return (
    <View
      accessible
      role="img"
      aria-label="Sketch of the route, with north at the top"
      className="overflow-hidden rounded-xl bg-background">
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Legend scaleBar={scaleBar} rightX={width - 12} />
        <Polyline
          points={formatPoints(vertices)}
          fill="none"
          stroke={palette.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Marker kind="end" radius={6} {...vertices[vertices.length - 1]} />
        <Marker kind="start" radius={6} {...vertices[0]} />
        {hazardMarkers.map((point, index) => (
          <Marker key={index} kind="hazard" radius={4} {...point} />
        ))}
      </Svg>
    </View>
  )
}

/** The north arrow, the key to the markers, and the scale bar, which ends at `rightX`. */
function Legend({
  scaleBar,
  rightX,
}: Pick<RouteLayout, 'scaleBar'> & { rightX: number }): ReactElement {
  const color = usePalette()['muted-foreground']
  return (
    <G fill={color} fontFamily={FONT_FAMILIES.sans} fontSize={11}>
      <Path d="M16 12l5 15l-5 -3.5l-5 3.5z" />
      <SvgText x={16} y={41} textAnchor="middle">
        N
      </SvgText>
      {LEGEND_ENTRIES.map(({ kind, label, x }) => (
        <Fragment key={kind}>
          <Marker kind={kind} radius={3} x={x} y={LEGEND_BASELINE_Y - 4} />
          <SvgText x={x + 8} y={LEGEND_BASELINE_Y}>
            {label}
          </SvgText>
        </Fragment>
      ))}
      <SvgText x={rightX} y={LEGEND_BASELINE_Y - 7} textAnchor="end">
        {scaleBar.label}
      </SvgText>
      <Path
        d={`M${rightX} ${LEGEND_BASELINE_Y - 3}v3h${-scaleBar.width}v-3`}
        fill="none"
        stroke={color}
      />
    </G>
  )
}

interface MarkerProps extends Point {
  kind: keyof typeof MARKER_STYLES
  radius: number
}

function Marker({ kind, radius, x, y }: MarkerProps): ReactElement {
  const palette = usePalette()
  const { fill, stroke } = MARKER_STYLES[kind]
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={palette[fill]}
      stroke={palette[stroke]}
      strokeWidth={1.5}
    />
  )
}
