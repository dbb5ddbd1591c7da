import { mergeClassNames } from '@/components/ui/class-names'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/components/ui/theme'
import type { ColorName } from '@/components/ui/tokens'
import { useViewport } from '@/components/ui/viewport'
import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'

const CONTENT_COLORS = {
  primary: 'primary-foreground',
  destructive: 'primary-foreground',
  outline: 'foreground',
  muted: 'foreground',
  ghost: 'muted-foreground',
  link: 'primary',
} as const satisfies Record<string, ColorName>

const getButtonClassName = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-primary',
      destructive: 'bg-destructive',
      outline: 'border border-border bg-card',
      muted: 'border border-border bg-muted',
      ghost: '',
      link: '',
    },
    size: {
      regular: 'min-h-12 max-w-full rounded-xl px-4 py-2',
      compact: 'min-h-11 min-w-11 rounded-xl px-3 py-1',
      icon: 'size-11 rounded-full',
    },
    isDisabled: { true: 'opacity-50' },
  },
})

export interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string
  icon?: LucideIcon
  variant?: keyof typeof CONTENT_COLORS
  size?: 'regular' | 'compact' | 'icon'
  /** Overrides the variant's text and icon colour. */
  color?: ColorName
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  color = CONTENT_COLORS[variant],
  isBusy = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const contentColor = usePalette()[color]
  const isFilled = variant === 'primary' || variant === 'destructive'
  const showsIcon = !useViewport().hasLargeText || size === 'icon'
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={mergeClassNames(
        getButtonClassName({ variant, size, isDisabled: props.disabled }),
        className
      )}
      {...props}>
      {isBusy ? <ActivityIndicator aria-hidden color={contentColor} /> : null}
      {icon && showsIcon && !isBusy ? (
        <Icon as={icon} color={color} size={size === 'icon' ? 21 : 18} />
      ) : null}
      {size === 'icon' ? null : (
        <Text
          style={{ color: contentColor }}
          className={`shrink text-center ${isFilled ? 'font-sans-semibold' : 'font-sans-medium'}`}>
          {label}
        </Text>
      )}
    </Pressable>
  )
}

/** A round button whose `label` is read by screen readers only. */
export function IconButton(props: Omit<ButtonProps, 'size'> & { icon: LucideIcon }): ReactElement {
  return <Button variant="ghost" size="icon" {...props} />
}
