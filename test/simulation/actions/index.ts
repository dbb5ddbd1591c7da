import { ACTIVITY_ACTIONS } from '@/test/simulation/actions/activities'
import { FAULT_ACTIONS } from '@/test/simulation/actions/faults'
import { HOME_ACTIONS } from '@/test/simulation/actions/home'
import { PLACE_ACTIONS } from '@/test/simulation/actions/places'
import { FIRST_RUN_ACTIONS, SETTINGS_ACTIONS } from '@/test/simulation/actions/settings'
import { SYSTEM_ACTIONS } from '@/test/simulation/actions/system'
import type { DeviceActions, ScreenActions } from '@/test/simulation/actions/types'
import { WALK_ACTIONS } from '@/test/simulation/actions/walk'
import { runCommand } from '@/test/simulation/command'
import { checkStoredData } from '@/test/simulation/invariants/stored-data'
import { openApp } from '@/test/simulation/process'
import type { Simulation } from '@/test/simulation/simulation'

const DOUBLE_PRESS_PROBABILITY = 0.15
const TAB_ACTIONS = { ...HOME_ACTIONS, ...PLACE_ACTIONS, ...WALK_ACTIONS, ...SETTINGS_ACTIONS }
const DEVICE_ACTIONS = { ...ACTIVITY_ACTIONS, ...SYSTEM_ACTIONS, ...FAULT_ACTIONS }

/** Returns a function that performs one random action, usually without waiting for its result. */
export function createActionGenerator(simulation: Simulation) {
  const { clock, random, totals } = simulation
  const sampleFirstRunAction = createSampler(FIRST_RUN_ACTIONS)
  const sampleTabAction = createSampler(TAB_ACTIONS)
  const sampleDeviceAction = createSampler(DEVICE_ACTIONS)

  /** Each seed boosts a few actions, which makes their rare interleavings likely. */
  function createSampler(actions: ScreenActions | DeviceActions) {
    const entries = Object.entries(actions).flatMap(([name, [weight, performAction]]) =>
      Array(weight * (random.sampleBoolean(0.15) ? 6 : 1)).fill({ name, performAction })
    )
    return () => random.sampleItem(entries)
  }

  async function performScreenAction() {
    const app = await openApp(simulation)
    const { lifecycle, onboarding } = app.runtime
    if (simulation.erasure?.isEmptyExpected) {
      // Gives work from before the erasure time to write.
      await clock.advanceTime(random.sampleDurationMs(100, 40_000))
      await checkStoredData(simulation)
    }
    const { isComplete } = onboarding.store.getState()
    const isScreenMounted = () =>
      simulation.app === app &&
      lifecycle.store.getState().status === 'ready' &&
      onboarding.store.getState().isComplete === isComplete
    const { name, performAction } = isComplete ? sampleTabAction() : sampleFirstRunAction()
    while (isScreenMounted()) {
      totals.actions++
      if (simulation.erasure) simulation.erasure.isEmptyExpected = false
      void runCommand(simulation, `press ${name}`, () => performAction(simulation, app))
      if (!random.sampleBoolean(DOUBLE_PRESS_PROBABILITY)) return
      await clock.advanceTime(random.sampleItem([0, 5, 150]))
    }
  }

  return async function performRandomAction() {
    if (random.sampleBoolean(0.45)) return performScreenAction()
    const { name, performAction } = sampleDeviceAction()
    totals.actions++
    simulation.logAction(name)
    await performAction(simulation)
  }
}
