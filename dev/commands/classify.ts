import { runJsonLinesCommand } from '@/dev/commands/json-lines-command'
import { classifyImage } from '@/dev/vision/node-classifier'
import { readFile } from 'node:fs/promises'

const USAGE = `Usage: npm run classify -- <image>...
Prints one JSON line per image. docs/walks.md describes the hazards.`

void runJsonLinesCommand(USAGE, async (imagePath) => {
  const { hazards, meanLuminance } = await classifyImage(await readFile(imagePath))
  return { hazards, meanLuminance: Number(meanLuminance.toFixed(4)) }
})
