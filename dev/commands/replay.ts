import { runJsonLinesCommand } from '@/dev/commands/json-lines-command'
import { readRecordingDirectory } from '@/dev/recording/read-directory'
import { replayRecording } from '@/dev/recording/replay-recording'

const USAGE = `Usage: npm run replay -- <directory>...
Prints one JSON line per recording. docs/detectors.md describes the files.`

void runJsonLinesCommand(USAGE, (directory) => {
  const { recording, places } = readRecordingDirectory(directory)
  return replayRecording(recording, places)
})
