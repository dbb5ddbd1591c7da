import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ScreenHeader } from '@/components/ui/screen'
import { WalkBlockerNotice } from '@/components/walk/blocker-notice'
import { GpsBadge } from '@/components/walk/gps-badge'
import { InterruptedWalkNotice } from '@/components/walk/interrupted-walk-notice'
import { IntervalCard } from '@/components/walk/interval-card'
import { StartNotes } from '@/components/walk/start-notes'
import { useStartAction } from '@/components/walk/use-start-action'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useIsInQuietHours } from '@/hooks/use-is-in-quiet-hours'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import { useStartBlocker } from '@/hooks/use-start-blocker'
import { useWalkSummaries } from '@/hooks/use-walk-summaries'
import { HOUR_MS, isYoungerThan } from '@/lib/utils/time'
import Footprints from 'lucide-react-native/icons/footprints'
import Moon from 'lucide-react-native/icons/moon'
import { useEffect, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

/** An older walk can still be resumed from its detail screen. */
const MAX_RESUME_OFFER_AGE_MS = 12 * HOUR_MS

export function StartView({ accuracyM }: { accuracyM: number | null }): ReactElement {
  const { walk } = useRuntime()
  const isVisible = useIsScreenVisible()
  const isInQuietHours = useIsInQuietHours()
  const blocker = useStartBlocker()
  const startAction = useStartAction()
  const isBlocked = blocker !== null && blocker !== 'alreadyRecording'

  useEffect(() => {
    if (isVisible) void walk.refreshStorageStatus()
  }, [isVisible, walk])

  return (
    <>
      <ScreenHeader title="Walk">
        {isBlocked ? null : <GpsBadge accuracyM={accuracyM} />}
      </ScreenHeader>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-1">
        {isBlocked ? <WalkBlockerNotice blocker={blocker} /> : <ResumeOffer />}
        {isInQuietHours ? (
          <Banner
            severity="info"
            icon={Moon}
            title="Quiet hours are on"
            message="Warnings will show on screen, but Pearl won’t say them aloud."
          />
        ) : null}
        <IntervalCard isAnimated={isVisible} />
        <StartNotes accuracyM={accuracyM} showsGps={!isBlocked} />
      </ScrollView>
      <View className="px-4 pb-3 pt-2">
        <Button icon={Footprints} label="Start" disabled={isBlocked} {...startAction} />
      </View>
    </>
  )
}

function ResumeOffer(): ReactElement | null {
  const { clock } = useRuntime().services
  const summary = useWalkSummaries().data?.at(0)
  const isOffered = useCurrentTime(
    () =>
      summary?.state === 'interrupted' &&
      isYoungerThan(clock, summary.endedAt ?? summary.startedAt, MAX_RESUME_OFFER_AGE_MS)
  )
  if (!summary || !isOffered) return null
  return <InterruptedWalkNotice title="Last walk was interrupted" summary={summary} />
}
