import { ClearRemarksButton } from '@/components/log/clear-remarks-button'
import { RemarkLog } from '@/components/log/remark-log'
import { WalkLog } from '@/components/log/walk-log'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const SEGMENTS = [
  { value: 'walks', label: 'Walks' },
  { value: 'remarks', label: 'Remarks' },
]

export function LogScreen(): ReactElement {
  const showsRemarks = useLocalSearchParams<{ segment?: string }>().segment === 'remarks'
  return (
    <Screen>
      <ScreenHeader title="Log">{showsRemarks ? <ClearRemarksButton /> : null}</ScreenHeader>
      <View className="px-4 pb-1.5">
        <SegmentedControl
          label="Log"
          options={SEGMENTS}
          value={showsRemarks ? 'remarks' : 'walks'}
          onChange={(segment) => router.setParams({ segment })}
        />
      </View>
      {showsRemarks ? <RemarkLog /> : <WalkLog />}
    </Screen>
  )
}
