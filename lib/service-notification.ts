import type { Clock } from '@/lib/device/clock'
import type { ServiceNotification } from '@/lib/device/system'
import { getSnoozeEndMs } from '@/lib/remarks/silence'
import type { Settings } from '@/lib/settings'
import { formatMinuteOfDay } from '@/lib/utils/format-time'
import { getLocalMinuteOfDay } from '@/lib/utils/time'

const STOP_ACTION = { action: 'stop', label: 'Stop' } as const
const SNOOZE_ACTION = { action: 'snooze', label: 'Hush for an hour' } as const

/** With monitoring off, only a walk keeps the service running. */
export function describeService(
  clock: Clock,
  { monitoring, snoozedAt }: Pick<Settings, 'monitoring' | 'snoozedAt'>
): ServiceNotification {
  if (!monitoring) {
    return {
      title: 'Recording your walk',
      body: 'Distance keeps counting while the screen is locked.',
      actions: [],
    }
  }
  const title = 'Pearl is keeping watch'
  const snoozeEndMs = getSnoozeEndMs(clock, snoozedAt)
  if (snoozeEndMs === null) {
    return {
      title,
      body: 'She’ll speak up if something changes.',
      actions: [SNOOZE_ACTION, STOP_ACTION],
    }
  }
  const endTime = formatMinuteOfDay(getLocalMinuteOfDay(clock, snoozeEndMs))
  return { title, body: `Hushed until ${endTime}.`, actions: [STOP_ACTION] }
}
