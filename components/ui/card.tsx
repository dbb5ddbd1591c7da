import { mergeClassNames } from '@/components/ui/class-names'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames('rounded-2xl border border-border bg-card p-3', className)}
      {...props}
    />
  )
}

export function Separator({ className }: Pick<ViewProps, 'className'>): ReactElement {
  return <View className={mergeClassNames('h-px bg-border', className)} />
}
