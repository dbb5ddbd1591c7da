import { runExpoTool } from '@/scripts/check-native/expo-cli'

interface ExpoModulesOutput {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[]
  configuration?: { buildFromSource?: string[] }
}

interface ReactNativeOutput {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>
}

export function resolveExpoModules(platform: 'apple' | 'android'): ExpoModulesOutput {
  return runAutolinking('resolve', platform)
}

/** The Gradle project directories of all linked Expo modules and React Native libraries. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking<ReactNativeOutput>('react-native-config', 'android')
  return [
    ...resolveExpoModules('android').modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir)
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runExpoTool('autolinking', [command, '--platform', platform, '--json'])
  ) as Output
}
