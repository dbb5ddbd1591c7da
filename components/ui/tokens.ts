const LIGHT_PALETTE = {
  background: '#F4ECE1',
  card: '#FFFBF5',
  foreground: '#1F1B1A',
  muted: '#EADFD0',
  'muted-foreground': '#655D57',
  border: '#DDD0BE',
  primary: '#AB3D29',
  'primary-foreground': '#FFFBF5',
  success: '#2B6A63',
  warning: '#F9E3B0',
  'warning-foreground': '#7A4E00',
  destructive: '#A3212B',
  scrim: '#1F1B1A99',
}

export type ColorName = keyof typeof LIGHT_PALETTE
export type Palette = Record<ColorName, string>

/** The only definition of each colour: Tailwind classes, SVG and navigation all derive from it. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#161312',
    card: '#221E1C',
    foreground: '#F5ECE0',
    muted: '#2E2926',
    'muted-foreground': '#B5A99D',
    border: '#3B3430',
    primary: '#F08F76',
    'primary-foreground': '#161312',
    success: '#86C4B8',
    warning: '#40300F',
    'warning-foreground': '#F3C877',
    destructive: '#FF8F94',
    scrim: '#000000B3',
  },
}

/** One family per weight, because Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILIES = {
  sans: 'Geist_400Regular',
  'sans-medium': 'Geist_500Medium',
  'sans-semibold': 'Geist_600SemiBold',
  serif: 'Fraunces_500Medium',
  'serif-semibold': 'Fraunces_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
} as const
