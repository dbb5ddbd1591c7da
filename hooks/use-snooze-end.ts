import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { getSnoozeEndMs } from '@/lib/remarks/silence'

/** The epoch time at which the running snooze ends, or null when none is running. */
export function useSnoozeEnd(): number | null {
  const { clock } = useRuntime().services
  const [snoozedAt] = useSetting('snoozedAt')
  return useCurrentTime(() => getSnoozeEndMs(clock, snoozedAt))
}
