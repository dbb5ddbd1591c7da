import { DayGroupedList } from '@/components/log/day-grouped-list'
import { REMARK_KIND_DISPLAY } from '@/components/remarks/remark-kinds'
import { RemarkRow } from '@/components/remarks/remark-row'
import { EmptyState } from '@/components/ui/empty-state'
import { FilterChips } from '@/components/ui/chips'
import { QueryFallback } from '@/components/ui/query-fallback'
import { REMARK_KINDS, type LoggedRemark, type RemarkKind } from '@/db/remarks'
import { useRemarkPages } from '@/hooks/use-remark-pages'
import type { DayGroupEntry } from '@/lib/walk-display/day-groups'
import Shell from 'lucide-react-native/icons/shell'
import { useState, type ReactElement } from 'react'

const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  ...REMARK_KINDS.map((kind) => ({ value: kind, label: REMARK_KIND_DISPLAY[kind].label })),
]

const EMPTY_MESSAGES: Record<RemarkKind, string> = {
  floor: 'Take the stairs or a lift, and Pearl will say how far you went.',
  shake: 'Pearl speaks up when your phone gets a hard shake.',
  magnet: 'Pearl speaks up when a magnet or metal comes close.',
  placeExit: 'Add a place, and Pearl will speak up when you leave it.',
  status: 'Press “How are things now?” on Home.',
  answer: 'Ask Pearl a question on Home.',
  hazard: 'On a walk, Pearl mentions people, large objects and darkness ahead.',
}

export function RemarkLog(): ReactElement {
  const [kind, setKind] = useState<RemarkKind>()
  return (
    <>
      <FilterChips
        label="Kind of remark"
        options={FILTER_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <RemarkList kind={kind} />
    </>
  )
}

function RemarkList({ kind }: { kind?: RemarkKind }): ReactElement {
  const query = useRemarkPages(kind)
  if (!query.data) return <QueryFallback query={query} subject="Pearl’s remarks" />
  if (query.data.remarks.length === 0) return <EmptyRemarkList kind={query.data.kind} />
  return (
    <DayGroupedList
      key={query.data.kind}
      items={query.data.remarks}
      getEpochMs={getCreatedAt}
      renderEntry={renderRemark}
      // Cancelling a refetch would keep the rows from before the write that caused it.
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
    />
  )
}

function EmptyRemarkList({ kind }: { kind?: RemarkKind }): ReactElement {
  if (!kind) {
    return (
      <EmptyState
        icon={Shell}
        title="No remarks yet"
        message="Everything Pearl says is kept here. Take the stairs, or ask her a question on Home."
      />
    )
  }
  const { icon, label } = REMARK_KIND_DISPLAY[kind]
  return (
    <EmptyState
      icon={icon}
      title={`No ${label.toLowerCase()} remarks`}
      message={EMPTY_MESSAGES[kind]}
    />
  )
}

function getCreatedAt(remark: LoggedRemark): number {
  return remark.createdAt
}

function renderRemark(entry: DayGroupEntry<LoggedRemark>): ReactElement {
  return <RemarkRow remark={entry.item} isFirst={entry.isFirstOfDay} isLast={entry.isLastOfDay} />
}
