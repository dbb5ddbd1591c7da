import type { AppStateService } from '@/lib/device/system'
import type { AppState } from 'react-native'

/** iOS's `inactive` state, as under a permission prompt, counts as the foreground. */
export function createAppStateService(
  library: Pick<typeof AppState, 'currentState' | 'addEventListener'>
): AppStateService {
  const isForeground = (): boolean => library.currentState !== 'background'
  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground()
      const subscription = library.addEventListener('change', () => {
        if (isForeground() === wasForeground) return
        wasForeground = !wasForeground
        listener(wasForeground)
      })
      return () => subscription.remove()
    },
  }
}
