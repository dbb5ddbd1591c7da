import { normalizeAngleDeg } from '@/lib/utils/numbers'
const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'north-east' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'south-east' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'south-west' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'north-west' },
] as const

const integerFormat = new Intl.NumberFormat('en-GB')

/** `headingDeg` is in [0, 360]. */
export function getCompassPoint(headingDeg: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length]
}

/** "48°"; 359.6 gives "0°". */
export function formatHeading(headingDeg: number): string {
  return `${normalizeAngleDeg(Math.round(headingDeg))}°`
}

/** "4,218"; never "-0". */
export function formatInteger(value: number): string {
  return integerFormat.format(Math.round(value) + 0)
}

/** "1 metre", "4,218 steps". */
export function formatCount(value: number, singularNoun: string): string {
  const suffix = Math.abs(Math.round(value)) === 1 ? '' : 's'
  return `${formatInteger(value)} ${singularNoun}${suffix}`
}

/** "+6.1", "−3.0", and no sign on a value that rounds to zero. */
export function formatSignedNumber(value: number, fractionDigits: number): string {
  const digits = Math.abs(value).toFixed(fractionDigits)
  if (Number(digits) === 0) return digits
  return `${value > 0 ? '+' : '−'}${digits}`
}

/** Decimal units, as the system settings of both platforms show them. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.round(byteCount / 1e3)} KB`
  if (byteCount < 999_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`
  return `${(byteCount / 1e9).toFixed(1)} GB`
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}
