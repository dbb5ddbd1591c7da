import type { Clock } from '@/lib/device/clock'
import { getLocalDayIndex } from '@/lib/utils/time'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

export interface DayGroupEntry<Item> {
  item: Item
  isFirstOfDay: boolean
  isLastOfDay: boolean
}

/** Marks the bounds of each run of consecutive `items` that share a day index. */
export function groupByDay<Item>(
  items: readonly Item[],
  getDayIndex: (item: Item) => number
): DayGroupEntry<Item>[] {
  const dayIndexes = items.map(getDayIndex)
  return items.map((item, index) => ({
    item,
    isFirstOfDay: dayIndexes[index] !== dayIndexes[index - 1],
    isLastOfDay: dayIndexes[index] !== dayIndexes[index + 1],
  }))
}

/** "Today", "Yesterday", "Tuesday 5 January", and with the year when it is not the current one. */
export function formatDayHeading(clock: Clock, epochMs: number): string {
  const ageDays = getLocalDayIndex(clock) - getLocalDayIndex(clock, epochMs)
  if (ageDays === 0) return 'Today'
  if (ageDays === 1) return 'Yesterday'
  return format(epochMs, isSameYear(epochMs, clock.getEpochMs()) ? 'EEEE d MMMM' : 'EEEE d MMMM y')
}
