import { runSeed } from '@/test/simulation/run-seed'

const USAGE = 'Usage: npm run test:simulation -- <seedCount> [firstSeed]'

/** Prints each failing seed to stderr, and one JSON line of totals to stdout. */
async function runSimulation(seedCount: number, firstSeed: number) {
  // Node exits silently if the run awaits a promise that never settles.
  process.exitCode = 1
  const summary = { seeds: seedCount, failedSeeds: [] as number[] }
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const { totals, violation } = await runSeed(seed)
    for (const [name, count] of Object.entries(totals)) summary[name] = (summary[name] ?? 0) + count
    if (!violation) continue
    summary.failedSeeds.push(seed)
    console.error(`FAILED ${violation}\nReproduce: npm run test:simulation -- 1 ${seed}\n`)
  }
  console.log(JSON.stringify(summary))
  if (summary.failedSeeds.length === 0) process.exitCode = 0
}

const [seedCount, firstSeed = 1] = process.argv.slice(2).map(Number)
if ([seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  void runSimulation(seedCount, firstSeed)
} else {
  console.error(`${USAGE}\nseedCount and firstSeed must be positive integers.`)
  process.exitCode = 2
}
