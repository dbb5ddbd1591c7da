import { DAY_MS, MINUTE_MS } from '@/lib/utils/time'
import { createActionGenerator } from '@/test/simulation/actions'
import { waitForCommands } from '@/test/simulation/command'
import { observeWatchOutbox } from '@/test/simulation/invariants/acknowledgements'
import { checkLiveness } from '@/test/simulation/invariants/liveness'
import { observeOutboundData } from '@/test/simulation/invariants/outbound-data'
import { observeQuietHours, restartWatchSync } from '@/test/simulation/invariants/quiet-hours'
import { checkStorageCleanup, checkStoredData } from '@/test/simulation/invariants/stored-data'
import { killApp, openApp } from '@/test/simulation/process'
import { createSimulation, type Simulation } from '@/test/simulation/simulation'

const DURATION_MS = 7 * DAY_MS
const EPISODE_COUNT = 21
const LIVENESS_CHECK_PROBABILITY = 0.1

/** Simulates one week. `violation` describes the first broken invariant, if there is one. */
export async function runSeed(seed: number) {
  const simulation = await createSimulation(seed)
  const reportRejection = (reason) =>
    simulation.assertInvariant(false, `Unhandled rejection: ${reason?.stack ?? reason}`)
  process.on('unhandledRejection', reportRejection)
  const removeNetworkHooks = observeOutboundData(simulation)
  observeQuietHours(simulation)
  observeWatchOutbox(simulation)
  try {
    await simulateWeek(simulation)
  } catch (error) {
    simulation.assertInvariant(false, `Uncaught exception: ${error.stack}`)
  }
  simulation.app?.killProcess()
  await simulation.clock.waitForPendingWork()
  process.off('unhandledRejection', reportRejection)
  removeNetworkHooks()
  simulation.device.database.destroyDatabase()
  return { totals: simulation.totals, violation: simulation.violations.at(0) }
}

/** Episodes of dense activity, between which the phone rests without samples and then sleeps. */
async function simulateWeek(simulation: Simulation) {
  const { clock, random } = simulation
  const performRandomAction = createActionGenerator(simulation)
  for (let episodeIndex = 1; episodeIndex <= EPISODE_COUNT; episodeIndex++) {
    await simulateEpisode(simulation, performRandomAction)
    await checkIdleState(simulation)
    if (simulation.violations.length > 0) return
    if (random.sampleBoolean(LIVENESS_CHECK_PROBABILITY)) await checkLiveness(simulation)
    clock.skipTime((episodeIndex * DURATION_MS) / EPISODE_COUNT - clock.getMonotonicMs())
    restartWatchSync(simulation)
  }
  await checkLiveness(simulation)
  // A launch without faults must complete every deferred cleanup.
  killApp(simulation)
  await openApp(simulation)
  await checkIdleState(simulation)
}

async function simulateEpisode(simulation: Simulation, performRandomAction: () => Promise<void>) {
  const { clock, random, world } = simulation
  world.setRunning(true)
  for (let remainingCount = random.sampleInteger(10, 60); remainingCount > 0; remainingCount--) {
    await performRandomAction()
    await clock.advanceTime(random.sampleDurationMs(1, 15_000) - 1)
  }
  if (simulation.movement) await clock.advanceUntilSettled(simulation.movement)
  world.setRunning(false)
}

async function checkIdleState(simulation: Simulation) {
  await waitForCommands(simulation)
  if (simulation.random.sampleBoolean(0.9)) {
    simulation.device.system.store.setState({ isForeground: false })
  }
  await simulation.clock.advanceTime(simulation.random.sampleDurationMs(10_000, 2 * MINUTE_MS))
  await checkStoredData(simulation)
  await checkStorageCleanup(simulation)
}
