import { Button, type ButtonProps } from '@/components/ui/button'
import { mergeClassNames } from '@/components/ui/class-names'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

interface BannerProps extends ViewProps {
  severity: 'info' | 'warning'
  title: string
  message?: string
  icon?: LucideIcon
  /** A button below the text. */
  action?: ButtonProps
}

/** An inline notice. `children` are controls at its trailing edge. */
export function Banner({
  severity,
  title,
  message,
  icon,
  action,
  children,
  className,
  ...props
}: BannerProps): ReactElement {
  const isWarning = severity === 'warning'
  const textClassName = isWarning ? 'text-warning-foreground' : undefined
  const { hasLargeText } = useViewport()
  return (
    <View
      className={mergeClassNames(
        'justify-center gap-2.5 rounded-2xl border px-3 py-2.5',
        isWarning ? 'border-warning bg-warning' : 'border-border bg-card',
        className
      )}
      {...props}>
      <View className="flex-row items-center gap-2.5">
        {hasLargeText ? null : (
          <Icon
            as={icon ?? (isWarning ? TriangleAlert : Info)}
            color={isWarning ? 'warning-foreground' : 'success'}
          />
        )}
        <View className="flex-1">
          <Text className={mergeClassNames('font-sans-semibold', textClassName)}>{title}</Text>
          {message ? (
            <Text variant="secondary" className={textClassName}>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {action ? <Button variant="outline" size="compact" className="mb-0.5" {...action} /> : null}
    </View>
  )
}
