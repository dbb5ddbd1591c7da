import {
  formatByteCount,
  formatCount,
  formatHeading,
  formatList,
  formatSignedNumber,
  getCompassPoint,
} from '@/lib/utils/format'
import { formatAge, formatMinuteOfDay } from '@/lib/utils/format-time'

test.each([
  ['0 degrees', () => formatCount(-0.4, 'degree')],
  ['1 metre', () => formatCount(1.4, 'metre')],
  ['4,218 steps', () => formatCount(4218, 'step')],
  ['0.0', () => formatSignedNumber(-0.04, 1)],
  ['+6.1', () => formatSignedNumber(6.08, 1)],
  ['−84', () => formatSignedNumber(-84.2, 0)],
  ['0°', () => formatHeading(359.6)],
  ['north', () => getCompassPoint(337.5).name],
  ['north-west', () => getCompassPoint(337.4).name],
  ['999 KB', () => formatByteCount(999_499)],
  ['1.0 MB', () => formatByteCount(999_500)],
  ['1.0 GB', () => formatByteCount(999_950_000)],
  ['a, b and c', () => formatList(['a', 'b', 'c'])],
  ['7:05', () => formatMinuteOfDay(425)],
  ['just now', () => formatAge(-5000)],
  ['59 min ago', () => formatAge(3_599_999)],
  ['1 day ago', () => formatAge(86_400_000)],
])('formats %s', (expected, formatValue) => {
  expect(formatValue()).toBe(expected)
})
