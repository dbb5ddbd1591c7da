import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

/** A short status on an opaque background, legible over the camera preview. */
export function PreviewLabel({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl bg-card px-2.5 py-1.5">
      <Icon as={icon} color="muted-foreground" size={15} />
      <Text className="shrink font-sans-medium text-xs">{text}</Text>
    </View>
  )
}
