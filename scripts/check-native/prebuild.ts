import { PROJECT_DIRECTORY, runExpoTool } from '@/scripts/check-native/expo-cli'
import { cpSync, symlinkSync } from 'node:fs'
import path from 'node:path'

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets/images',
  'components/ui/tokens.ts',
  'modules',
  'package.json',
  'plugins',
  'targets/watch',
]

/** Prebuilds a copy, because prebuild replaces ios/ and android/ and can edit package.json. */
export function prebuildProject(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    })
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  )
  runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory)
}
