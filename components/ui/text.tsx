import { mergeClassNames } from '@/components/ui/class-names'
import { TextRendererContext } from '@/components/ui/text-renderer'
import { cva, type VariantProps } from 'class-variance-authority'
import { useContext, type ReactElement } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'

const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      display: 'font-serif-semibold text-4xl',
      title: 'font-serif-semibold text-3xl',
      heading: 'font-serif-semibold text-2xl',
      speech: 'font-serif text-lg',
      label: 'font-sans-semibold text-md',
      body: 'font-sans text-base',
      secondary: 'font-sans text-sm text-muted-foreground',
      caption: 'font-sans text-xs text-muted-foreground',
      section: 'font-sans-semibold text-sm text-muted-foreground',
      eyebrow: 'font-mono text-xs uppercase tracking-widest text-primary',
      measurement: 'font-mono text-xl',
    },
  },
  defaultVariants: { variant: 'body' },
})

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>

/** Headlines are already large, so they scale less than body text, as both platforms' own do. */
export const MAX_HEADLINE_SCALE = 1.4
const MAX_BODY_SCALE = 2

export function Text({ variant, className, ...props }: TextProps): ReactElement {
  const { PlatformText } = useContext(TextRendererContext)
  const isHeadline = variant === 'display' || variant === 'title' || variant === 'heading'
  return (
    <PlatformText
      role={isHeadline || variant === 'section' ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : MAX_BODY_SCALE}
      className={mergeClassNames(getTextClassName({ variant }), className)}
      {...props}
    />
  )
}
