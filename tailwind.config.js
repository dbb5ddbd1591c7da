const { FONT_FAMILIES, PALETTES } = require('./components/ui/tokens')

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeRoot sets these variables for the current colour scheme.
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])
      ),
      fontFamily: FONT_FAMILIES,
      fontSize: {
        xs: ['12px', '16px'],
        sm: ['13px', '18px'],
        base: ['15px', '21px'],
        md: ['16px', '22px'],
        lg: ['18px', '23px'],
        xl: ['19px', '25px'],
        '2xl': ['22px', '28px'],
        '3xl': ['28px', '35px'],
        '4xl': ['32px', '38px'],
      },
      borderRadius: { '2xl': '14px', '3xl': '18px' },
    },
  },
}
