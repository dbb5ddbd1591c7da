import { Card } from '@/components/ui/card'
import { StatisticGrid } from '@/components/ui/statistic-grid'
import { useViewport } from '@/components/ui/viewport'
import { AltitudeProfile } from '@/components/walk-detail/altitude-profile'
import { RouteSketch } from '@/components/walk-detail/route-sketch'
import { InterruptedWalkNotice } from '@/components/walk/interrupted-walk-notice'
import type { WalkDetail } from '@/hooks/use-walk-detail'
import { formatInteger } from '@/lib/utils/format'
import { formatDistance, formatDuration } from '@/lib/walk-display/format'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

/** The screen's padding, plus the card's border and padding. */
const CHART_INSET = 16 + 1 + 12

export const WalkOverview = memo(function WalkOverview({
  summary,
  frames,
}: WalkDetail): ReactElement {
  const chartWidth = useViewport().width - 2 * CHART_INSET
  const warningCount = frames.filter(({ hazards }) => hazards.length > 0).length
  return (
    <View className="gap-3 px-4">
      {summary.state === 'interrupted' ? (
        <InterruptedWalkNotice
          title="This walk was interrupted"
          summary={summary}
          onResumed={() => router.dismissTo('/walk')}
        />
      ) : null}
      <Card className="gap-2.5">
        <StatisticGrid
          statistics={{
            Distance: formatDistance(summary.distanceM),
            Duration: formatDuration(summary.durationMs),
            Frames: { value: formatInteger(frames.length) },
            Warnings: { value: formatInteger(warningCount) },
          }}
        />
        {frames.length > 0 ? <RouteSketch frames={frames} width={chartWidth} /> : null}
        <AltitudeProfile frames={frames} width={chartWidth} />
      </Card>
    </View>
  )
})
