import { spawnSync } from 'node:child_process'

const UNHANDLED_REJECTION_SCRIPT = `
  const { runSeed } = require('./test/simulation/run-seed')
  process.on('newListener', (eventName) => {
    if (eventName === 'unhandledRejection') Promise.reject(new Error('Rejection without a handler'))
  })
  runSeed(1).then(({ violation }) => console.log(violation))`

/** Jest gives a test a copy of `process`, which never emits `unhandledRejection`. */
function runNodeProcess(...nodeArguments: string[]) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', ...nodeArguments], {
    encoding: 'utf8',
  })
}

test('a simulated week keeps every invariant on iOS and Android, with and without a watch', () => {
  const { status, stdout, stderr } = runNodeProcess('test/simulation/run-simulation.ts', '8')

  expect(stderr).not.toContain('FAILED')
  expect(status).toBe(0)
  const { failedSeeds, ...totals } = JSON.parse(stdout)
  expect(failedSeeds).toEqual([])
  for (const name of ['actions', 'faults', 'kills', 'midWriteKills', 'remarks', 'frames']) {
    expect(totals[name]).toBeGreaterThan(30)
  }
})

test('the simulation reports an unhandled rejection with its seed', () => {
  const { stdout } = runNodeProcess('--eval', UNHANDLED_REJECTION_SCRIPT)

  expect(stdout).toMatch(/^seed=1 .*\nUnhandled rejection: Error: Rejection without a handler/)
})
