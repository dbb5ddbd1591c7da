import { Text } from '@/components/ui/text'
import { FrameImage } from '@/components/walk-detail/frame-image'
import { HazardTags } from '@/components/walk-detail/hazard-tags'
import type { WalkFrame } from '@/db/walk-frames'
import { formatClockTime } from '@/lib/utils/format-time'
import {
  formatAltitude,
  formatCompassHeading,
  formatCoordinates,
  joinQuantity,
} from '@/lib/walk-display/format'
import { memo, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'

interface FrameCardProps {
  frame: WalkFrame
  index: number
  onOpen(index: number): void
}

export const FrameCard = memo(function FrameCard({
  frame,
  index,
  onOpen,
}: FrameCardProps): ReactElement {
  const quantities = [formatAltitude(frame.altM), formatCompassHeading(frame.headingDeg)]
  return (
    <Pressable
      role="button"
      testID="frame-card"
      onPress={() => onOpen(index)}
      className="m-1 grow overflow-hidden rounded-2xl border border-border bg-card active:opacity-70">
      <FrameImage imagePath={frame.imagePath} variant="card" className="aspect-[4/3] w-full" />
      <View className="gap-0.5 px-2 py-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
          <Text className="font-sans-semibold text-sm">{formatClockTime(frame.at)}</Text>
          <Text variant="caption">{quantities.map(joinQuantity).join(' · ')}</Text>
        </View>
        <Text variant="caption" className="font-mono tracking-tighter">
          {formatCoordinates(frame)}
        </Text>
      </View>
      <View className="absolute inset-x-1.5 top-1.5 flex-row flex-wrap gap-1">
        <HazardTags hazards={frame.hazards} />
      </View>
    </Pressable>
  )
})
