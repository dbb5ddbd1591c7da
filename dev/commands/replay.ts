import { readRecordingDirectory } from '@/dev/recording/read-directory'
import { replayRecording } from '@/dev/recording/replay-recording'
import path from 'node:path'

const USAGE = `Usage: npm run replay -- <directory>...
Prints one JSON line per recording. docs/detectors.md describes the files.`

void runReplayCommand(process.argv.slice(2))

/** Stops at the first bad recording, so that output lines keep matching the arguments in order. */
async function runReplayCommand(directories: string[]): Promise<void> {
  if (directories.includes('--help')) return console.log(USAGE)
  if (directories.length === 0) return reportFailure(USAGE)
  for (const directory of directories) {
    try {
      // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
      const absolutePath = path.resolve(process.env.INIT_CWD ?? '', directory)
      const { recording, places } = readRecordingDirectory(absolutePath)
      console.log(JSON.stringify(await replayRecording(recording, places)))
    } catch (error) {
      return reportFailure(
        `${directory}: ${error instanceof Error ? error.message : String(error)}`
      )
    }
  }
}

function reportFailure(message: string): void {
  console.error(message)
  process.exitCode = 1
}
