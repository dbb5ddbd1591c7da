import path from 'node:path'

/**
 * Prints the result of `processPath` for each command-line argument as one JSON line. It stops at
 * the first failure, so that output lines keep matching the arguments in order.
 */
export async function runJsonLinesCommand(
  usage: string,
  processPath: (absolutePath: string) => Promise<unknown>
): Promise<void> {
  const inputPaths = process.argv.slice(2)
  if (inputPaths.includes('--help')) return console.log(usage)
  if (inputPaths.length === 0) return reportFailure(usage)
  for (const inputPath of inputPaths) {
    try {
      // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
      const absolutePath = path.resolve(process.env.INIT_CWD ?? '', inputPath)
      console.log(JSON.stringify(await processPath(absolutePath)))
    } catch (error) {
      return reportFailure(
        `${inputPath}: ${error instanceof Error ? error.message : String(error)}`
      )
    }
  }
}

function reportFailure(message: string): void {
  console.error(message)
  process.exitCode = 1
}
