import { Banner } from '@/components/ui/banner'
import { FilterChips } from '@/components/ui/chips'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { FrameCard } from '@/components/walk-detail/frame-card'
import { FrameViewer } from '@/components/walk-detail/frame-viewer'
import { WalkOverview } from '@/components/walk-detail/walk-overview'
import type { WalkDetail } from '@/hooks/use-walk-detail'
import { formatByteCount } from '@/lib/utils/format'
import {
  filterFrames,
  listFilterOptions,
  type HazardFilter,
} from '@/lib/walk-display/hazard-filter'
import { FlashList } from '@shopify/flash-list'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MIN_COLUMN_WIDTH = 150
/** With the 4 px around each card, this gives the screen's padding of 16. */
const GRID_PADDING = 12

/** The scrolling body of Walk detail: the overview and filters above a virtualised grid. */
export function FrameGrid({ summary, frames }: WalkDetail): ReactElement {
  const [filter, setFilter] = useState<HazardFilter>('all')
  const [viewerIndex, setViewerIndex] = useState<number | null>(null)
  const filteredFrames = useMemo(() => filterFrames(frames, filter), [frames, filter])
  const columnCount = Math.max(1, Math.floor(useViewport().textScaledWidth / MIN_COLUMN_WIDTH))
  const paddingBottom = useSafeAreaInsets().bottom + GRID_PADDING
  return (
    <>
      <FlashList
        data={filteredFrames}
        numColumns={columnCount}
        keyExtractor={(frame) => frame.id}
        renderItem={({ item, index }) => (
          <FrameCard frame={item} index={index} onOpen={setViewerIndex} />
        )}
        ListHeaderComponent={
          <View style={{ marginHorizontal: -GRID_PADDING }}>
            <WalkOverview summary={summary} frames={frames} />
            <GridHeader
              summary={summary}
              frames={frames}
              filter={filter}
              onFilterChange={setFilter}
            />
          </View>
        }
        // Anchoring a row would scroll the filters away when they change the rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom }}
      />
      {viewerIndex === null ? null : (
        <FrameViewer
          frames={filteredFrames}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  )
}

interface GridHeaderProps extends WalkDetail {
  filter: HazardFilter
  onFilterChange(filter: HazardFilter): void
}

function GridHeader({ summary, frames, filter, onFilterChange }: GridHeaderProps): ReactElement {
  const options = useMemo(() => listFilterOptions(frames), [frames])
  if (frames.length === 0) {
    return (
      <Banner
        severity="info"
        icon={ImageOff}
        title="No frames in this walk"
        message={`A frame is saved every ${summary.intervalM} m while the Walk screen is open.`}
        className="mx-4 mt-3"
      />
    )
  }
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-1 pt-4">
        <Text role="heading" className="font-sans-semibold">
          {`Frames every ${summary.intervalM} m`}
        </Text>
        <Text variant="secondary">{`${formatByteCount(summary.byteCount)} on this phone`}</Text>
      </View>
      {options.length > 1 ? (
        <FilterChips
          label="Frames to show"
          options={options}
          value={filter}
          onChange={onFilterChange}
        />
      ) : null}
    </>
  )
}
