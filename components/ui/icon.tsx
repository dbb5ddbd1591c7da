import { usePalette } from '@/components/ui/theme'
import type { ColorName } from '@/components/ui/tokens'
import { useViewport } from '@/components/ui/viewport'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

interface IconProps {
  as: LucideIcon
  color?: ColorName
  size?: number
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ as: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={usePalette()[color]} size={size} strokeWidth={1.8} />
}

/** The icon on a muted square that starts a list row or a card. Omitted with large text. */
export function IconTile({ as, color }: Omit<IconProps, 'size'>): ReactElement | null {
  if (useViewport().hasLargeText) return null
  return (
    <View className="size-9 items-center justify-center rounded-[10px] bg-muted">
      <Icon as={as} color={color} size={18} />
    </View>
  )
}
