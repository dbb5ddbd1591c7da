/** @type {import('tailwindcss').Config} */
module.exports = {
  ...require('../tailwind.config'),
  // A separate list keeps the simulator's classes out of the phone bundles.
  content: ['../app/**/*.tsx', '../components/**/*.{ts,tsx}', './simulator/**/*.tsx'],
}
