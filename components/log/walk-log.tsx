import { DayGroupedList } from '@/components/log/day-grouped-list'
import { WalkRow } from '@/components/log/walk-row'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { QueryFallback } from '@/components/ui/query-fallback'
import { Text } from '@/components/ui/text'
import { DeleteWalkDialog } from '@/components/walk-detail/delete-walk-dialog'
import type { WalkSummary } from '@/db/walk-sessions'
import { useWalkSummaries } from '@/hooks/use-walk-summaries'
import { formatByteCount, formatCount } from '@/lib/utils/format'
import { router } from 'expo-router'
import Footprints from 'lucide-react-native/icons/footprints'
import { useState, type ReactElement } from 'react'

export function WalkLog(): ReactElement {
  const query = useWalkSummaries()
  const [summaryToDelete, setSummaryToDelete] = useState<WalkSummary | null>(null)
  const closeDialog = (): void => setSummaryToDelete(null)

  if (!query.data) return <QueryFallback query={query} subject="your walks" />
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Footprints}
        title="No walks recorded"
        message="Take Pearl along, and she’ll keep a picture of the way every few metres.">
        <Button label="Go for a walk" onPress={() => router.navigate('/walk')} />
      </EmptyState>
    )
  }
  return (
    <>
      <DayGroupedList
        items={query.data}
        getEpochMs={getStartedAt}
        renderEntry={({ item }) => <WalkRow summary={item} onDelete={setSummaryToDelete} />}
        footer={<WalkLogFooter summaries={query.data} />}
      />
      {summaryToDelete ? (
        <DeleteWalkDialog
          summary={summaryToDelete}
          onConfirm={closeDialog}
          onCancel={closeDialog}
        />
      ) : null}
    </>
  )
}

function WalkLogFooter({ summaries }: { summaries: WalkSummary[] }): ReactElement {
  const byteCount = summaries.reduce((sum, summary) => sum + summary.byteCount, 0)
  return (
    <Text variant="caption" className="px-4 pt-2 text-center">
      {`${formatCount(summaries.length, 'walk')} · ${formatByteCount(byteCount)} on this phone\n`}
      Swipe left or press and hold to delete
    </Text>
  )
}

function getStartedAt(summary: WalkSummary): number {
  return summary.startedAt
}
