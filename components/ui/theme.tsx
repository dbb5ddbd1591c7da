import { PALETTES, type Palette } from '@/components/ui/tokens'
import { useColorScheme, vars } from 'nativewind'
import { createContext, useContext, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

const CSS_VARIABLES = {
  light: createCssVariables(PALETTES.light),
  dark: createCssVariables(PALETTES.dark),
}

const PaletteContext = createContext(PALETTES.light)

interface ThemeRootProps extends Omit<ViewProps, 'style'> {
  /** Defaults to the system's colour scheme. */
  scheme?: keyof typeof PALETTES
}

/** Provides the colours behind both the Tailwind classes and `usePalette`. */
export function ThemeRoot({ scheme, ...props }: ThemeRootProps): ReactElement {
  const systemScheme = useColorScheme().colorScheme === 'dark' ? 'dark' : 'light'
  const activeScheme = scheme ?? systemScheme
  return (
    <PaletteContext value={PALETTES[activeScheme]}>
      <View style={CSS_VARIABLES[activeScheme]} {...props} />
    </PaletteContext>
  )
}

/** Colour values for props that take no class name. */
export function usePalette(): Palette {
  return useContext(PaletteContext)
}

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex])))
}
