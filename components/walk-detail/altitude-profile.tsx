import { Text } from '@/components/ui/text'
import { usePalette } from '@/components/ui/theme'
import type { WalkFrame } from '@/db/walk-frames'
import { formatInteger } from '@/lib/utils/format'
import { computeAltitudeLayout } from '@/lib/walk-display/altitude-layout'
import { formatPoints } from '@/lib/walk-display/geometry'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Polygon, Polyline } from 'react-native-svg'

const HEIGHT = 44

interface AltitudeProfileProps {
  frames: readonly WalkFrame[]
  width: number
}

export function AltitudeProfile({ frames, width }: AltitudeProfileProps): ReactElement | null {
  const { success: color } = usePalette()
  const layout = computeAltitudeLayout(frames, { width, height: HEIGHT })
  if (!layout) return null
  const points = formatPoints(layout.vertices)
  const minText = formatInteger(layout.rangeM.min)
  const maxText = formatInteger(layout.rangeM.max)
  return (
    <View accessible className="gap-1.5">
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Polygon points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`} fill={color} opacity={0.16} />
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="caption">
        {minText === maxText
          ? `Altitude level at ${minText}\u00a0m`
          : `Altitude between ${minText} and ${maxText}\u00a0m`}
      </Text>
    </View>
  )
}
