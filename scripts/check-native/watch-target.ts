import { IOSConfig } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

const PROJECT_PATTERNS = {
  'a ClamourWatch application target':
    /isa = PBXNativeTarget;[^}]*name = ClamourWatch;[^}]*product-type\.application"/,
  'a phase that embeds ClamourWatch.app': /ClamourWatch\.app in Embed Watch Content/,
  'the sources in targets/watch': /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = watch;/,
  'SDKROOT=watchos': /SDKROOT = watchos;/,
  'the Info.plist in targets/watch': /INFOPLIST_FILE = "?\.\.\/targets\/watch\/Info\.plist/,
}

const INFO_PLIST_PATTERNS = {
  NSMotionUsageDescription: /<key>NSMotionUsageDescription<\/key>\s*<string>[^<]{20,}</,
  WKBackgroundModes: /<key>WKBackgroundModes<\/key>\s*<array>\s*<string>physical-therapy</,
  UIBackgroundModes: /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
}

/** `projectDirectory` is a project root in which `expo prebuild` has run. */
export function checkWatchTarget(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, 'targets/watch')
  const projectText = readFileSync(IOSConfig.Paths.getPBXProjectPath(projectDirectory), 'utf8')
  for (const [description, pattern] of Object.entries(PROJECT_PATTERNS)) {
    assert.ok(pattern.test(projectText), `project.pbxproj lacks ${description}`)
  }

  assert.ok(
    !projectText.includes('/$(INFOPLIST_PATH)",'),
    'A script phase has Info.plist as an input, which forms a build cycle with the embedded watch app'
  )

  const phoneBundleId = /WKCompanionAppBundleIdentifier = "?([\w.-]+)/.exec(projectText)?.[1]
  assert.ok(
    projectText.includes(`${phoneBundleId}.watchkitapp`),
    `The watch's bundle identifier does not extend phoneBundleId=${phoneBundleId}`
  )

  const infoPlistText = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8')
  for (const [key, pattern] of Object.entries(INFO_PLIST_PATTERNS)) {
    assert.ok(pattern.test(infoPlistText), `targets/watch/Info.plist lacks ${key}`)
  }

  const iconPath = path.join(targetDirectory, 'Assets.xcassets/AppIcon.appiconset/Contents.json')
  assert.ok(existsSync(iconPath), `Prebuild did not write ${iconPath}`)
}
