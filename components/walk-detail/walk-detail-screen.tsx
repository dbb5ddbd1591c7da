import { navigateBack } from '@/components/navigation/navigate-back'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { QueryFallback } from '@/components/ui/query-fallback'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { DeleteWalkDialog } from '@/components/walk-detail/delete-walk-dialog'
import { FrameGrid } from '@/components/walk-detail/frame-grid'
import type { WalkSummary } from '@/db/walk-sessions'
import { useWalkDetail } from '@/hooks/use-walk-detail'
import { formatWalkPeriod, formatWalkTitle } from '@/lib/walk-display/format'
import { router, useLocalSearchParams } from 'expo-router'
import Footprints from 'lucide-react-native/icons/footprints'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'

const WALK_LOG_PATH = '/log?segment=walks'

export function WalkDetailScreen(): ReactElement {
  const query = useWalkDetail(useLocalSearchParams<{ id: string }>().id)
  const detail = query.data
  return (
    <Screen>
      <ScreenHeader
        title={detail ? formatWalkTitle(detail.summary.startedAt) : 'Walk'}
        subtitle={detail ? formatWalkPeriod(detail.summary) : undefined}
        onBack={() => navigateBack(WALK_LOG_PATH)}>
        {detail ? <DeleteButton summary={detail.summary} /> : null}
      </ScreenHeader>
      {detail === undefined ? <QueryFallback query={query} subject="this walk" /> : null}
      {detail === null ? (
        <EmptyState icon={Footprints} title="Walk not found" message="It may have been deleted.">
          <Button label="See your walks" onPress={() => router.dismissTo(WALK_LOG_PATH)} />
        </EmptyState>
      ) : null}
      {detail ? <FrameGrid key={detail.summary.id} {...detail} /> : null}
    </Screen>
  )
}

function DeleteButton({ summary }: { summary: WalkSummary }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete walk"
        onPress={() => setIsConfirming(true)}
        className="-mr-2.5"
      />
      {isConfirming ? (
        <DeleteWalkDialog
          summary={summary}
          onConfirm={() => navigateBack(WALK_LOG_PATH)}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  )
}
