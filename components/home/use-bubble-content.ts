import { useCurrentTime } from '@/hooks/use-current-time'
import { useLatestRemarks } from '@/hooks/use-latest-remarks'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { isPermitted } from '@/lib/permissions'
import type { LatestRemark } from '@/lib/remarks'
import { isYoungerThan, MINUTE_MS } from '@/lib/utils/time'
import { useStore } from 'zustand'

const REMARK_DISPLAY_DURATION_MS = 10 * MINUTE_MS

export interface BubbleContent {
  text: string
  /** Absent when `text` is not the latest remark. */
  remark?: LatestRemark
}

export function useBubbleContent(): BubbleContent {
  const { speech, remarks, permissions, services } = useRuntime()
  const [isMonitoring] = useSetting('monitoring')
  const hasSensingPermission = useStore(
    permissions.store,
    ({ motion, locationWhenInUse }) => isPermitted(motion) || isPermitted(locationWhenInUse)
  )
  const activeRequest = useStore(speech.store, (state) => state.activeRequest)
  // After a relaunch, the latest remark is only in the log.
  const loggedRemark = useLatestRemarks(1).data?.at(0) ?? null
  const remark = useStore(remarks.store, (state) => state.latestRemark) ?? loggedRemark
  const isRecent = useCurrentTime(
    () => remark && isYoungerThan(services.clock, remark.createdAt, REMARK_DISPLAY_DURATION_MS)
  )
  if (activeRequest && activeRequest.id !== remark?.id) return { text: activeRequest.text }
  if (remark && (activeRequest || (isRecent && (isMonitoring || isReply(remark))))) {
    return { text: remark.text, remark }
  }
  if (!isMonitoring) return { text: 'Having a rest. Switch monitoring on to wake me.' }
  return {
    text: hasSensingPermission
      ? 'Carry on, dear. I’ll say if anything changes.'
      : 'I can’t notice a thing until you allow it, dear.',
  }
}

export function isReply(remark?: LatestRemark): boolean {
  return remark?.kind === 'answer' || remark?.kind === 'status'
}
