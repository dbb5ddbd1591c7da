import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'
import { PALETTES } from './components/ui/tokens'
import { version } from './package.json'

const VARIANTS = {
  development: { name: 'Clamour Dev', identifier: 'app.clamour.mobile.dev', scheme: 'clamour-dev' },
  production: { name: 'Clamour', identifier: 'app.clamour.mobile', scheme: 'clamour' },
}

const PURPOSES = {
  motion: 'Pearl uses motion and air pressure to notice stairs, lifts and shakes, and count steps.',
  location:
    'Pearl uses your location for the compass, your places, walks and the weather, and to keep watch while your phone is locked.',
  locationAlways: 'Pearl can tell when you leave one of your places, even while Clamour is closed.',
  microphone: 'Pearl listens only after you tap the microphone to ask her something.',
  speechRecognition: 'Your questions are turned into text on this phone. No audio is sent away.',
  camera: 'On a walk, Pearl saves pictures and looks at what’s ahead. They stay on this phone.',
}

const isDevelopment = process.env.APP_VARIANT === 'development'
const variant = isDevelopment ? VARIANTS.development : VARIANTS.production

const config: ExpoConfig = {
  name: variant.name,
  slug: 'clamour',
  version,
  scheme: variant.scheme,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PALETTES.light.background,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: variant.identifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio', 'location'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        // The weather provider's server logs can keep the rounded coordinates.
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCoarseLocation',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries({
        DiskSpace: 'E174.1',
        FileTimestamp: 'C617.1',
        SystemBootTime: '35F9.1',
        UserDefaults: 'CA92.1',
      }).map(([category, reasonCode]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reasonCode],
      })),
    },
  },
  android: {
    package: variant.identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: PALETTES.light.success,
    },
    permissions: [
      // Without it, expo-sensors samples at 5 Hz on Android 12 and later.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // expo-task-manager schedules persisted jobs, which require it, but does not declare it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the local plugins see what every other plugin has added.
    './plugins/with-ios-privacy.ts',
    './plugins/with-android-privacy.ts',
    './plugins/with-ios-background-launch.ts',
    'expo-router',
    '@bacons/apple-targets',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-sensors', { motionPermission: PURPOSES.motion }],
    ['expo-camera', { cameraPermission: PURPOSES.camera, barcodeScannerEnabled: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.location,
        locationAlwaysAndWhenInUsePermission: PURPOSES.locationAlways,
        locationAlwaysPermission: PURPOSES.locationAlways,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PURPOSES.microphone,
        speechRecognitionPermission: PURPOSES.speechRecognition,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: PALETTES.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
}

export default config
