import { TextRendererContext } from '@/components/ui/text-renderer'
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

/** A typical phone, used until the first layout. */
const DEFAULT_SIZE = { width: 390, height: 844 }
const MIN_REGULAR_WIDTH = 280

const ViewportContext = createContext(DEFAULT_SIZE)

export interface Viewport {
  width: number
  height: number
  /** `width` divided by the system's text scale: choose column counts from this. */
  textScaledWidth: number
  /** The text needs the full width: stack the parts of a row, and omit its decoration. */
  hasLargeText: boolean
}

/** Measures the app's own area, which in split screen or a browser is smaller than the window. */
export function ViewportProvider({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState(DEFAULT_SIZE)
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ViewportContext value={size}>{children}</ViewportContext>
    </View>
  )
}

export function useViewport(): Viewport {
  const { width, height } = useContext(ViewportContext)
  const systemFontScale = useWindowDimensions().fontScale
  const textScaledWidth = width / (useContext(TextRendererContext).fontScale ?? systemFontScale)
  return { width, height, textScaledWidth, hasLargeText: textScaledWidth < MIN_REGULAR_WIDTH }
}
