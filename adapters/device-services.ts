import { createAppStateService } from '@/adapters/app-state'
import { createBackgroundExecution } from '@/adapters/background-execution'
import { createBattery } from '@/adapters/battery'
import { createDeviceClock } from '@/adapters/clock'
import type { AdapterContext } from '@/adapters/context'
import { prepareDataDirectory } from '@/adapters/data-directory'
import { createHaptics } from '@/adapters/haptics'
import { createDeviceLocation } from '@/adapters/location'
import type { DefineLocationTask } from '@/adapters/location/background-task'
import { createNetworkState } from '@/adapters/network'
import { createNotifications } from '@/adapters/notifications'
import { permissionHistory } from '@/adapters/permission-history'
import { createPermissionService } from '@/adapters/permissions'
import { createReplyDevices } from '@/adapters/reply-devices'
import { createScreenWakeLock } from '@/adapters/screen-wake-lock'
import { createAndroidSensors } from '@/adapters/sensors/android-sensors'
import { createExpoSensors } from '@/adapters/sensors/expo-sensors'
import { createHeadingSource } from '@/adapters/sensors/heading'
import { createAndroidSpeech } from '@/adapters/speech/android-speech'
import { createFallbackSpeech } from '@/adapters/speech/expo-speech'
import { createIosSpeech } from '@/adapters/speech/ios-speech'
import { TimePicker } from '@/adapters/time-picker'
import { createWalkDevices } from '@/adapters/walk-devices'
import { createDeviceWatchBridge } from '@/adapters/watch-bridge'
import type { CameraPreviewProps, TimePickerProps } from '@/lib/device/views'
import type { Services } from '@/lib/services'
import {
  androidLocationModule,
  androidSensorsModule,
  androidServiceModule,
  androidSpeechModule,
  iosDeviceModule,
} from '@/modules/clamour-device'
import * as battery from 'expo-battery'
import { Camera } from 'expo-camera'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import * as haptics from 'expo-haptics'
import * as keepAwake from 'expo-keep-awake'
import * as location from 'expo-location'
import * as network from 'expo-network'
import * as notifications from 'expo-notifications'
import * as sensors from 'expo-sensors'
import * as speech from 'expo-speech'
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition'
import { openDatabaseAsync } from 'expo-sqlite'
import * as taskManager from 'expo-task-manager'
import type { ComponentType } from 'react'
import { AppRegistry, AppState, Linking, Platform } from 'react-native'

interface DeviceServices {
  services: Services
  deviceViews: {
    CameraPreview: ComponentType<CameraPreviewProps>
    TimePicker: ComponentType<TimePickerProps>
  }
  defineLocationTask: DefineLocationTask
}

/** Hands each adapter its device library. Nothing is started and no permission is requested. */
export function createDeviceServices(): DeviceServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android'
  const clock = createDeviceClock(iosDeviceModule ?? androidSensorsModule)
  const appState = createAppStateService(AppState)
  const context: AdapterContext = { platform, clock, appState }
  const walkDevices = createWalkDevices(clock)
  const deviceLocation = createDeviceLocation(
    { location, taskManager, androidModule: androidLocationModule },
    context
  )

  return {
    defineLocationTask: deviceLocation.defineLocationTask,
    deviceViews: { CameraPreview: walkDevices.CameraPreview, TimePicker },
    services: {
      ...walkDevices.services,
      ...createReplyDevices(clock),
      clock,
      appState,
      openDatabase: async () => openDatabaseAsync('clamour.db', {}, prepareDataDirectory().uri),
      system: createSystemService(context),
      sensors: createSensors(context),
      location: deviceLocation.service,
      permissions: createPermissions(context),
      background: createBackgroundExecution(androidServiceModule, AppRegistry, platform),
      speechSynthesizer: createSpeechSynthesizer(context),
      notifications: createNotifications(notifications, platform),
      haptics: createHaptics(haptics),
      screenWakeLock: createScreenWakeLock(keepAwake),
      network: createNetworkState(network),
      battery: createBattery(battery),
      watchBridge: createDeviceWatchBridge(),
    },
  }
}

function createSystemService({ platform }: AdapterContext): Services['system'] {
  return {
    platform,
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    // Android's HTTP client obeys the weather request's `Cache-Control: no-store`.
    clearHttpCache: async () => iosDeviceModule?.clearUrlCache(),
  }
}

function createSensors(context: AdapterContext): Services['sensors'] {
  const motionSensors = androidSensorsModule
    ? createAndroidSensors(androidSensorsModule)
    : createExpoSensors(sensors, context)
  const heading = createHeadingSource(location, motionSensors.magneticField.isAvailable, context)
  return { ...motionSensors, heading }
}

function createPermissions({ platform }: AdapterContext): Services['permissions'] {
  const { Pedometer: pedometer } = sensors
  return createPermissionService(
    { pedometer, location, recognition, notifications, camera: Camera, linking: Linking },
    permissionHistory,
    platform
  )
}

function createSpeechSynthesizer({
  platform,
  clock,
}: AdapterContext): Services['speechSynthesizer'] {
  if (platform === 'ios') {
    return createIosSpeech(
      { speech, audioSession: recognition, deviceModule: iosDeviceModule },
      clock
    )
  }
  return androidSpeechModule
    ? createAndroidSpeech(androidSpeechModule)
    : createFallbackSpeech(speech)
}
