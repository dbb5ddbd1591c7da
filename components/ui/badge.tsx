import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const TONE_CLASS_NAMES = {
  neutral: { container: 'bg-muted', text: 'text-muted-foreground' },
  success: { container: 'bg-muted', text: 'text-success' },
  warning: { container: 'bg-warning', text: 'text-warning-foreground' },
}

interface BadgeProps {
  label: string
  tone?: keyof typeof TONE_CLASS_NAMES
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const classNames = TONE_CLASS_NAMES[tone]
  return (
    <View className={`rounded-md px-1.5 py-0.5 ${classNames.container}`}>
      <Text maxFontSizeMultiplier={1.75} className={`font-mono text-xs ${classNames.text}`}>
        {label}
      </Text>
    </View>
  )
}
