import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { SwipeableRow } from '@/components/ui/swipeable-row'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { FrameImage } from '@/components/walk-detail/frame-image'
import type { WalkSummary } from '@/db/walk-sessions'
import { formatCount } from '@/lib/utils/format'
import {
  formatDistance,
  formatDuration,
  formatWalkPeriod,
  formatWalkTitle,
  joinQuantity,
} from '@/lib/walk-display/format'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Footprints from 'lucide-react-native/icons/footprints'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

const THUMBNAIL_CLASS_NAME = 'size-[68px] rounded-[10px]'

interface WalkRowProps {
  summary: WalkSummary
  onDelete(summary: WalkSummary): void
}

export const WalkRow = memo(function WalkRow({ summary, onDelete }: WalkRowProps): ReactElement {
  const { id, state } = summary
  const statistics = [
    joinQuantity(formatDistance(summary.distanceM)),
    joinQuantity(formatDuration(summary.durationMs)),
    formatCount(summary.frameCount, 'frame'),
  ]
  return (
    <View className="pb-2">
      <SwipeableRow
        itemId={id}
        testID="walk-row"
        onPress={() => router.navigate(state === 'recording' ? '/walk' : `/walks/${id}`)}
        onDelete={() => onDelete(summary)}>
        <Thumbnail imagePath={summary.thumbnailPath} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{formatWalkTitle(summary.startedAt)}</Text>
          <Text className="text-sm">{statistics.join(' · ')}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <Text variant="caption">{formatWalkPeriod(summary)}</Text>
            {state === 'interrupted' ? <Badge tone="warning" label="Interrupted" /> : null}
            {state === 'recording' ? <Badge tone="success" label="In progress" /> : null}
          </View>
        </View>
        <Icon as={ChevronRight} color="muted-foreground" size={18} />
      </SwipeableRow>
    </View>
  )
})

function Thumbnail({ imagePath }: { imagePath: string | null }): ReactElement | null {
  if (useViewport().hasLargeText) return null
  if (imagePath) {
    return <FrameImage imagePath={imagePath} variant="thumbnail" className={THUMBNAIL_CLASS_NAME} />
  }
  return (
    <View className={`items-center justify-center bg-muted ${THUMBNAIL_CLASS_NAME}`}>
      <Icon as={Footprints} color="muted-foreground" />
    </View>
  )
}
