import { Companion } from '@/components/brand/companion'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  /** Shown at the top, and scrolled with the rest. */
  header?: ReactNode
  /** The action to take next. */
  children?: ReactNode
}

/** Fills the remaining height of a screen that has nothing to list. */
export function EmptyState({
  icon,
  title,
  message,
  header,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
      {header}
      <View className="w-full max-w-xs grow items-center justify-center gap-2 self-center px-3 py-6">
        <View className="mb-1 flex-row items-start">
          <Companion state="listening" width={112} isAnimated={false} />
          <View className="size-14 items-center justify-center rounded-3xl rounded-bl border border-border bg-card">
            <Icon as={icon} color="primary" size={26} />
          </View>
        </View>
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text className="mb-3 text-center text-muted-foreground">{message}</Text>
        {children}
      </View>
    </ScrollView>
  )
}
