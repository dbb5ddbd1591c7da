import {
  listAndroidLibraryDirectories,
  resolveExpoModules,
} from '@/scripts/check-native/autolinking'
import { AndroidConfig, XML } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

const MANIFEST_PATH = 'src/main/AndroidManifest.xml'
const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`)

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest

type Manifest = AndroidConfig.Manifest.AndroidManifest

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = path.join(projectDirectory, 'android/app')
  const appManifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH))
  const libraryManifests = await Promise.all(
    listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync)
  )

  checkPermissions([appManifest, ...libraryManifests])
  checkForegroundServices([appManifest, ...libraryManifests])
  checkGoogleServicesDisabled(appManifest, appDirectory)
  await checkBackupRules(appManifest, appDirectory)
}

/** Merges as Gradle does, except for the manifests of Maven dependencies, which are not installed. */
function checkPermissions(manifests: readonly Manifest[]): void {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
  const permissions = new Set(entries.map(({ $ }) => $['android:name']))
  for (const { $ } of entries)
    if ($['tools:node'] === 'remove') permissions.delete($['android:name'])
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS)
}

function checkForegroundServices(manifests: readonly Manifest[]): void {
  const services = manifests
    .flatMap(({ manifest }) => manifest.application?.[0].service ?? [])
    .filter(({ $ }) => $['android:foregroundServiceType'])
  assert.deepEqual(
    Object.fromEntries(
      services.map(({ $ }) => [$['android:name'], $['android:foregroundServiceType']])
    ),
    { '.MonitoringService': 'specialUse|location', '.services.LocationTaskService': 'location' }
  )
  assert.match(JSON.stringify(services), /android\.app\.PROPERTY_SPECIAL_USE_FGS_SUBTYPE/)
  for (const { $ } of services) assert.equal($['android:exported'], 'false')
}

function checkGoogleServicesDisabled(appManifest: Manifest, appDirectory: string): void {
  const entries = getMainApplicationOrThrow(appManifest)['meta-data'] ?? []
  const getMetadata = (name: string): Record<string, string> | undefined =>
    entries.find(({ $ }) => $['android:name'] === name)?.$

  assert.equal(getMetadata('firebase_messaging_auto_init_enabled')?.['android:value'], 'false')
  assert(
    !existsSync(path.join(appDirectory, 'google-services.json')),
    'google-services.json exists'
  )

  // The Gradle property that unlinks ML Kit has no effect on expo-camera's prebuilt artifact.
  assert.equal(getMetadata('com.google.mlkit.vision.DEPENDENCIES')?.['tools:node'], 'remove')
  assert.match(
    readFileSync(path.join(appDirectory, '../gradle.properties'), 'utf8'),
    /^expo\.camera\.barcode-scanner-enabled=false$/m
  )
  assert(
    resolveExpoModules('android').configuration?.buildFromSource?.includes('expo-camera'),
    'expo.autolinking.android.buildFromSource lacks expo-camera'
  )
}

async function checkBackupRules(appManifest: Manifest, appDirectory: string): Promise<void> {
  const { $: attributes } = getMainApplicationOrThrow(appManifest)
  assert.equal(attributes['android:allowBackup'], 'false')
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules')

  const domains = ['root', 'file', 'database', 'sharedpref', 'external']
  const exclusions = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }]
  const rules = await XML.readXMLAsync({
    path: path.join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml'),
  })
  // The parser's objects have no prototype, which a strict comparison would report.
  assert.deepEqual(structuredClone(rules), {
    'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
  })
}
