import type { WalkSession } from '@/db/walk-sessions'
import type { Coordinates } from '@/lib/device/location'
import { formatHeading, formatInteger, getCompassPoint } from '@/lib/utils/format'
import { formatClockTime } from '@/lib/utils/format-time'
import { MINUTE_MS, SECOND_MS } from '@/lib/utils/time'
import { format } from 'date-fns/format'

const DAY_PERIODS = [
  { startHour: 21, name: 'night' },
  { startHour: 17, name: 'evening' },
  { startHour: 12, name: 'afternoon' },
  { startHour: 5, name: 'morning' },
]

/** A measurement whose value and unit are set in different type. */
export interface Quantity {
  value: string
  unit?: string
}

const UNKNOWN_QUANTITY: Quantity = { value: '–' }

export function joinQuantity({ value, unit }: Quantity): string {
  return unit ? `${value}\u00a0${unit}` : value
}

/** "412 m", "1.4 km". */
export function formatDistance(distanceM: number): Quantity {
  return Math.round(distanceM) < 1000
    ? { value: formatInteger(distanceM), unit: 'm' }
    : { value: (distanceM / 1000).toFixed(1), unit: 'km' }
}

/** "45 s", "19 min", "1:05 h". */
export function formatDuration(durationMs: number): Quantity {
  if (durationMs < MINUTE_MS) return { value: `${Math.floor(durationMs / SECOND_MS)}`, unit: 's' }
  const minuteCount = Math.round(durationMs / MINUTE_MS)
  return minuteCount < 60
    ? { value: `${minuteCount}`, unit: 'min' }
    : { value: `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`, unit: 'h' }
}

/** "06:12", "1:06:12". */
export function formatTimer(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / MINUTE_MS)
  const secondCount = Math.floor(durationMs / SECOND_MS)
  const hourPrefix = minuteCount < 60 ? '' : `${Math.floor(minuteCount / 60)}:`
  return `${hourPrefix}${padTwoDigits(minuteCount % 60)}:${padTwoDigits(secondCount % 60)}`
}

export function formatAltitude(altitudeM: number | null): Quantity {
  return altitudeM === null ? UNKNOWN_QUANTITY : { value: formatInteger(altitudeM), unit: 'm' }
}

/** "48° NE". */
export function formatCompassHeading(headingDeg: number | null): Quantity {
  if (headingDeg === null) return UNKNOWN_QUANTITY
  return { value: formatHeading(headingDeg), unit: getCompassPoint(headingDeg).abbreviation }
}

/** Five decimals resolve about one metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`
}

/** "Thursday evening", and "Early Thursday" between midnight and 5:00. */
export function formatWalkTitle(startedAt: number): string {
  const weekday = format(startedAt, 'EEEE')
  const hour = new Date(startedAt).getHours()
  const period = DAY_PERIODS.find(({ startHour }) => hour >= startHour)
  return period ? `${weekday} ${period.name}` : `Early ${weekday}`
}

/** "7 Jan · 17:02 – 17:21", or the start alone when the end is unknown or in the same minute. */
export function formatWalkPeriod({
  startedAt,
  endedAt,
}: Pick<WalkSession, 'startedAt' | 'endedAt'>): string {
  const clockTimes = new Set([startedAt, endedAt ?? startedAt].map(formatClockTime))
  return `${format(startedAt, 'd MMM')} · ${[...clockTimes].join(' – ')}`
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}
