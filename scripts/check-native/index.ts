import { checkAndroidProject } from '@/scripts/check-native/android-project'
import { checkBundle } from '@/scripts/check-native/bundle'
import { PROJECT_DIRECTORY } from '@/scripts/check-native/expo-cli'
import { checkIosProject } from '@/scripts/check-native/ios-project'
import { checkLocalModules } from '@/scripts/check-native/local-modules'
import { prebuildProject } from '@/scripts/check-native/prebuild'
import { checkWatchTarget } from '@/scripts/check-native/watch-target'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

checkNativeBuild().catch((error: unknown) => {
  console.error(error)
  process.exitCode = 1
})

async function checkNativeBuild(): Promise<void> {
  checkLocalModules()
  console.log('ok  local modules: linked, with the names that their TypeScript declares')
  await checkGeneratedProjects()
  for (const platform of ['ios', 'android'] as const) {
    const size = checkBundle(platform, path.join(PROJECT_DIRECTORY, 'dist', platform))
    console.log(`ok  ${platform} bundle: nothing from dev/ or test/, ${size}`)
  }
}

async function checkGeneratedProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'clamour-prebuild-'))
  try {
    prebuildProject(projectDirectory)
    checkIosProject(projectDirectory)
    console.log('ok  ios project: background modes, purposes, entitlements, privacy manifest')
    checkWatchTarget(projectDirectory)
    console.log('ok  watch target')
    await checkAndroidProject(projectDirectory)
    console.log('ok  android project: permissions, service types, backup rules, no ML Kit or push')
  } finally {
    rmSync(projectDirectory, { recursive: true })
  }
}
