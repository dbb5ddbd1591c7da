import { RemarkRow } from '@/components/remarks/remark-row'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { QueryFallback } from '@/components/ui/query-fallback'
import { Text } from '@/components/ui/text'
import { useLatestRemarks } from '@/hooks/use-latest-remarks'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const LATEST_REMARK_COUNT = 20

export function LatestRemarks(): ReactElement {
  const query = useLatestRemarks(LATEST_REMARK_COUNT)
  const remarks = query.data
  return (
    <View className="-mt-2">
      <View className="min-h-11 flex-row items-center justify-between">
        <Text role="heading" className="shrink font-sans-semibold">
          Latest remarks
        </Text>
        <Button
          variant="link"
          size="compact"
          label="See all"
          onPress={() => router.navigate('/log?segment=remarks')}
          className="-mr-3"
        />
      </View>
      {remarks ? null : <QueryFallback query={query} subject="Pearl’s remarks" />}
      {remarks?.length === 0 ? (
        <Card className="gap-1 p-4">
          <Text className="font-sans-medium">Nothing to remark on yet</Text>
          <Text variant="secondary">
            Take the stairs, give the phone a good shake, or ask Pearl a question.
          </Text>
        </Card>
      ) : null}
      {remarks?.map((remark, index) => (
        <RemarkRow
          key={remark.id}
          remark={remark}
          isFirst={index === 0}
          isLast={index === remarks.length - 1}
          showsDate
        />
      ))}
    </View>
  )
}
