import { Measurement } from '@/components/ui/measurement'
import { Text } from '@/components/ui/text'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useLatestRemarks } from '@/hooks/use-latest-remarks'
import { useRuntime } from '@/hooks/use-runtime'
import { formatAge } from '@/lib/utils/format-time'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

/** `value` is the peak of the last shake since launch, in g. Without it the log's last is shown. */
export function LastShake({ value }: { value?: number }): ReactElement {
  const loggedShake = useLatestRemarks(1, 'shake').data?.at(0)
  const peakG = value ?? loggedShake?.peakG
  const shakeAt =
    useStore(useRuntime().monitor.store, (state) => state.lastShakeAt) ?? loggedShake?.createdAt
  const ageText = useCurrentTime((epochMs) => formatAge(epochMs - (shakeAt ?? epochMs)))
  return (
    <>
      {peakG ? <Measurement value={peakG.toFixed(1)} unit="g" /> : <Measurement value="–" />}
      <Text variant="caption">{peakG ? ageText : 'none so far'}</Text>
    </>
  )
}
