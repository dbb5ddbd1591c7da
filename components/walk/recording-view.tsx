import { Badge } from '@/components/ui/badge'
import { ScreenHeader } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { WalkBlockerNotice } from '@/components/walk/blocker-notice'
import { CameraPanel } from '@/components/walk/camera-panel'
import { GpsBadge } from '@/components/walk/gps-badge'
import { LatestFrames } from '@/components/walk/latest-frames'
import { RecordingControls } from '@/components/walk/recording-controls'
import { RecordingStatistics } from '@/components/walk/recording-statistics'
import { useLocationBlocker } from '@/hooks/use-place-blockers'
import { formatTimer } from '@/lib/walk-display/format'
import { getGpsQuality } from '@/lib/walk-display/gps-quality'
import type { ActiveWalk } from '@/lib/walk/types'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

/** On a shorter screen the preview needs the space. */
const MIN_HEIGHT_FOR_LATEST_FRAMES = 640

interface RecordingViewProps {
  activeWalk: ActiveWalk
  accuracyM: number | null
  isCameraActive: boolean
}

export function RecordingView({
  activeWalk,
  accuracyM,
  isCameraActive,
}: RecordingViewProps): ReactElement {
  const { isPaused, durationMs, sessionId } = activeWalk
  const { height, hasLargeText } = useViewport()
  const showsLatestFrames = height >= MIN_HEIGHT_FOR_LATEST_FRAMES
  const blocker = useLocationBlocker()
  return (
    <>
      <ScreenHeader title="Walk">
        <View className={hasLargeText ? 'items-end' : 'flex-row items-center gap-2'}>
          <View className="flex-row items-center gap-2">
            <View
              className={`size-2 rounded-full ${isPaused ? 'bg-muted-foreground' : 'bg-primary'}`}
            />
            <Text role="timer" className="font-mono">
              {formatTimer(durationMs)}
            </Text>
          </View>
          {isPaused ? <Badge label="Paused" /> : <GpsBadge accuracyM={accuracyM} />}
        </View>
      </ScreenHeader>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName="grow gap-2.5 px-4">
        {blocker ? <WalkBlockerNotice blocker={blocker} /> : null}
        <CameraPanel
          isActive={isCameraActive}
          isPaused={isPaused}
          isGpsPoor={getGpsQuality(accuracyM) === 'poor'}
        />
        <RecordingStatistics activeWalk={activeWalk} />
        {showsLatestFrames ? <LatestFrames sessionId={sessionId} /> : null}
      </ScrollView>
      <RecordingControls isPaused={isPaused} />
    </>
  )
}
