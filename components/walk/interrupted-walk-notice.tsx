import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { StartWalkButton } from '@/components/walk/start-walk-button'
import type { WalkSummary } from '@/db/walk-sessions'
import { formatCount } from '@/lib/utils/format'
import { formatDistance, joinQuantity } from '@/lib/walk-display/format'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { View } from 'react-native'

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
  return (
    <Card className="flex-row flex-wrap items-center gap-2 border-warning bg-warning">
      <View className="shrink grow-[100]">
        <Text className="font-sans-semibold text-warning-foreground">{title}</Text>
        <Text variant="secondary" className="text-warning-foreground">
          {`${distanceText} and ${formatCount(summary.frameCount, 'frame')} were kept.`}
        </Text>
      </View>
      <StartWalkButton
        variant="outline"
        size="compact"
        icon={Play}
        label="Resume"
        interruptedSessionId={summary.id}
        onStarted={onResumed}
        className="grow"
      />
    </Card>
  )
}
