import type { Haptics } from '@/lib/device/system'
import type * as ExpoHaptics from 'expo-haptics'

type HapticsLibrary = Pick<
  typeof ExpoHaptics,
  'selectionAsync' | 'notificationAsync' | 'NotificationFeedbackType'
>

export function createHaptics(library: HapticsLibrary): Haptics {
  const { Success, Warning } = library.NotificationFeedbackType
  return {
    playHaptic(kind) {
      const playback =
        kind === 'selection'
          ? library.selectionAsync()
          : library.notificationAsync(kind === 'success' ? Success : Warning)
      playback.catch(() => undefined)
    },
  }
}
