import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins'
import path from 'node:path'

const RULES_RESOURCE_NAME = 'data_extraction_rules'
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

const UNUSED_PERMISSIONS = [
  // The project template, expo-file-system, expo-image and expo-network.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  // Dependencies of expo-notifications: Firebase Messaging, Install Referrer and ShortcutBadger.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withoutGoogleServices,
    withDataExtractionRules,
  ])

export default withAndroidPrivacy

/** Disables Firebase's token request and the ML Kit download that expo-camera's manifest asks for. */
const withoutGoogleServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const entries = [
      { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
      { 'android:name': 'firebase_data_collection_default_enabled', 'android:value': 'false' },
      { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    ]
    for (const entry of entries) {
      AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
        application,
        entry['android:name']
      )
      application['meta-data'] = [...(application['meta-data'] ?? []), { $: entry }]
    }
    return mod
  })

/** From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`
    return mod
  })

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resourceDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res')
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      })
      return mod
    },
  ])
