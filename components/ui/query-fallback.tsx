import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { usePalette } from '@/components/ui/theme'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown }
  /** Completes "Couldn’t load …", such as "your walks". */
  subject: string
}

/** The loading or error state of a database query that has no data. */
export function QueryFallback({ query, subject }: QueryFallbackProps): ReactElement {
  const palette = usePalette()
  if (!query.isError) {
    return (
      <View className="grow items-center justify-center p-8">
        <ActivityIndicator aria-label={`Loading ${subject}`} color={palette['muted-foreground']} />
      </View>
    )
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={`Couldn’t load ${subject}`}
      message="Nothing has been deleted. Try again in a moment.">
      <Button variant="outline" label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  )
}
