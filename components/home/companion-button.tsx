import { Companion, type CompanionState } from '@/components/brand/companion'
import { useViewport } from '@/components/ui/viewport'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { useEffect, useState, type ReactElement } from 'react'
import { Pressable } from 'react-native'
import { useStore } from 'zustand'

const ALERT_DURATION_MS = 1200
const WIDTH_FRACTION = 0.36
const MAX_WIDTH = 160
const COMPACT_SCALE = 0.5

export function CompanionButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const { speech } = useRuntime()
  const state = useCompanionState()
  const isVisible = useIsScreenVisible()
  const width = Math.min(MAX_WIDTH, useViewport().width * WIDTH_FRACTION)
  return (
    <Pressable
      role="button"
      aria-label="Stop Pearl speaking"
      onPress={speech.cancelSpeech}
      className="justify-end active:opacity-70">
      <Companion
        state={state}
        width={isCompact ? width * COMPACT_SCALE : width}
        isAnimated={isVisible}
      />
    </Pressable>
  )
}

function useCompanionState(): CompanionState {
  const { speech, replies } = useRuntime()
  const [isMonitoring] = useSetting('monitoring')
  const isSpeaking = useStore(speech.store, (state) => state.activeRequest !== null)
  const isHandlingQuestion = useStore(replies.store, (state) => state.phase !== 'idle')
  const isAlert = useIsAlert()
  if (isAlert) return 'alert'
  if (isSpeaking) return 'speaking'
  if (isHandlingQuestion) return 'listening'
  return isMonitoring ? 'idle' : 'disabled'
}

function useIsAlert(): boolean {
  const { remarks, services } = useRuntime()
  const alertRemarkId = useStore(remarks.store, ({ latestRemark }) =>
    latestRemark?.kind === 'shake' || latestRemark?.kind === 'hazard' ? latestRemark.id : null
  )
  const [expiredRemarkId, setExpiredRemarkId] = useState(alertRemarkId)
  const isAlert = alertRemarkId !== null && alertRemarkId !== expiredRemarkId
  useEffect(() => {
    if (!isAlert) return undefined
    return services.clock.setTimeout(() => setExpiredRemarkId(alertRemarkId), ALERT_DURATION_MS)
  }, [services, alertRemarkId, isAlert])
  return isAlert
}
