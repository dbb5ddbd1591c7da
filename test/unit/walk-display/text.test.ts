import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { formatDayHeading, groupByDay } from '@/lib/walk-display/day-groups'
import {
  formatAltitude,
  formatCompassHeading,
  formatDistance,
  formatDuration,
  formatTimer,
  formatWalkPeriod,
  formatWalkTitle,
} from '@/lib/walk-display/format'
import { getGpsQuality } from '@/lib/walk-display/gps-quality'
import { formatHazardHeadline } from '@/lib/walk-display/hazard-text'
import { setImmediate } from 'node:timers/promises'

test.each([
  [0, '0', 'm'],
  [999.4, '999', 'm'],
  [999.5, '1.0', 'km'],
  [42_195, '42.2', 'km'],
])('formats a distance of %d m as %s %s', (distanceM, value, unit) => {
  expect(formatDistance(distanceM)).toEqual({ value, unit })
})

test.each([
  [59_999, '59', 's', '00:59'],
  [372_000, '6', 'min', '06:12'],
  [3_599_000, '1:00', 'h', '59:59'],
  [3_905_000, '1:05', 'h', '1:05:05'],
])(
  'formats a duration of %d ms as %s %s and as the timer %s',
  (durationMs, value, unit, timerText) => {
    expect(formatDuration(durationMs)).toEqual({ value, unit })
    expect(formatTimer(durationMs)).toBe(timerText)
  }
)

test('distinguishes an unknown altitude or heading from zero', () => {
  expect(formatAltitude(null)).toEqual({ value: '–' })
  expect(formatAltitude(-0.2)).toEqual({ value: '0', unit: 'm' })
  expect(formatCompassHeading(null)).toEqual({ value: '–' })
  expect(formatCompassHeading(359.7)).toEqual({ value: '0°', unit: 'N' })
})

test.each([
  ['04:59', 'Early Thursday'],
  ['05:00', 'Thursday morning'],
  ['12:00', 'Thursday afternoon'],
  ['17:00', 'Thursday evening'],
  ['23:59', 'Thursday night'],
])('titles a walk that starts at %s "%s"', (time, expectedTitle) => {
  expect(formatWalkTitle(Date.parse(`2027-01-07T${time}Z`))).toBe(expectedTitle)
})

test('omits an end time that is unknown or equal to the start time', () => {
  const startedAt = Date.parse('2027-01-07T17:02Z')
  const formatUntil = (endedAt: number | null) => formatWalkPeriod({ startedAt, endedAt })
  expect(formatUntil(startedAt + 19 * 60_000)).toBe('7 Jan · 17:02 – 17:21')
  expect(formatUntil(startedAt + 20_000)).toBe('7 Jan · 17:02')
  expect(formatUntil(null)).toBe('7 Jan · 17:02')
})

test('names every hazard in one headline', () => {
  expect(formatHazardHeadline(['person'])).toBe('Someone seems to be ahead')
  expect(formatHazardHeadline(['dark'])).toBe('It seems to be dark ahead')
  expect(formatHazardHeadline(['person', 'largeObject', 'dark'])).toBe(
    'Someone, something large and darkness seem to be ahead'
  )
})

test('rates GPS as poor only above the accuracy at which distance stops accumulating', () => {
  expect([null, 15, 50, 51].map(getGpsQuality)).toEqual(['searching', 'good', 'fair', 'poor'])
})

test('marks the first and last item of each run of equal days', () => {
  const entries = groupByDay([5, 5, 5, 4, 5], (dayIndex) => dayIndex)
  expect(entries.map((entry) => entry.isFirstOfDay)).toEqual([true, false, false, true, true])
  expect(entries.map((entry) => entry.isLastOfDay)).toEqual([false, false, true, true, true])
})

test.each([
  ['2027-01-07T00:00Z', 'Today'],
  ['2027-01-06T23:59Z', 'Yesterday'],
  ['2027-01-05T23:59Z', 'Tuesday 5 January'],
  ['2026-12-31T12:00Z', 'Thursday 31 December 2026'],
  ['2027-01-08T12:00Z', 'Friday 8 January'],
])('just after midnight on 7 January 2027, heads %s "%s"', (time, expectedHeading) => {
  const clock = createVirtualClock({
    epochMs: Date.parse('2027-01-07T00:05Z'),
    yieldToEventLoop: setImmediate,
  })
  expect(formatDayHeading(clock, Date.parse(time))).toBe(expectedHeading)
})
