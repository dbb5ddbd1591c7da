import { Text } from '@/components/ui/text'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { getLocalDayIndex } from '@/lib/utils/time'
import { formatDayHeading, groupByDay, type DayGroupEntry } from '@/lib/walk-display/day-groups'
import { FlashList } from '@shopify/flash-list'
import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'

const CONTENT_STYLE = { paddingBottom: 16 }
/** FlashList's default anchors the first row, which leaves a new row above the viewport. */
const SCROLL_ANCHORING = { disabled: true }

interface DayGroupedListProps<Item> {
  /** Most recently added first. */
  items: readonly Item[]
  getEpochMs(item: Item): number
  renderEntry(entry: DayGroupEntry<Item>): ReactElement
  footer?: ReactElement
  onEndReached?(): void
}

/** A virtualised list with a heading above the first item of each local day. */
export function DayGroupedList<Item extends { id: string }>({
  items,
  getEpochMs,
  renderEntry,
  footer,
  onEndReached,
}: DayGroupedListProps<Item>): ReactElement {
  const { clock } = useRuntime().services
  const entries = useMemo(() => {
    const getDayIndex = (item: Item): number => getLocalDayIndex(clock, getEpochMs(item))
    // A late delivery or a clock change interleaves days. The sort is stable within a day.
    const sortedItems = [...items].sort((left, right) => getDayIndex(right) - getDayIndex(left))
    return groupByDay(sortedItems, getDayIndex)
  }, [items, clock, getEpochMs])
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.item.id}
      renderItem={({ item: entry }) => (
        <View className="px-4">
          {entry.isFirstOfDay ? <DayHeading epochMs={getEpochMs(entry.item)} /> : null}
          {renderEntry(entry)}
        </View>
      )}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={CONTENT_STYLE}
    />
  )
}

function DayHeading({ epochMs }: { epochMs: number }): ReactElement {
  const { clock } = useRuntime().services
  return (
    <Text variant="section" className="pb-2 pt-3">
      {useCurrentTime(() => formatDayHeading(clock, epochMs))}
    </Text>
  )
}
