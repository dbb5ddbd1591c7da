/** Prints one JSON line of hazards per image, in argument order. */
import { loadNodeClassifier } from '@/dev/vision/node-classifier'
import { readFile } from 'node:fs/promises'

async function classifyFiles(filePaths: string[]): Promise<void> {
  const classifyImage = await loadNodeClassifier()
  for (const filePath of filePaths) {
    const { hazards, meanLuminance } = await classifyImage(await readFile(filePath))
    console.log(JSON.stringify({ hazards, meanLuminance: Number(meanLuminance.toFixed(3)) }))
  }
}
void classifyFiles(process.argv.slice(2))
