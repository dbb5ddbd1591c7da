import { createContext, type ComponentType } from 'react'
import { Text, type TextProps } from 'react-native'

interface TextRenderer {
  PlatformText: ComponentType<TextProps>
  /** The scale that `PlatformText` applies. Defaults to the system's. */
  fontScale?: number
}

/** An entry point provides this where the platform has no text size setting, as in a browser. */
export const TextRendererContext = createContext<TextRenderer>({ PlatformText: Text })
