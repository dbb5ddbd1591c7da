const appConfig = require('../tailwind.config')

/** The app's font sizes and line heights, multiplied by the simulator's text size. */
const fontSize = Object.fromEntries(
  Object.entries(appConfig.theme.extend.fontSize).map(([name, lengths]) => [
    name,
    lengths.map((length) => `calc(${length} * var(--font-scale, 1))`),
  ])
)

/** @type {import('tailwindcss').Config} */
module.exports = {
  ...appConfig,
  // A separate list keeps the simulator's classes out of the phone bundles.
  content: ['../app/**/*.tsx', '../components/**/*.{ts,tsx}', './simulator/**/*.tsx'],
  theme: { extend: { ...appConfig.theme.extend, fontSize } },
}
