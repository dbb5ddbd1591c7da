import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { createStore, type StoreApi } from 'zustand/vanilla'

const FRAME_INTERVAL_MS = 40
const SCENARIO_REAL_DURATION_MS = 2000
/** Bounds the catch-up after the browser has throttled or suspended the tab. */
const MAX_FRAME_DURATION_MS = 2000
/** The granularity at which a fast run notices speech or the end of its scenario. */
const STEP_DURATION_MS = 400

export interface Scenario {
  label: string
  /** The approximate simulated duration, which sets the playback speed. */
  durationMs: number
  /** Awaits virtual time; the driver advances it. */
  run(): Promise<unknown>
}

export interface TimeDriver {
  store: StoreApi<{ activeScenario: Scenario | null }>
  runScenario(scenario: Scenario): Promise<void>
  /** Time runs at 1x whenever `isActive` is true, so that speech and haptics can be followed. */
  addRealTimeCondition(isActive: () => boolean): void
}

/** Advances `clock` at 1x, and fast enough during a scenario to finish it in a few seconds. */
export function createTimeDriver(clock: VirtualClock): TimeDriver {
  const store = createStore<{ activeScenario: Scenario | null }>(() => ({ activeScenario: null }))
  const realTimeConditions: (() => boolean)[] = []
  let previousFrameMs = performance.now()

  function getSpeed(): number {
    const { activeScenario } = store.getState()
    if (!activeScenario || realTimeConditions.some((isActive) => isActive())) return 1
    return Math.max(1, activeScenario.durationMs / SCENARIO_REAL_DURATION_MS)
  }

  async function runFrame(): Promise<void> {
    const elapsedMs = Math.min(MAX_FRAME_DURATION_MS, performance.now() - previousFrameMs)
    previousFrameMs = performance.now()
    if (getSpeed() === 1) return clock.advanceTimeSync(Math.round(elapsedMs))
    let remainingMs = Math.round(elapsedMs * getSpeed())
    for (; remainingMs > 0 && getSpeed() > 1; remainingMs -= STEP_DURATION_MS) {
      await clock.advanceTime(Math.min(remainingMs, STEP_DURATION_MS))
    }
  }

  function scheduleFrame(): void {
    setTimeout(() => void runFrame().finally(scheduleFrame), FRAME_INTERVAL_MS)
  }

  scheduleFrame()

  return {
    store,
    addRealTimeCondition: (isActive) => void realTimeConditions.push(isActive),
    async runScenario(scenario) {
      if (store.getState().activeScenario) return
      store.setState({ activeScenario: scenario })
      try {
        await scenario.run()
        await clock.waitForPendingWork()
      } finally {
        store.setState({ activeScenario: null })
      }
    },
  }
}
