import { Measurement } from '@/components/ui/measurement'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import type { Quantity } from '@/lib/walk-display/format'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const MIN_WIDTH_FOR_ONE_ROW = 310

/** Up to four measurements, keyed by label, in one row or, with large text, in two columns. */
export function StatisticGrid({
  statistics,
}: {
  statistics: Record<string, Quantity>
}): ReactElement {
  const fitsOneRow = useViewport().textScaledWidth >= MIN_WIDTH_FOR_ONE_ROW
  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {Object.entries(statistics).map(([label, quantity]) => (
        <View
          key={label}
          accessible
          testID={`statistic-${label}`}
          className={`gap-0.5 ${fitsOneRow ? 'min-w-[23%]' : 'min-w-[50%] pr-2'}`}>
          <Text variant="caption">{label}</Text>
          <Measurement {...quantity} />
        </View>
      ))}
    </View>
  )
}
