/** Expo's headless mode prevents a DevTools download, but it also leaves the browser closed. */
import { spawn } from 'node:child_process'
import open from 'open'

const cliPath = require.resolve('expo/bin/cli')
const server = spawn(process.execPath, [cliPath, 'start', '--web', ...process.argv.slice(2)], {
  stdio: ['inherit', 'pipe', 'inherit'],
})
server.stdout.pipe(process.stdout)
server.on('exit', (exitCode) => (process.exitCode = exitCode ?? 1))
process.on('SIGTERM', () => server.kill())
if (process.stdout.isTTY) server.stdout.on('data', openServerUrl)

function openServerUrl(output: Buffer): void {
  const url = /http:\/\/localhost:\d+/.exec(String(output))?.[0]
  if (!url) return
  server.stdout.off('data', openServerUrl)
  void open(url)
}
