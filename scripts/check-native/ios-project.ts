import plist from '@expo/plist'
import type { ExpoConfig } from 'expo/config'
import type { InfoPlist } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSSpeechRecognitionUsageDescription',
]
const EXPECTED_API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>

export function checkIosProject(projectDirectory: string): void {
  const readText = (file: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', file), 'utf8')
  const readPlist = <Content = Record<string, unknown>>(file: string): Content =>
    plist.parse(readText(`Clamour/${file}`)) as Content

  checkInfoPlist(readPlist('Info.plist'))
  checkPrivacyManifest(readPlist('PrivacyInfo.xcprivacy'))
  assert.deepEqual(Object.keys(readPlist('Clamour.entitlements')), [])
  assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false)
  assert.match(readText('Clamour/AppDelegate.swift'), /\.initializeReactHost\(/)
  // Built as frameworks, the WatchConnectivity pod shadows Apple's framework of that name, and the
  // generated Swift header of react-native-fast-tflite is known to break Xcode 26.4.
  assert.doesNotMatch(readText('Podfile.properties.json'), /ios\.useFrameworks/)
  const xcodeProject = readText('Clamour.xcodeproj/project.pbxproj')
  for (const entry of [
    'PrivacyInfo.xcprivacy in Resources',
    'Strip Local Network Keys for Release',
  ]) {
    assert(xcodeProject.includes(entry), `project.pbxproj lacks "${entry}"`)
  }
}

function checkInfoPlist(infoPlist: InfoPlist): void {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'location'])
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest')

  // A build phase of expo-dev-client removes the local network key from release builds.
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
  )
  assert.deepEqual(purposeKeys.sort(), EXPECTED_PURPOSE_KEYS)
  for (const key of purposeKeys) {
    assert.doesNotMatch(
      String(infoPlist[key]),
      /PRODUCT_NAME/,
      `${key} has a library's default text`
    )
  }
}

function checkPrivacyManifest(manifest: PrivacyManifest): void {
  assert.equal(manifest.NSPrivacyTracking, false)
  assert.deepEqual(
    manifest.NSPrivacyCollectedDataTypes?.map((entry) => entry.NSPrivacyCollectedDataType),
    ['NSPrivacyCollectedDataTypeCoarseLocation']
  )
  assert.deepEqual(
    manifest.NSPrivacyAccessedAPITypes?.map((entry) => entry.NSPrivacyAccessedAPIType),
    EXPECTED_API_CATEGORIES.map((category) => `NSPrivacyAccessedAPICategory${category}`)
  )
}
