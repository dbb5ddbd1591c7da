import { IconButton } from '@/components/ui/button'
import { MAX_HEADLINE_SCALE, Text } from '@/components/ui/text'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface ScreenProps {
  children: ReactNode
  /** Set on a screen that has no tab bar below it. */
  hasBottomInset?: boolean
}

export function Screen({ children, hasBottomInset = false }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}>
      {children}
    </View>
  )
}

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Makes it the header of a pushed screen. */
  onBack?(): void
  /** Controls at the trailing edge. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-4 py-1.5">
      {onBack ? (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          color="foreground"
          onPress={onBack}
          className="-ml-3"
        />
      ) : null}
      <View className="flex-1">
        <Text variant={onBack ? 'heading' : 'title'}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
