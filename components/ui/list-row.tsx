import { Card, Separator } from '@/components/ui/card'
import { mergeClassNames } from '@/components/ui/class-names'
import { IconTile } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { LucideIcon } from 'lucide-react-native'
import { Children, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

/** A card with a separator between each two of its rows. */
export function ListCard({
  children,
  className,
}: Pick<ViewProps, 'children' | 'className'>): ReactElement {
  return (
    <Card className={mergeClassNames('py-0.5', className)}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 ? <Separator /> : null}
          {row}
        </>
      ))}
    </Card>
  )
}

export interface ListRowProps {
  icon?: LucideIcon
  title: string
  description?: string
  /** A value or control at the trailing edge. */
  children?: ReactNode
}

export function ListRow({ icon, title, description, children }: ListRowProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      {icon ? <IconTile as={icon} /> : null}
      <View className="flex-1 py-2.5">
        <Text className="font-sans-medium">{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {children}
    </View>
  )
}
