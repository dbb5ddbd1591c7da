import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')

const ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: 'production',
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runExpoTool(
  tool: 'cli' | 'autolinking',
  toolArguments: readonly string[],
  workingDirectory = PROJECT_DIRECTORY
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...toolArguments], {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  })
}
