import { projectOffset } from '@/components/places/radar-geometry'
import { usePalette } from '@/components/ui/theme'
import type { Displacement } from '@/lib/location/geodesy'
import type { ReactElement } from 'react'
import Svg, { Circle } from 'react-native-svg'

const SCALE = { radiusPx: 19, limitPx: 24.5 }

interface RadarGlyphProps {
  radiusM: number
  /** The user's position relative to the centre, if known. */
  offset: Displacement | null
  isInside: boolean
}

/** A place's circle, with a dot where the user is. */
export function RadarGlyph({ radiusM, offset, isInside }: RadarGlyphProps): ReactElement {
  const palette = usePalette()
  return (
    <Svg aria-hidden width={58} height={58} viewBox="-29 -29 58 58">
      <Circle
        r={SCALE.radiusPx}
        fill={palette.muted}
        stroke={palette['muted-foreground']}
        strokeDasharray="2 3"
      />
      {offset ? (
        <Circle
          {...projectOffset(offset, { ...SCALE, radiusM })}
          r={4.5}
          fill={isInside ? palette.success : palette['muted-foreground']}
        />
      ) : null}
    </Svg>
  )
}
