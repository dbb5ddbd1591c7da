import { projectOffset } from '@/components/places/radar-geometry'
import { usePalette } from '@/components/ui/theme'
import { FONT_FAMILIES } from '@/components/ui/tokens'
import type { Displacement } from '@/lib/location/geodesy'
import { RADIUS_RANGE_M } from '@/lib/places/schema'
import type { ReactElement } from 'react'
import Svg, { Circle, G, Path, Text } from 'react-native-svg'

const HEIGHT_PX = 164
const LIMIT_PX = 73
const MAX_RADIUS_PX = 66
const GUIDE_RING_RADII_PX = [30, 60, 90, 120, 150, 180, 210]

interface RadarDiagramProps {
  radiusM: number
  /** The user's position relative to the centre, if known. */
  position: (Displacement & { accuracyM: number }) | null
}

/** The place's circle, with the user's position and its uncertainty drawn to the same scale. */
export function RadarDiagram({ radiusM, position }: RadarDiagramProps): ReactElement {
  const palette = usePalette()
  // The radius spans 20x, so the drawing zooms out as the circle grows.
  const radiusPx = MAX_RADIUS_PX * (radiusM / RADIUS_RANGE_M.max) ** 0.16
  const point = position && projectOffset(position, { radiusM, radiusPx, limitPx: LIMIT_PX })
  const isInside = point !== null && Math.hypot(point.cx, point.cy) <= radiusPx
  const pointColor = isInside ? palette.success : palette['muted-foreground']
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT_PX}
      viewBox={`-130 ${-HEIGHT_PX / 2} 260 ${HEIGHT_PX}`}>
      <G fill="none" stroke={palette.border}>
        <Path d="M-400 0H400M0-100V100" />
        {GUIDE_RING_RADII_PX.map((ringRadiusPx) => (
          <Circle key={ringRadiusPx} r={ringRadiusPx} />
        ))}
      </G>
      <Circle
        r={radiusPx}
        fill={palette.primary}
        fillOpacity={0.12}
        stroke={palette.primary}
        strokeWidth={1.5}
        strokeDasharray="3 4"
        strokeLinecap="round"
      />
      <Text
        x={radiusPx + 7}
        y={-6}
        fill={palette.primary}
        fontFamily={FONT_FAMILIES.mono}
        fontSize={12}>
        {`${radiusM} m`}
      </Text>
      {position && point ? (
        <G fill={pointColor}>
          <Circle {...point} r={(position.accuracyM / radiusM) * radiusPx} fillOpacity={0.2} />
          <Circle {...point} r={7} stroke={palette.card} strokeWidth={2.5} />
        </G>
      ) : null}
    </Svg>
  )
}
