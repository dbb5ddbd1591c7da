import { Card } from '@/components/ui/card'
import { StatisticGrid } from '@/components/ui/statistic-grid'
import { Text } from '@/components/ui/text'
import { formatInteger } from '@/lib/utils/format'
import { formatAltitude, formatCompassHeading, formatDistance } from '@/lib/walk-display/format'
import type { ActiveWalk } from '@/lib/walk/types'
import type { ReactElement } from 'react'
import { View } from 'react-native'

export function RecordingStatistics({ activeWalk }: { activeWalk: ActiveWalk }): ReactElement {
  const { distanceToNextFrameM, intervalM } = activeWalk
  // After a dark frame is taken early, the next frame is more than one interval away.
  const progressPercent = Math.round(100 * Math.max(0, 1 - distanceToNextFrameM / intervalM))
  return (
    <Card className="gap-2">
      <StatisticGrid
        statistics={{
          Distance: formatDistance(activeWalk.distanceM),
          Frames: { value: formatInteger(activeWalk.frameCount) },
          Heading: formatCompassHeading(activeWalk.headingDeg),
          Altitude: formatAltitude(activeWalk.altitudeM),
        }}
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View
          role="progressbar"
          aria-label="Progress to the next frame"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={progressPercent}
          className="h-1.5 min-w-28 flex-1 overflow-hidden rounded-full bg-muted">
          <View
            className="h-full rounded-full bg-success"
            style={{ width: `${progressPercent}%` }}
          />
        </View>
        <Text variant="caption" className="min-w-28 text-right">
          {`Next frame in ${Math.max(1, Math.round(distanceToNextFrameM))} m`}
        </Text>
      </View>
    </Card>
  )
}
