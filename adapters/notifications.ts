import type { AdapterContext } from '@/adapters/context'
import type { Notifications } from '@/lib/device/system'
import type * as ExpoNotifications from 'expo-notifications'

type NotificationsLibrary = Pick<
  typeof ExpoNotifications,
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'dismissAllNotificationsAsync'
  | 'AndroidImportance'
>

export function createNotifications(
  library: NotificationsLibrary,
  platform: AdapterContext['platform']
): Notifications {
  return {
    async postNotification({ title, body, isSilent }) {
      await library.scheduleNotificationAsync({
        content: {
          title,
          body,
          sound: !isSilent,
          interruptionLevel: isSilent ? 'passive' : 'active',
        },
        trigger: platform === 'ios' ? null : { channelId: await prepareChannel(library, isSilent) },
      })
    },
    dismissAllNotifications: () => library.dismissAllNotificationsAsync(),
  }
}

/** On Android, sound is a property of the channel. Resolves to the channel's id. */
async function prepareChannel(library: NotificationsLibrary, isSilent: boolean): Promise<string> {
  const { HIGH, LOW } = library.AndroidImportance
  const { id, ...channel } = isSilent
    ? { id: 'place-exit-silent', name: 'Leaving a place (silent)', importance: LOW }
    : { id: 'place-exit', name: 'Leaving a place', importance: HIGH, enableVibrate: true }
  await library.setNotificationChannelAsync(id, channel)
  return id
}
