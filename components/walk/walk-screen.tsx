import { DoubleTapGuard } from '@/components/navigation/double-tap-guard'
import { Screen } from '@/components/ui/screen'
import { RecordingView } from '@/components/walk/recording-view'
import { StartView } from '@/components/walk/start-view'
import { useGpsAccuracy } from '@/hooks/use-gps-accuracy'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function WalkScreen(): ReactElement {
  const activeWalk = useStore(useRuntime().walk.store, (state) => state.activeWalk)
  const isLive = useIsScreenVisible() && !activeWalk?.isPaused
  const accuracyM = useGpsAccuracy(isLive)
  return (
    <Screen>
      <DoubleTapGuard contentKey={activeWalk ? 'recording' : 'start'}>
        {activeWalk ? (
          <RecordingView activeWalk={activeWalk} accuracyM={accuracyM} isCameraActive={isLive} />
        ) : (
          <StartView accuracyM={accuracyM} />
        )}
      </DoubleTapGuard>
    </Screen>
  )
}
