import { Companion, type CompanionState } from '@/components/brand/companion'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

interface MessageScreenProps {
  pose: CompanionState
  title: string
  message: string
  /** The action to take next. */
  children: ReactNode
}

/** Replaces the whole app. It uses neither the runtime nor a navigator, as either may have failed. */
export function MessageScreen({
  pose,
  title,
  message,
  children,
}: MessageScreenProps): ReactElement {
  return (
    <Screen hasBottomInset>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center gap-2 px-6 pb-12 pt-6">
        <Companion state={pose} width={168} isAnimated={false} />
        <Text variant="title" className="mt-3 text-center">
          {title}
        </Text>
        <Text className="text-center text-md text-muted-foreground">{message}</Text>
        <View className="mt-4 w-full max-w-xs">{children}</View>
      </ScrollView>
    </Screen>
  )
}
