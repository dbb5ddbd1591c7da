import { runExpoTool } from '@/scripts/check-native/expo-cli'
import assert from 'node:assert/strict'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BYTECODE_MB = 5
/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64'

/** Exports the release bundle, checks its sources and size, and returns a description of its size. */
export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): string {
  const flags = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']
  runExpoTool('cli', [
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...flags,
  ])

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  const [bundlePath, sourceMapPath] = readdirSync(bundleDirectory)
    .sort()
    .map((fileName) => path.join(bundleDirectory, fileName))
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  assert(sources.includes('/index.tsx'), `The ${platform} source map does not list /index.tsx`)
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    []
  )

  if (!CAN_COMPILE_BYTECODE) return `bytecode size not checked on arch=${process.arch}`
  const bytecodeMb = statSync(bundlePath).size / 1e6
  assert(
    bytecodeMb <= MAX_BYTECODE_MB,
    `${platform} bytecodeMb=${bytecodeMb} exceeds ${MAX_BYTECODE_MB}`
  )
  return `${bytecodeMb.toFixed(2)} MB of Hermes bytecode`
}
