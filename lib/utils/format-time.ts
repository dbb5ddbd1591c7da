import { formatCount } from '@/lib/utils/format'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { lightFormat } from 'date-fns/lightFormat'

/** "9:41", "17:02". */
export function formatClockTime(epochMs: number): string {
  return lightFormat(epochMs, 'H:mm')
}

/** 420 gives "7:00". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`
}

/** "just now", "12 min ago", "3 h ago", "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now'
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`
}
