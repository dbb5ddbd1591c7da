import type { AdapterContext } from '@/adapters/context'
import type { PermissionName, PermissionService, PermissionStatus } from '@/lib/device/permissions'
import type { PermissionResponse } from 'expo'
import type { Camera } from 'expo-camera'
import type * as ExpoLocation from 'expo-location'
import type * as ExpoNotifications from 'expo-notifications'
import type { Pedometer } from 'expo-sensors'
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import type { Linking } from 'react-native'

/** Whether the app has ever asked for a permission, which the libraries do not always report. */
export interface PermissionHistory {
  wasRequested(name: PermissionName): boolean
  setRequested(name: PermissionName, wasRequested: boolean): void
}

interface PermissionLibraries {
  pedometer: typeof Pedometer
  location: typeof ExpoLocation
  recognition: typeof ExpoSpeechRecognitionModule
  camera: typeof Camera
  notifications: typeof ExpoNotifications
  linking: Pick<typeof Linking, 'openSettings'>
}

export function createPermissionService(
  { pedometer, location, recognition, camera, notifications, linking }: PermissionLibraries,
  history: PermissionHistory,
  platform: AdapterContext['platform']
): PermissionService {
  const statusReaders: Record<PermissionName, () => Promise<PermissionStatus>> = {
    // The barometer needs the same permission on iOS, but its own calls always report granted.
    motion: () => pedometer.getPermissionsAsync().then(convertResponse),
    async locationWhenInUse() {
      const response = await location.getForegroundPermissionsAsync()
      const isCoarse =
        response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse'
      return response.granted && isCoarse ? 'approximate' : convertResponse(response)
    },
    async locationAlways() {
      const status = convertResponse(await location.getBackgroundPermissionsAsync())
      if (status !== 'undetermined' || !history.wasRequested('locationAlways')) return status
      // iOS offers the upgrade once, and reports a refusal as undetermined after a relaunch.
      return (await location.getForegroundPermissionsAsync()).granted ? 'blocked' : status
    },
    microphone: () => recognition.getMicrophonePermissionsAsync().then(convertResponse),
    async speechRecognition() {
      if (platform === 'android') return 'notApplicable'
      return convertResponse(await recognition.getSpeechRecognizerPermissionsAsync())
    },
    camera: () => camera.getCameraPermissionsAsync().then(convertResponse),
    async notifications() {
      const status = convertResponse(await notifications.getPermissionsAsync())
      // From Android 13, notifications read as denied before the first prompt.
      return status === 'denied' && !history.wasRequested('notifications') ? 'undetermined' : status
    },
  }

  const requesters: Record<PermissionName, () => Promise<unknown>> = {
    motion: () => pedometer.requestPermissionsAsync(),
    async locationWhenInUse() {
      // After "Allow Once" has expired, iOS offers the upgrade to Always again.
      const isReset = (await statusReaders.locationWhenInUse()) === 'undetermined'
      if (isReset) history.setRequested('locationAlways', false)
      await location.requestForegroundPermissionsAsync()
    },
    async locationAlways() {
      await location.requestBackgroundPermissionsAsync()
      history.setRequested('locationAlways', true)
    },
    microphone: () => recognition.requestMicrophonePermissionsAsync(),
    speechRecognition: () => recognition.requestSpeechRecognizerPermissionsAsync(),
    camera: () => camera.requestCameraPermissionsAsync(),
    async notifications() {
      await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      history.setRequested('notifications', true)
    },
  }

  return {
    getStatus: (name) => statusReaders[name](),
    requestPermission: (name) => requesters[name]().then(statusReaders[name]),
    openSystemSettings: () => linking.openSettings(),
  }
}

function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status
}
