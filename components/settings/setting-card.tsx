import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

interface SettingCardProps {
  icon: LucideIcon
  title: string
  /** Shown at the trailing edge of the title. */
  control?: ReactNode
  children: ReactNode
}

export function SettingCard({ icon, title, control, children }: SettingCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-2 pt-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <IconTile as={icon} />
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {control}
      </View>
      {children}
    </Card>
  )
}
