import { usePalette } from '@/components/ui/theme'
import { FONT_FAMILIES } from '@/components/ui/tokens'
import type { WalkFrame } from '@/db/walk-frames'
import { formatPoints } from '@/lib/walk-display/geometry'
import { computeRouteLayout } from '@/lib/walk-display/route-layout'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from 'react-native-svg'

const HEIGHT = 168
const LEGEND_INSET = 12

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
  const start = vertices[0]
  const end = vertices[vertices.length - 1]
  const scaleBarPath = `M${width - LEGEND_INSET} ${HEIGHT - 12}v3h${-scaleBar.width}v-3`
  return (
    <View
      accessible
      role="img"
      aria-label="Sketch of the route, with north at the top"
      className="overflow-hidden rounded-xl bg-background">
      <Svg aria-hidden width={width} height={HEIGHT}>
        <G fill={palette['muted-foreground']} fontFamily={FONT_FAMILIES.mono} fontSize={11}>
          <SvgText x={16} y={42} textAnchor="middle">
            N
          </SvgText>
          <SvgText x={width - LEGEND_INSET} y={HEIGHT - 16} textAnchor="end">
            {scaleBar.label}
          </SvgText>
          <Path d="M16 12l5 15l-5 -3.5l-5 3.5z" />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={scaleBarPath} stroke={palette['muted-foreground']} />
          <Polyline points={formatPoints(vertices)} stroke={palette.primary} strokeWidth={3} />
        </G>
        <Circle cx={end.x} cy={end.y} r={6} fill={palette.foreground} />
        <Circle cx={start.x} cy={start.y} r={6} fill={palette.success} />
        <G fill={palette.warning} stroke={palette['warning-foreground']} strokeWidth={1.5}>
          {hazardMarkers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4.5} />
          ))}
        </G>
      </Svg>
    </View>
  )
}
