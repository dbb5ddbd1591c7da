import { Banner } from '@/components/ui/banner'
import { useStartAction } from '@/components/walk/use-start-action'
import type { WalkSummary } from '@/db/walk-sessions'
import { formatCount } from '@/lib/utils/format'
import { formatDistance, joinQuantity } from '@/lib/walk-display/format'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'

interface InterruptedWalkNoticeProps {
  title: string
  summary: WalkSummary
  onResumed?(): void
}

export function InterruptedWalkNotice({
  title,
  summary,
  onResumed,
}: InterruptedWalkNoticeProps): ReactElement {
  const distanceText = joinQuantity(formatDistance(summary.distanceM))
  const startAction = useStartAction(summary.id, onResumed)
  return (
    <Banner
      severity="warning"
      title={title}
      message={`${distanceText} and ${formatCount(summary.frameCount, 'frame')} were kept.`}
      action={{ icon: Play, label: 'Resume', ...startAction }}
    />
  )
}
