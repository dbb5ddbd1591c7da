import { fillStatuses } from '@/dev/fakes/permissions'
import { shakePhone } from '@/dev/world/sensor-scenarios'
import { walkMeasuredDistance } from '@/dev/world/walk-scenarios'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { PERSON, setScene } from '@/test/simulation/actions/activities'
import { injectMultiServiceFault } from '@/test/simulation/actions/faults'
import { askQuestion } from '@/test/simulation/actions/home'
import { restoreDefaults, updateSettings } from '@/test/simulation/actions/settings'
import { stopWalk } from '@/test/simulation/actions/walk'
import { runCommand, waitForCommands } from '@/test/simulation/command'
import { checkIdleResources } from '@/test/simulation/invariants/resources'
import { checkDeferredDeletions, checkStoredData } from '@/test/simulation/invariants/stored-data'
import { openApp, type App } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'
import { readTable } from '@/test/simulation/stored-state'

/** Outlasts every cooldown, retry interval and the travelling state. */
const RECOVERY_DURATION_MS = 3 * MINUTE_MS
const SPEECH_TIMEOUT_MS = 20_000

/** Invariant: once the faults end, the same process handles a shake, a question and a walk. */
export async function checkLiveness(simulation: Simulation) {
  const { clock, device, world } = simulation
  simulation.logAction('checkLiveness')
  if (simulation.random.sampleBoolean()) await exerciseFaultyServices(simulation)
  const app = await recoverApp(simulation)
  await checkDeferredDeletions(simulation)
  world.setRunning(true)
  await clock.advanceTime(3000)
  await checkRemark(simulation, 'shake', () => shakePhone(world))
  await checkRemark(simulation, 'answer', () => askQuestion(simulation, app, 'Is it raining?'))
  await checkWalk(simulation, app)
  world.setRunning(false)

  updateSettings(simulation, app, { monitoring: false })
  device.system.store.setState({ isForeground: false })
  await clock.advanceTime(MINUTE_MS)
  // The weather cache holds a timer until its entries expire.
  clock.skipTime(HOUR_MS)
  device.watchBridge.store.setState({ isReachable: false })
  await clock.advanceTime(MINUTE_MS)
  checkIdleResources(simulation, app)
  device.watchBridge.store.setState({ isReachable: true })
  device.system.store.setState({ isForeground: true })
  updateSettings(simulation, app, { monitoring: true })
  await waitForCommands(simulation)
}

/** A kill resets any state that a fault has corrupted, so a fault is injected into this process. */
async function exerciseFaultyServices(simulation: Simulation) {
  const { clock, world } = simulation
  const app = await recoverApp(simulation)
  injectMultiServiceFault(simulation)
  world.setRunning(true)
  void runCommand(simulation, 'startWalk', app.runtime.walk.startWalk)
  askQuestion(simulation, app, 'Is it raining?')
  await clock.advanceUntilSettled(Promise.all([shakePhone(world), walkMeasuredDistance(world, 12)]))
  world.setRunning(false)
}

async function recoverApp(simulation: Simulation): Promise<App> {
  const { clock, device, erasure } = simulation
  for (const endFault of simulation.activeFaults.values()) endFault()
  if (simulation.app) simulation.app.writeCountUntilKill = Infinity
  device.system.store.setState({ isForeground: false })
  device.permissions.store.setState(fillStatuses('granted'))
  await clock.advanceTime(MINUTE_MS)
  const app = await openApp(simulation)
  await waitForCommands(simulation)
  const { status, error } = app.runtime.lifecycle.store.getState()
  if (status !== 'ready') throw new Error(`Not live: status=${status} error=${error}`)
  await checkStoredData(simulation)
  if (erasure) erasure.isEmptyExpected = false
  void runCommand(simulation, 'completeOnboarding', app.runtime.onboarding.completeOnboarding)
  stopWalk(simulation, app)
  restoreDefaults(simulation, app)
  updateSettings(simulation, app, { monitoring: true, snoozedAt: null, walkIntervalM: 10 })
  await clock.advanceTime(RECOVERY_DURATION_MS)
  return app
}

async function checkRemark(simulation: Simulation, kind: string, causeRemark: () => unknown) {
  const earlierIds = (await readTable(simulation, 'remarks', 'id')).map(({ id }) => id)
  causeRemark()
  await simulation.clock.advanceTime(SPEECH_TIMEOUT_MS)
  const remarks = (await readTable(simulation, 'remarks')).filter(
    (remark) => remark.kind === kind && !earlierIds.includes(remark.id)
  )
  simulation.assertInvariant(
    remarks.length === 1 && remarks[0].spoken && (kind !== 'answer' || remarks[0].hasWeather),
    `Not live: expected one spoken remark of kind=${kind}, found ${JSON.stringify(remarks)}`
  )
}

async function checkWalk(simulation: Simulation, app: App) {
  const { clock, world } = simulation
  const { walk } = app.runtime
  setScene(simulation, 128, [PERSON])
  void runCommand(simulation, 'startWalk', walk.startWalk)
  await waitForCommands(simulation)
  const sessionId = walk.store.getState().activeWalk?.sessionId
  await clock.advanceUntilSettled(walkMeasuredDistance(world, 35))
  stopWalk(simulation, app)
  await waitForCommands(simulation)
  const hazards = (await readTable(simulation, 'walk_frames', 'sessionId, hazards'))
    .filter((frame) => frame.sessionId === sessionId)
    .map((frame) => frame.hazards)
  simulation.assertInvariant(
    hazards.length === 3 && hazards.every((json) => json === '["person"]'),
    `Not live: expected 3 frames of a person in 35 m, found sessionId=${sessionId} hazards=${hazards}`
  )
}
