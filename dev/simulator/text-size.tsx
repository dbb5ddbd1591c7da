import { TextRendererContext } from '@/components/ui/text-renderer'
import { persistStore } from '@/dev/simulator/persistence'
import { vars } from 'nativewind'
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react'
import { Text, View, type TextProps } from 'react-native'
import { createStore, useStore } from 'zustand'

export const textSizeStore = createStore(() => ({ fontScale: 1 }))
persistStore('textSize', textSizeStore)

/** Stands in for the phone's text size setting. `dev/tailwind.config.js` reads `--font-scale`. */
export function TextSizeProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useStore(textSizeStore)
  const textRenderer = useMemo(() => ({ PlatformText: ScaledText, fontScale }), [fontScale])
  return (
    <View
      style={vars({ '--font-scale': fontScale })}
      className="flex-1 [&_input]:text-[length:calc(16px*var(--font-scale))]">
      <TextRendererContext value={textRenderer}>{children}</TextRendererContext>
    </View>
  )
}

function ScaledText({ maxFontSizeMultiplier, style, ...props }: TextProps): ReactElement {
  const { fontScale = 1 } = useContext(TextRendererContext)
  const isLimited = maxFontSizeMultiplier && maxFontSizeMultiplier < fontScale
  return (
    <Text
      style={isLimited ? [style, vars({ '--font-scale': maxFontSizeMultiplier })] : style}
      {...props}
    />
  )
}
