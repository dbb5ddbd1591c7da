import { resolveExpoModules } from '@/scripts/check-native/autolinking'
import { PROJECT_DIRECTORY } from '@/scripts/check-native/expo-cli'
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules')
const EXPECTED_PACKAGE_NAMES = {
  apple: ['clamour-device', 'clamour-language-model'],
  android: ['clamour-device'],
}

/** The modules are loaded as optional, so a misspelt name would silently disable a feature. */
export function checkLocalModules(): void {
  for (const platform of ['apple', 'android'] as const) {
    const packageNames = resolveExpoModules(platform).modules.map(({ packageName }) => packageName)
    assert.deepEqual(
      packageNames.filter((name) => name.startsWith('clamour-')),
      EXPECTED_PACKAGE_NAMES[platform]
    )
  }
  assert.deepEqual(
    listMatches(/\.(swift|kt)$/, /(?<=(?:\bName|Function(?:<\w+>)?)\("|_EVENT = ")\w+/g),
    listMatches(/\.ts$/, /(?<=Module>\('|EventSource<')\w+|(?<=^ {2})(?!addListener)\w+(?=\()/gm)
  )
}

/** The distinct matches of `pattern` in the modules' source files, sorted. */
function listMatches(filePattern: RegExp, pattern: RegExp): string[] {
  const matches = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => filePattern.test(file))
    .flatMap(
      (file) => readFileSync(path.join(MODULES_DIRECTORY, file), 'utf8').match(pattern) ?? []
    )
  return [...new Set(matches)].sort()
}
