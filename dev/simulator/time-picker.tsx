import type { TimePickerProps } from '@/lib/device/views'
import { formatMinuteOfDay } from '@/lib/utils/format-time'
import { MINUTE_MS } from '@/lib/utils/time'
import type { ReactElement } from 'react'

/** The browser's time input. Its value is empty while a time is only partly typed. */
export function TimePicker({ label, minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={formatMinuteOfDay(minuteOfDay).padStart(5, '0')}
      onChange={({ target }) => {
        if (target.value !== '') onChange(Math.floor(target.valueAsNumber / MINUTE_MS))
      }}
      className="h-11 rounded-xl border border-border bg-muted px-3 font-mono text-base text-foreground"
    />
  )
}
