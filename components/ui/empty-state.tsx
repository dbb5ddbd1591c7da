import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  /** The action to take next. */
  children?: ReactNode
}

/** Fills the remaining height of a screen that has nothing to list. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      <View className="mb-2 size-20 items-center justify-center rounded-full border border-border bg-card">
        <Icon as={icon} color="primary" size={32} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="mb-3 text-center text-muted-foreground">{message}</Text>
      {children}
    </ScrollView>
  )
}
