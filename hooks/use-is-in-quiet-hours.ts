import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { isInQuietHours } from '@/lib/remarks/silence'

export function useIsInQuietHours(): boolean {
  const { clock } = useRuntime().services
  const [quietStart] = useSetting('quietStart')
  const [quietEnd] = useSetting('quietEnd')
  return useCurrentTime(() => isInQuietHours(clock, { quietStart, quietEnd }))
}
